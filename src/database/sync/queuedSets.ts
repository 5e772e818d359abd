import type { SqlConnection } from '@/services/sqlite';
import type { WorkoutInput, WorkoutSet } from '@/store/api/generated';

import type { RecordKey } from '../records';
import { queryRecords } from '../table';
import type { QueuedRequest } from './operations';

/** The stored sets of a workout that need no sending. A rejected workout has none. */
const SENT_SETS_QUERY = `
  SELECT value AS data FROM workouts, json_each(data, '$.sets')
  WHERE workouts.id = ?1
    AND NOT EXISTS (
      SELECT 1 FROM unsynced_records
      WHERE collection = 'workouts' AND record_id = ?1 AND rejection IS NOT NULL)
    AND value ->> 'id' NOT IN (
      SELECT queued.value ->> 'id' FROM operations, json_each(body, '$.sets') AS queued
      WHERE collection = 'workouts' AND record_id = ?1 AND NOT is_attempted)`;

/**
 * Limits a workout's `request` to the sets that this phone changed. The server merges sets by id,
 * so a stale copy of any other set would overwrite what another device logged in it. Call it before
 * storing the change.
 */
export async function omitUnchangedSets(
  sql: SqlConnection,
  { collection, recordId }: RecordKey,
  request: QueuedRequest,
): Promise<QueuedRequest> {
  if (collection !== 'workouts' || request.method === 'DELETE') {
    return request;
  }
  const body = request.body as WorkoutInput;
  const sentSets = await queryRecords<WorkoutSet>(sql, SENT_SETS_QUERY, [recordId]);
  const serializedSets = new Set(sentSets.map((set) => JSON.stringify(set)));
  const sets = body.sets?.filter((set) => !serializedSets.has(JSON.stringify(set)));
  return { ...request, body: { ...body, sets } };
}

/** Puts every set back into a workout's queued requests, once the server may lack earlier ones. */
export async function queueAllSets(sql: SqlConnection, key: RecordKey): Promise<void> {
  if (key.collection === 'workouts') {
    await sql.runAsync(
      `UPDATE operations SET body = json_set(body, '$.sets', data -> '$.sets') FROM workouts
       WHERE collection = 'workouts' AND record_id = ?1 AND workouts.id = ?1`,
      [key.recordId],
    );
  }
}
