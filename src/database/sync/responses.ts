import type { SqlConnection } from '@/services/sqlite';
import type { Problem } from '@/store/api/generated';

import { rebaseJournalEntry } from '../journal/journalEntries';
import { getRecordKey, type CollectionName, type RecordOf } from '../records';
import { readSyncCursor } from './changePages';
import { deleteOperation, rebaseOperations, type Operation } from './operations';
import { queueAllSets } from './queuedSets';
import { applyServerChange, reconcileRecord, setRejection } from './unsyncedRecords';

/** A deletion is final, so it outranks every revision. */
const DELETION_REVISION = Number.MAX_SAFE_INTEGER;

/**
 * Removes an accepted operation and stores the `record` that it answered, or null for a deletion.
 * The record has another id when the server made a conflict copy or merged a check-in.
 */
export async function completeOperation(
  sql: SqlConnection,
  operation: Operation,
  record: RecordOf<CollectionName> | null,
): Promise<void> {
  await deleteOperation(sql, operation.id);
  if (operation.method === 'DELETE') {
    await applyServerChange(sql, operation, null, DELETION_REVISION);
  } else if (record?.revision === undefined) {
    // A captive portal can answer 200. Throwing keeps the operation in the queue.
    throw new Error(`${operation.method} ${operation.url} did not return a record`);
  } else {
    const key = getRecordKey(operation.collection, record);
    // A pull that has passed this revision has already delivered this state or a later one.
    if (record.revision > (await readSyncCursor(sql))) {
      await applyServerChange(sql, key, record, record.revision);
    }
    if (key.recordId === operation.recordId) {
      await rebaseOperations(sql, key, record.revision);
      if (key.collection === 'journalEntries') {
        await rebaseJournalEntry(sql, key.recordId, record.revision);
      }
    }
  }
  if (operation.method !== 'PATCH') {
    await setRejection(sql, operation, null);
  }
  await reconcileRecord(sql, operation);
}

/** Removes a rejected operation. Its record keeps the member's content and carries `problem`. */
export async function rejectOperation(
  sql: SqlConnection,
  operation: Operation,
  problem: Problem,
): Promise<void> {
  await deleteOperation(sql, operation.id);
  await setRejection(sql, operation, problem);
  await queueAllSets(sql, operation);
}
