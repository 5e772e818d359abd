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
const KNOWN_REVISION_KEY: StoredValueKey<number> = { scope: 'cache', name: 'knownRevision' };

export async function readSyncCursor(sql: SqlConnection): Promise<number> {
  return (await readStoredValue(sql, CURSOR_KEY)) ?? 0;
}

/** Returns the revision that the server is known to have reached, which can exceed the cursor. */
export async function readKnownRevision(sql: SqlConnection): Promise<number> {
  return (await readStoredValue(sql, KNOWN_REVISION_KEY)) ?? 0;
}

export async function raiseKnownRevision(sql: SqlConnection, revision: number): Promise<void> {
  await writeStoredValue(sql, KNOWN_REVISION_KEY, Math.max(revision, await readKnownRevision(sql)));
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
  await writeStoredValue(sql, KNOWN_REVISION_KEY, page.user.revision);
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
