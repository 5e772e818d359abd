import initSqlJs, { type Database } from 'sql.js';

import type { Sqlite, SqlValue } from '@/services/sqlite';

interface Connection {
  file: Database;
  status: 'open' | 'closed' | 'abandoned';
}

/** Real SQLite in memory. A file keeps its content after its connection closes. */
export class FakeSqlite implements Sqlite {
  /** Runs before each statement. */
  onStatement: (() => void) | null = null;
  readonly filesByName = new Map<string, Database>();
  private readonly connections: Connection[] = [];

  async deleteFile(fileName: string) {
    this.filesByName.delete(fileName);
  }

  async openConnection(fileName: string) {
    const file = this.filesByName.get(fileName) ?? new (await initSqlJs()).Database();
    this.filesByName.set(fileName, file);
    const connection: Connection = { file, status: 'open' };
    this.connections.push(connection);

    const runStatement = async <Result>(execute: () => Result): Promise<Result> => {
      this.onStatement?.();
      if (connection.status === 'closed') {
        throw new Error(`the connection to ${fileName} is closed`);
      }
      return connection.status === 'open' ? execute() : new Promise(() => undefined);
    };

    const getAllAsync = <Row>(sql: string, parameters: SqlValue[]) =>
      runStatement(() => {
        const rows: Row[] = [];
        file.each(
          sql,
          parameters,
          (row) => rows.push(row as Row),
          () => undefined,
        );
        return rows;
      });

    return {
      execAsync: (sql: string) => runStatement(() => void file.exec(sql)),
      runAsync: (sql: string, parameters: SqlValue[]) =>
        runStatement(() => ({ changes: file.run(sql, parameters).getRowsModified() })),
      getAllAsync,
      getFirstAsync: async <Row>(sql: string, parameters: SqlValue[]) =>
        (await getAllAsync<Row>(sql, parameters))[0] ?? null,
      closeAsync: async () => {
        if (connection.status === 'open') {
          connection.status = 'closed';
        }
      },
    };
  }

  /** Acts as the end of the process: open transactions roll back, and no later statement returns. */
  abandonConnections(): void {
    for (const connection of this.connections.splice(0)) {
      connection.status = 'abandoned';
      // The savepoint begins a transaction if none is open, so that ROLLBACK cannot fail.
      connection.file.exec('SAVEPOINT abandoned; ROLLBACK');
    }
  }
}
