import { findBestSet, RECORD_LOAD_TYPES, type ScoredSet } from '@/rules/training/records';
import { listWorkoutExercises } from '@/rules/training/workoutExercises';
import type { SqlConnection } from '@/services/sqlite';
import type { Exercise, LocalDate, Workout } from '@/store/api/generated';

import { queryRecords } from '../table';
import type { Performance } from './performances';

export type ExerciseRecord = ScoredSet & { localDate: LocalDate };

/** `isFirst` marks an exercise that had no earlier record to beat. */
type WorkoutRecord = ScoredSet & { isFirst: boolean };

/**
 * Lists the best set of each of `exercises` before `beforeMs`, newest first. Of equal sets, the
 * earliest holds the record.
 */
export async function listPersonalRecords(
  sql: SqlConnection,
  exercises: readonly Exercise[],
  beforeMs = Number.MAX_SAFE_INTEGER,
): Promise<ExerciseRecord[]> {
  const records: ExerciseRecord[] = [];
  for (const loadType of RECORD_LOAD_TYPES) {
    const ids = exercises.filter((exercise) => exercise.loadType === loadType).map(({ id }) => id);
    const performances = await queryRecords<Performance>(
      sql,
      `SELECT data FROM json_each(?) AS exercise JOIN performances ON performances.rowid = (
         SELECT rowid FROM performances INDEXED BY performances_by_${loadType}_score
         WHERE exercise_id = exercise.value AND started_at_ms < ?
         ORDER BY ${loadType}_score DESC, started_at_ms LIMIT 1)`,
      [JSON.stringify(ids), beforeMs],
    );
    for (const { sets, localDate } of performances) {
      const bestSet = findBestSet(sets, loadType);
      if (bestSet) {
        records.push({ ...bestSet, localDate });
      }
    }
  }
  return records.sort((left, right) => Date.parse(right.localDate) - Date.parse(left.localDate));
}

/** Lists the sets of `workout` that beat every earlier workout, at most one per exercise. */
export async function listWorkoutRecords(
  sql: SqlConnection,
  exercises: readonly Exercise[],
  workout: Workout,
): Promise<WorkoutRecord[]> {
  const trained = exercises.filter(({ id }) => workout.sets.some((set) => set.exerciseId === id));
  const earlierRecords = await listPersonalRecords(sql, trained, Date.parse(workout.startedAt));
  return listWorkoutExercises(workout.sets).flatMap(({ exerciseId, sets }) => {
    const exercise = trained.find(({ id }) => id === exerciseId);
    const bestSet = exercise && findBestSet(sets, exercise.loadType);
    const earlier = earlierRecords.find((record) => record.exerciseId === exerciseId);
    const isRecord = bestSet && (!earlier || bestSet.score > earlier.score);
    return isRecord ? { ...bestSet, isFirst: !earlier } : [];
  });
}
