import type { SqlConnection, SqlValue } from '@/services/sqlite';

/** A table that holds each record as JSON in `data`, beside the columns that its queries need. */
export interface Table<Item> {
  name: string;
  getId: (record: Item) => string;
  toColumns?: (record: Item) => Record<string, SqlValue>;
  /** Inserts rows that reference the record with ON DELETE CASCADE. Earlier ones are gone by then. */
  insertDerivedRows?: (sql: SqlConnection, record: Item) => Promise<void>;
}

/** Runs a query that selects a `data` column and parses each row. */
export async function queryRecords<Item>(
  sql: SqlConnection,
  query: string,
  parameters: SqlValue[] = [],
): Promise<Item[]> {
  const rows = await sql.getAllAsync<{ data: string }>(query, parameters);
  return rows.map((row) => JSON.parse(row.data) as Item);
}

/** Like `queryRecords`, for the first row only. */
export async function queryRecord<Item>(
  sql: SqlConnection,
  query: string,
  parameters: SqlValue[] = [],
): Promise<Item | null> {
  const row = await sql.getFirstAsync<{ data: string }>(query, parameters);
  return row && (JSON.parse(row.data) as Item);
}
