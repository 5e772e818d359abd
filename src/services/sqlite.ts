import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getFirstAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row | null>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

export interface Sqlite {
  openConnection(fileName: string): Promise<SqlConnection & { closeAsync(): Promise<void> }>;
  /** Rejects while a connection to the file is open. */
  deleteFile(fileName: string): Promise<void>;
}

export const deviceSqlite: Sqlite = {
  openConnection: openDatabaseAsync,
  deleteFile: deleteDatabaseAsync,
};
