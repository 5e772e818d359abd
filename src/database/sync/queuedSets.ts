import type { SqlConnection } from '@/services/sqlite';
import type { WorkoutInput, WorkoutSet } from '@/store/api/generated';

import { readRecord, type RecordKey } from '../records';
import { queryRecord } from '../table';
import type { QueuedRequest } from './operations';

type SetChanges = Required<Pick<WorkoutInput, 'sets' | 'editedSetIds'>>;

const listIds = (sets: WorkoutSet[]) => sets.map(({ id }) => id);

const serializeResult = ({ done, weightKg, reps, durationSec }: WorkoutSet) =>
  done ? JSON.stringify([weightKg, reps, durationSec]) : undefined;

/** Lists the ids of the sets whose `serializeSet` value differs. A missing set has no value. */
function listChangedIds(
  previousSets: WorkoutSet[],
  sets: WorkoutSet[],
  serializeSet: (set: WorkoutSet) => string | undefined,
): string[] {
  const previousValues = new Map(previousSets.map((set) => [set.id, serializeSet(set)]));
  const values = new Map(sets.map((set) => [set.id, serializeSet(set)]));
  return listIds([...previousSets, ...sets]).filter(
    (id) => previousValues.get(id) !== values.get(id),
  );
}

async function readAllSets(sql: SqlConnection, workoutId: string): Promise<SetChanges> {
  const sets = (await readRecord(sql, 'workouts', workoutId))?.sets ?? [];
  return { sets, editedSetIds: listIds(sets.filter(({ done }) => done)) };
}

/** Returns what the next request takes over from a rejected one, or from the unsent one it replaces. */
async function readUnsentChanges(
  sql: SqlConnection,
  workoutId: string,
): Promise<SetChanges | null> {
  const rejectedRow = await sql.getFirstAsync(
    `SELECT 1 FROM unsynced_records
     WHERE collection = 'workouts' AND record_id = ? AND rejection IS NOT NULL`,
    [workoutId],
  );
  const query = `SELECT body AS data FROM operations
    WHERE collection = 'workouts' AND record_id = ? AND method = 'POST' AND NOT is_attempted`;
  return rejectedRow ? readAllSets(sql, workoutId) : queryRecord(sql, query, [workoutId]);
}

/**
 * Limits a workout's `request` to the sets that this phone changed, and names those whose result the
 * member edited, so that no stale copy replaces what another device logged. Call it before storing
 * the change.
 */
export async function describeSetChanges(
  sql: SqlConnection,
  { collection, recordId }: RecordKey,
  request: QueuedRequest,
): Promise<QueuedRequest> {
  if (collection !== 'workouts' || request.method === 'DELETE') {
    return request;
  }
  const { sets = [] } = request.body as WorkoutInput;
  const { sets: storedSets } = await readAllSets(sql, recordId);
  const unsent = (await readUnsentChanges(sql, recordId)) ?? { sets: [], editedSetIds: [] };
  const changedIds = new Set([
    ...listIds(unsent.sets),
    ...listChangedIds(storedSets, sets, JSON.stringify),
  ]);
  const editedIds = [...unsent.editedSetIds, ...listChangedIds(storedSets, sets, serializeResult)];
  const changes: SetChanges = {
    sets: sets.filter(({ id }) => changedIds.has(id)),
    editedSetIds: [...new Set(editedIds)],
  };
  return { ...request, body: { ...request.body, ...changes } };
}

/** Puts every set back into a workout's queued requests, once the server may lack earlier ones. */
export async function queueAllSets(sql: SqlConnection, key: RecordKey): Promise<void> {
  if (key.collection === 'workouts') {
    const { sets, editedSetIds } = await readAllSets(sql, key.recordId);
    await sql.runAsync(
      `UPDATE operations SET body = json_set(body, '$.sets', json(?), '$.editedSetIds', json((
         SELECT json_group_array(value) FROM (
           SELECT value FROM json_each(?) UNION SELECT value FROM json_each(body, '$.editedSetIds')))))
       WHERE collection = 'workouts' AND record_id = ?`,
      [JSON.stringify(sets), JSON.stringify(editedSetIds), key.recordId],
    );
  }
}
