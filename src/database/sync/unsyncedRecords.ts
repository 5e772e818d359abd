import type { SqlConnection } from '@/services/sqlite';
import type { Problem } from '@/store/api/generated';

import {
  readRecord,
  writeRecord,
  type CollectionName,
  type RecordKey,
  type RecordOf,
} from '../records';
import { enqueueOperation, type QueuedRequest } from './operations';
import { describeSetChanges } from './queuedSets';

/** A record that is pending or, with `rejection`, that the server rejected. */
export interface UnsyncedRecord extends RecordKey {
  rejection: Problem | null;
}

/** Stores the member's version of a record (null deletes it) together with its operation. */
export async function applyLocalChange<Name extends CollectionName>(
  sql: SqlConnection,
  key: RecordKey<Name>,
  record: RecordOf<Name> | null,
  request: QueuedRequest,
): Promise<void> {
  const previous = await readRecord(sql, key.collection, key.recordId);
  await enqueueOperation(sql, key, await describeSetChanges(sql, key, request));
  await sql.runAsync(
    `INSERT INTO unsynced_records (collection, record_id, server_data, server_revision)
     VALUES (?, ?, ?, ?) ON CONFLICT DO UPDATE SET rejection = NULL`,
    [key.collection, key.recordId, previous && JSON.stringify(previous), previous?.revision ?? 0],
  );
  await writeRecord(sql, key, record);
}

/** Stores the server's version of a record (null deletes it) without hiding unsynced changes. */
export async function applyServerChange<Name extends CollectionName>(
  sql: SqlConnection,
  key: RecordKey<Name>,
  record: RecordOf<Name> | null,
  revision: number,
): Promise<void> {
  const { changes: unsyncedRowCount } = await sql.runAsync(
    `UPDATE unsynced_records
     SET server_data = iif(server_revision <= ?1, ?2, server_data),
       server_revision = max(server_revision, ?1)
     WHERE collection = ?3 AND record_id = ?4`,
    [revision, record && JSON.stringify(record), key.collection, key.recordId],
  );
  if (unsyncedRowCount === 0) {
    await writeRecord(sql, key, record);
  }
}

export async function setRejection(
  sql: SqlConnection,
  { collection, recordId }: RecordKey,
  rejection: Problem | null,
): Promise<void> {
  await sql.runAsync(
    'UPDATE unsynced_records SET rejection = ? WHERE collection = ? AND record_id = ?',
    [rejection && JSON.stringify(rejection), collection, recordId],
  );
}

/** Shows the server's version of a record again, once it has no operation and no rejection. */
export async function reconcileRecord(sql: SqlConnection, key: RecordKey): Promise<void> {
  const parameters = [key.collection, key.recordId];
  const row = await sql.getFirstAsync<{ serverData: string }>(
    `SELECT coalesce(server_data, 'null') AS serverData FROM unsynced_records
     WHERE collection = ?1 AND record_id = ?2 AND rejection IS NULL
       AND NOT EXISTS (SELECT 1 FROM operations WHERE collection = ?1 AND record_id = ?2)`,
    parameters,
  );
  if (row !== null) {
    await writeRecord(sql, key, JSON.parse(row.serverData) as RecordOf<CollectionName> | null);
    await sql.runAsync(
      'DELETE FROM unsynced_records WHERE collection = ? AND record_id = ?',
      parameters,
    );
  }
}

export async function listUnsyncedRecords(sql: SqlConnection): Promise<UnsyncedRecord[]> {
  const rows = await sql.getAllAsync<RecordKey & { rejection: string }>(
    `SELECT collection, record_id AS recordId, coalesce(rejection, 'null') AS rejection
     FROM unsynced_records ORDER BY rowid`,
    [],
  );
  return rows.map((row) => ({ ...row, rejection: JSON.parse(row.rejection) as Problem | null }));
}
