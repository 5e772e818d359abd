import { findBestSet, isWorkingSet, RECORD_LOAD_TYPES } from '@/rules/training/records';
import { listWorkoutExercises } from '@/rules/training/workoutExercises';
import type { SqlConnection } from '@/services/sqlite';
import type { LocalDate, Prescription, Workout, WorkoutSet } from '@/store/api/generated';

import { queryRecord, queryRecords } from '../table';

/** The done working sets of one exercise in one finished workout. */
export interface Performance {
  workoutId: string;
  exerciseId: string;
  localDate: LocalDate;
  startedAtMs: number;
  sets: WorkoutSet[];
  note?: string;
}

type PerformanceKey = Pick<Prescription, 'exerciseId' | 'mode'>;

const RECENT_PERFORMANCE_COUNT = 40;

export async function insertPerformances(sql: SqlConnection, workout: Workout): Promise<void> {
  if (workout.status !== 'done') {
    return;
  }
  const { id: workoutId, localDate } = workout;
  const startedAtMs = Date.parse(workout.startedAt);
  for (const isEndurance of [false, true]) {
    const workingSets = workout.sets.filter(
      (set) => isWorkingSet(set) && (set.mode === 'endurance') === isEndurance,
    );
    for (const { exerciseId, sets } of listWorkoutExercises(workingSets)) {
      const note = workout.exerciseNotes[exerciseId];
      const data: Performance = { workoutId, exerciseId, localDate, startedAtMs, sets, note };
      await sql.runAsync('INSERT INTO performances VALUES (?, ?, ?, ?, ?, ?, ?, ?)', [
        workoutId,
        exerciseId,
        Number(isEndurance),
        startedAtMs,
        ...RECORD_LOAD_TYPES.map((loadType) => findBestSet(sets, loadType)?.score ?? null),
        JSON.stringify(data),
      ]);
    }
  }
}

/** Returns the latest performance by exercise id. Endurance has a history of its own. */
export async function findLastPerformances(
  sql: SqlConnection,
  keys: readonly PerformanceKey[],
): Promise<Record<string, Performance | null>> {
  const performancesById: Record<string, Performance | null> = {};
  for (const { exerciseId, mode } of keys) {
    performancesById[exerciseId] = await queryRecord(
      sql,
      `SELECT data FROM performances WHERE exercise_id = ? AND is_endurance = ?
       ORDER BY started_at_ms DESC LIMIT 1`,
      [exerciseId, Number(mode === 'endurance')],
    );
  }
  return performancesById;
}

/** Lists the latest performances of an exercise, newest first. */
export function listRecentPerformances(
  sql: SqlConnection,
  exerciseId: string,
): Promise<Performance[]> {
  return queryRecords(
    sql,
    'SELECT data FROM performances WHERE exercise_id = ? ORDER BY started_at_ms DESC LIMIT ?',
    [exerciseId, RECENT_PERFORMANCE_COUNT],
  );
}
