import type { SqlConnection } from '@/services/sqlite';

import { queryRecord, queryRecords } from './table';

/** Names a value that stays on this phone. Signing out deletes the `cache` scope only. */
export interface StoredValueKey<Value = unknown> {
  scope: 'cache' | 'draft' | 'preference';
  name: string;
  /** Never set. It ties the key to the type of its value. */
  valueType?: Value;
}

export function readStoredValue<Value>(
  sql: SqlConnection,
  { scope, name }: StoredValueKey<Value>,
): Promise<Value | null> {
  return queryRecord(sql, 'SELECT data FROM stored_values WHERE scope = ? AND name = ?', [
    scope,
    name,
  ]);
}

/** Lists the drafts whose names start with `namePrefix/`, the most recently changed first. */
export function listDrafts<Draft>(sql: SqlConnection, namePrefix: string): Promise<Draft[]> {
  return queryRecords(
    sql,
    `SELECT data FROM stored_values WHERE scope = 'draft' AND name GLOB ? ORDER BY rowid DESC`,
    [`${namePrefix}/*`],
  );
}

/** Stores `value` as JSON, or deletes the key when `value` is null. */
export async function writeStoredValue<Value>(
  sql: SqlConnection,
  { scope, name }: StoredValueKey<Value>,
  value: NoInfer<Value> | null,
): Promise<void> {
  if (value === null) {
    await sql.runAsync('DELETE FROM stored_values WHERE scope = ? AND name = ?', [scope, name]);
  } else {
    await sql.runAsync('INSERT OR REPLACE INTO stored_values VALUES (?, ?, ?)', [
      scope,
      name,
      JSON.stringify(value),
    ]);
  }
}
