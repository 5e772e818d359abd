import type { SqlConnection } from '@/services/sqlite';

import type { RecordKey } from '../records';

/** A PATCH carries some fields. Any other method carries the record's whole state. */
export interface QueuedRequest {
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  body?: object;
}

export interface Operation extends RecordKey, QueuedRequest {
  id: number;
  idempotencyKey: string;
}

/** Appends `request`, replacing the record's unsent operations when it carries the whole state. */
export async function enqueueOperation(
  sql: SqlConnection,
  { collection, recordId }: RecordKey,
  { method, url, body }: QueuedRequest,
): Promise<void> {
  if (method !== 'PATCH') {
    await sql.runAsync(
      'DELETE FROM operations WHERE collection = ? AND record_id = ? AND NOT is_attempted',
      [collection, recordId],
    );
  }
  await sql.runAsync(
    'INSERT INTO operations (collection, record_id, method, url, body) VALUES (?, ?, ?, ?, ?)',
    [collection, recordId, method, url, body ? JSON.stringify(body) : null],
  );
}

/**
 * Returns the first operation after `afterId` that waits for no other on its record, and marks it
 * as attempted. The server may then have applied it, so no later edit replaces it.
 */
export async function claimNextOperation(
  sql: SqlConnection,
  afterId: number,
): Promise<Operation | null> {
  const row = await sql.getFirstAsync<Omit<Operation, 'body'> & { body: string | null }>(
    `SELECT id, collection, record_id AS recordId, method, url, body,
       idempotency_key AS idempotencyKey
     FROM operations AS operation
     WHERE id > ? AND id = (
       SELECT min(id) FROM operations
       WHERE collection = operation.collection AND record_id = operation.record_id)
     ORDER BY id LIMIT 1`,
    [afterId],
  );
  if (row === null) {
    return null;
  }
  await sql.runAsync('UPDATE operations SET is_attempted = 1 WHERE id = ?', [row.id]);
  return { ...row, body: row.body === null ? undefined : (JSON.parse(row.body) as object) };
}

export async function deleteOperation(sql: SqlConnection, operationId: number): Promise<void> {
  await sql.runAsync('DELETE FROM operations WHERE id = ?', [operationId]);
}

/** Bases the record's waiting edits on `revision`, which their predecessor has just produced. */
export async function rebaseOperations(
  sql: SqlConnection,
  { collection, recordId }: RecordKey,
  revision: number,
): Promise<void> {
  await sql.runAsync(
    `UPDATE operations SET body = json_replace(body, '$.baseRevision', CAST(? AS INTEGER))
     WHERE collection = ? AND record_id = ?`,
    [revision, collection, recordId],
  );
}
