import type { SqlConnection } from '@/services/sqlite';
import type { ChangePage } from '@/store/api/generated';

import { COLLECTION_NAMES, getRecordKey, TABLES, type CollectionName } from '../records';
import { readStoredValue, writeStoredValue, type StoredValueKey } from '../storedValues';
import { applyServerChange } from './unsyncedRecords';

const CURSOR_KEY: StoredValueKey<number> = { scope: 'cache', name: 'syncCursor' };

export async function readSyncCursor(sql: SqlConnection): Promise<number> {
  return (await readStoredValue(sql, CURSOR_KEY)) ?? 0;
}

/** Stores one page of `GET /sync` with its cursor, and returns the collections that changed. */
export async function applyChangePage(
  sql: SqlConnection,
  page: ChangePage,
): Promise<CollectionName[]> {
  const recordLists = { ...page.records, users: [page.user] };
  const changedCollections = new Set<CollectionName>();
  for (const collection of COLLECTION_NAMES) {
    for (const record of recordLists[collection]) {
      await applyServerChange(sql, getRecordKey(collection, record), record, record.revision);
      changedCollections.add(collection);
    }
  }
  for (const { collection, id, revision } of page.deletions) {
    await applyServerChange(sql, { collection, recordId: id }, null, revision);
    changedCollections.add(collection);
  }
  await writeStoredValue(sql, CURSOR_KEY, page.cursor);
  return [...changedCollections];
}

/** Deletes what the server can send again. Unsynced records, drafts and preferences stay. */
export async function deleteSyncedData(sql: SqlConnection): Promise<void> {
  for (const collection of COLLECTION_NAMES) {
    await sql.runAsync(
      `DELETE FROM ${TABLES[collection].name}
       WHERE id NOT IN (SELECT record_id FROM unsynced_records WHERE collection = ?)`,
      [collection],
    );
  }
  await sql.execAsync(`DELETE FROM stored_values WHERE scope = 'cache'`);
}
