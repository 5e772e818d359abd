import type { HeartRateHistogram } from '@/rules/wearables/heartRateZones';
import type { SqlConnection } from '@/services/sqlite';

import { readStoredValue, writeStoredValue, type StoredValueKey } from '../storedValues';
import { findActiveWorkoutId } from '../training/workouts';

function getHistogramKey(workoutId: string): StoredValueKey<HeartRateHistogram> {
  return { scope: 'draft', name: `heartRateHistogram/${workoutId}` };
}

/** Adds `durationMs` at `bpm` to the active workout, if there is one. */
export async function addHeartRateTime(
  sql: SqlConnection,
  bpm: number,
  durationMs: number,
): Promise<void> {
  const workoutId = await findActiveWorkoutId(sql);
  if (workoutId !== undefined) {
    const key = getHistogramKey(workoutId);
    const histogram = await readStoredValue(sql, key);
    await writeStoredValue(sql, key, { ...histogram, [bpm]: (histogram?.[bpm] ?? 0) + durationMs });
  }
}

/** Deletes the workout's histogram and returns it, or null when no sensor reported. */
export async function removeHistogram(
  sql: SqlConnection,
  workoutId: string,
): Promise<HeartRateHistogram | null> {
  const key = getHistogramKey(workoutId);
  const histogram = await readStoredValue(sql, key);
  await writeStoredValue(sql, key, null);
  return histogram;
}
