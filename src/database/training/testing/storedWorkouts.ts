import { FakeSqlite } from '@testing/FakeSqlite';

import { createFinishedWorkout, createSet } from '@/rules/training/testing/fixtures';
import type { SqlConnection } from '@/services/sqlite';
import type { Workout, WorkoutSet } from '@/store/api/generated';

import { openDatabase } from '../../database';
import { writeRecord } from '../../records';

export async function openEmptyConnection(): Promise<SqlConnection> {
  const database = await openDatabase(new FakeSqlite(), 'member');
  return database.runQuery(async (connection) => connection);
}

export const createLift = (
  weightKg: number | undefined,
  reps: number,
  overrides: Partial<WorkoutSet> = {},
) => createSet({ weightKg, reps, ...overrides });

export async function storeWorkout(
  sql: SqlConnection,
  dayIndex: number,
  sets: WorkoutSet[],
  overrides: Partial<Workout> = {},
): Promise<Workout> {
  const workout = { ...createFinishedWorkout(dayIndex, sets), ...overrides };
  await writeRecord(sql, { collection: 'workouts', recordId: workout.id }, workout);
  return workout;
}
