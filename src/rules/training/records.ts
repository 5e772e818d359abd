import type { Exercise, LoadType, WorkoutSet } from '@/store/api/generated';

import { roundToDecimals } from '../decimal';
import { MAX_REPS } from './setInput';

export type ScoredSet = WorkoutSet & { score: number };

/** The load types that keep a record, in the order of the score columns of `performances`. */
export const RECORD_LOAD_TYPES = ['external', 'bodyweight', 'assisted'] as const;

const GRAMS_PER_KG = 1000;
/** Removes floating-point noise, so that mathematically equal estimates compare as equal. */
const E1RM_DECIMAL_COUNT = 6;

/** Reports whether `set` counts toward records, hints and volume. */
export function isWorkingSet(set: Pick<WorkoutSet, 'done' | 'isWarmup'>): boolean {
  return set.done && !set.isWarmup;
}

/** Estimates the one-rep max with the Epley formula. */
export function computeE1rmKg(weightKg: number, reps: number): number {
  return roundToDecimals(weightKg * (1 + reps / 30), E1RM_DECIMAL_COUNT);
}

/**
 * Scores `set` against other sets of the same exercise: a strictly higher score is a record.
 * Returns undefined when the set cannot be a record.
 */
export function computeRecordScore(
  set: Pick<WorkoutSet, 'weightKg' | 'reps' | 'done' | 'isWarmup'>,
  loadType: LoadType,
): number | undefined {
  const { weightKg = 0, reps } = set;
  if (!isWorkingSet(set) || !reps) return undefined;
  switch (loadType) {
    case 'external':
      return weightKg > 0 ? computeE1rmKg(weightKg, reps) : undefined;
    case 'bodyweight':
      return reps;
    case 'assisted':
      // One gram less assistance outweighs any number of reps.
      return reps - Math.round(weightKg * GRAMS_PER_KG) * MAX_REPS;
    case 'timed':
      return undefined;
  }
}

/** Returns the set with the highest record score, or the first of several. */
export function findBestSet(
  sets: readonly WorkoutSet[],
  loadType: LoadType,
): ScoredSet | undefined {
  let bestSet: ScoredSet | undefined;
  for (const set of sets) {
    const score = computeRecordScore(set, loadType);
    if (score !== undefined && (!bestSet || score > bestSet.score)) bestSet = { ...set, score };
  }
  return bestSet;
}

/** Sums weight × reps over the done working sets. Assistance is not lifted weight. */
export function computeVolumeKg(
  sets: readonly WorkoutSet[],
  exercises: readonly Pick<Exercise, 'id' | 'loadType'>[],
): number {
  const assistedIds = exercises
    .filter(({ loadType }) => loadType === 'assisted')
    .map(({ id }) => id);
  return sets
    .filter((set) => isWorkingSet(set) && !assistedIds.includes(set.exerciseId))
    .reduce((total, { weightKg = 0, reps = 0 }) => total + weightKg * reps, 0);
}
