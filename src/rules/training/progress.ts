import type { LoadType, LocalDate, WorkoutSet } from '@/store/api/generated';

import { findBestSet, type ScoredSet } from './records';

type DatedSets = { sets: readonly WorkoutSet[]; startedAtMs: number; localDate: LocalDate };

/** `x` is the workout's start in ms, and `y` the result of `getRecordValue` for its best set. */
export type ProgressPoint = { x: number; y: number; localDate: LocalDate };

/** Returns the estimated max in kg, the reps, or the assistance in kg, according to `loadType`. */
export function getRecordValue(set: ScoredSet, loadType: LoadType): number {
  return loadType === 'assisted' ? (set.weightKg ?? 0) : set.score;
}

/** Lists the best set of each of an exercise's `performances`, oldest first. */
export function listProgressPoints(
  performances: readonly DatedSets[],
  loadType: LoadType,
): ProgressPoint[] {
  return performances
    .flatMap(({ sets, startedAtMs, localDate }) => {
      const bestSet = findBestSet(sets, loadType);
      return bestSet ? { x: startedAtMs, y: getRecordValue(bestSet, loadType), localDate } : [];
    })
    .sort((left, right) => left.x - right.x);
}

/** Returns by how much `record` beats `baseline`, or 0 unless the record has the later date. */
export function computeRecordGain(
  record: ScoredSet & { localDate: LocalDate },
  baseline: ProgressPoint,
  loadType: LoadType,
): number {
  if (record.localDate <= baseline.localDate) return 0;
  return Math.abs(getRecordValue(record, loadType) - baseline.y);
}
