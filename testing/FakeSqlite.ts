import initSqlJs, { type Database } from 'sql.js';

import type { Sqlite, SqlValue } from '@/services/sqlite';

/** Real SQLite in memory. A file keeps its content after its connection closes. */
export class FakeSqlite implements Sqlite {
  private readonly filesByName = new Map<string, Database>();

  async openConnection(fileName: string) {
    const file = this.filesByName.get(fileName) ?? new (await initSqlJs()).Database();
    this.filesByName.set(fileName, file);
    let isOpen = true;

    function getOpenFile(): Database {
      if (!isOpen) {
        throw new Error(`the connection to ${fileName} is closed`);
      }
      return file;
    }

    async function getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]> {
      const rows: Row[] = [];
      getOpenFile().each(
        sql,
        parameters,
        (row) => rows.push(row as Row),
        () => undefined,
      );
      return rows;
    }

    return {
      execAsync: async (sql: string) => void getOpenFile().exec(sql),
      runAsync: async (sql: string, parameters: SqlValue[]) => ({
        changes: getOpenFile().run(sql, parameters).getRowsModified(),
      }),
      getAllAsync,
      getFirstAsync: async <Row>(sql: string, parameters: SqlValue[]) =>
        (await getAllAsync<Row>(sql, parameters))[0] ?? null,
      closeAsync: async () => {
        isOpen = false;
      },
    };
  }
}
