import type { SqlConnection } from '@/services/sqlite';
import type { ChangePage } from '@/store/api/generated';

import {
  COLLECTION_NAMES,
  getRecordKey,
  TABLES,
  type CollectionName,
  type RecordKey,
  type RecordOf,
} from '../records';
import { readStoredValue, writeStoredValue, type StoredValueKey } from '../storedValues';
import { applyServerChange } from './unsyncedRecords';

export interface Change extends RecordKey {
  record: RecordOf<CollectionName> | null;
  revision: number;
}

const CURSOR_KEY: StoredValueKey<number> = { scope: 'cache', name: 'syncCursor' };
/** It outlives a sign-out, as do the revisions of the unsynced records. */
const EPOCH_KEY: StoredValueKey<string> = { scope: 'preference', name: 'serverEpoch' };

export async function readSyncCursor(sql: SqlConnection): Promise<number> {
  return (await readStoredValue(sql, CURSOR_KEY)) ?? 0;
}

/** Reports whether the server was restored from a backup between the last stored page and `page`. */
export async function isServerRestored(sql: SqlConnection, page: ChangePage): Promise<boolean> {
  const epoch = await readStoredValue(sql, EPOCH_KEY);
  return epoch !== null && epoch !== page.epoch;
}

/** Flattens `page`. A deletion has a null `record`. */
export function listPageChanges(page: ChangePage): Change[] {
  const recordLists = { ...page.records, users: [page.user] };
  const updates = COLLECTION_NAMES.flatMap((collection) =>
    recordLists[collection].map((record) => ({
      ...getRecordKey(collection, record),
      record,
      revision: record.revision,
    })),
  );
  const deletions = page.deletions.map(({ collection, id, revision }) => ({
    collection,
    recordId: id,
    record: null,
    revision,
  }));
  return [...updates, ...deletions];
}

/** Stores one page of `GET /sync` with its cursor, and returns the collections that changed. */
export async function applyChangePage(
  sql: SqlConnection,
  page: ChangePage,
): Promise<CollectionName[]> {
  const changes = listPageChanges(page);
  for (const change of changes) {
    await applyServerChange(sql, change, change.record, change.revision);
  }
  await writeStoredValue(sql, CURSOR_KEY, page.cursor);
  await writeStoredValue(sql, EPOCH_KEY, page.epoch);
  return [...new Set(changes.map(({ collection }) => collection))];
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
