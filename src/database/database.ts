import { Mutex } from 'async-mutex';

import type { SqlConnection, Sqlite } from '@/services/sqlite';

import { MIGRATIONS } from './migrations';

type Task<Result> = (sql: SqlConnection) => Promise<Result>;

/** One member's SQLite file. Tasks run one at a time, so none sees another's open transaction. */
export interface Database {
  runQuery<Result>(task: Task<Result>): Promise<Result>;
  runTransaction<Result>(task: Task<Result>): Promise<Result>;
  /** Waits for the tasks already queued. Later tasks reject. */
  close(): Promise<void>;
}

const getFileName = (userId: string) => `tercet-${userId}.db`;

/** The database of `userId` must be closed. */
export function deleteDatabase(sqlite: Sqlite, userId: string): Promise<void> {
  return sqlite.deleteFile(getFileName(userId));
}

export async function openDatabase(sqlite: Sqlite, userId: string): Promise<Database> {
  const connection = await sqlite.openConnection(getFileName(userId));
  try {
    await connection.execAsync(
      'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON',
    );
    await applyMigrations(connection, MIGRATIONS);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }

  const mutex = new Mutex();
  return {
    runQuery: (task) => mutex.runExclusive(() => task(connection)),
    runTransaction: (task) => mutex.runExclusive(() => runInTransaction(connection, task)),
    close: () => mutex.runExclusive(() => connection.closeAsync()),
  };
}

/** Applies each migration after the file's `user_version` in a transaction of its own. */
export async function applyMigrations(
  sql: SqlConnection,
  migrations: readonly string[],
): Promise<void> {
  const row = await sql.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
  for (const [index, migration] of migrations.entries()) {
    if (index >= (row?.user_version ?? 0)) {
      await runInTransaction(sql, () =>
        sql.execAsync(`${migration}; PRAGMA user_version = ${index + 1}`),
      );
    }
  }
}

async function runInTransaction<Result>(sql: SqlConnection, task: Task<Result>): Promise<Result> {
  await sql.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task(sql);
    await sql.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and ROLLBACK's own error would hide that.
    await sql.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
