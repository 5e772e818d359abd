import type { CheckIn, LocalDate, PillarDay, RecoveryDay, Workout } from '@/store/api/generated';

import { addLocalDays } from '../localDate';
import { computeVolumeKg } from '../training/records';
import type { TrainingContext } from '../training/workoutPlan';
import { computeMean } from './practiceDays';

export const COMPARISON_DAY_COUNT = 180;
export const MIN_SAMPLE_DAY_COUNT = 7;
const LONG_SLEEP_MIN = 7 * 60;
/** Means that differ by at most this share of the higher one count as similar. */
const SIMILARITY_TOLERANCE = 0.05;

/** What the member rated, measured and lifted in the compared period. */
export interface Measurements {
  ratings: Pick<CheckIn, 'localDate' | 'mood' | 'energy'>[];
  recoveryDays: RecoveryDay[];
  workouts: Workout[];
}

interface Observation extends PillarDay {
  mood?: number;
  energy?: number;
  volumeKg?: number;
  previousNightSleepMin?: number;
  nextNightSleepMin?: number;
}

/** A day takes part in a comparison only when both fields are known. */
type Classifier = (day: Observation) => { isMatch?: boolean; value?: number };

const CLASSIFIERS = {
  moodBySpirit: (day) => ({ isMatch: day.spiritDone, value: day.mood }),
  energyByPhysical: (day) => ({ isMatch: day.physicalDone, value: day.energy }),
  sleepByMental: (day) => ({ isMatch: day.mentalDone, value: day.nextNightSleepMin }),
  volumeBySleep: ({ previousNightSleepMin: sleepMin, volumeKg }) => ({
    isMatch: sleepMin === undefined ? undefined : sleepMin >= LONG_SLEEP_MIN,
    value: volumeKg,
  }),
} satisfies Record<string, Classifier>;

export type ComparisonKind = keyof typeof CLASSIFIERS;

interface Sample {
  dayCount: number;
  mean: number;
}

export interface Comparison {
  kind: ComparisonKind;
  matching: Sample;
  other: Sample;
}

export function countMissingDays({ dayCount }: Sample): number {
  return Math.max(0, MIN_SAMPLE_DAY_COUNT - dayCount);
}

export function hasEnoughDays({ matching, other }: Comparison): boolean {
  return countMissingDays(matching) === 0 && countMissingDays(other) === 0;
}

/** Ranks the mean of the matching days against that of the others. */
export function compareMeans({ matching, other }: Comparison): 'higher' | 'lower' | 'similar' {
  const difference = matching.mean - other.mean;
  if (Math.abs(difference) <= Math.max(matching.mean, other.mean) * SIMILARITY_TOLERANCE) {
    return 'similar';
  }
  return difference > 0 ? 'higher' : 'lower';
}

export function listComparisons(
  days: readonly PillarDay[],
  measurements: Measurements,
  getExercise: TrainingContext['getExercise'],
): Comparison[] {
  const observations = listObservations(days, measurements, getExercise);
  return (Object.keys(CLASSIFIERS) as ComparisonKind[]).map((kind) => {
    const classifyDay: Classifier = CLASSIFIERS[kind];
    const classified = observations.map(classifyDay);
    function createSample(isMatch: boolean): Sample {
      const values = classified.flatMap((day) =>
        day.isMatch === isMatch ? (day.value ?? []) : [],
      );
      return { dayCount: values.length, mean: computeMean(values) };
    }
    return { kind, matching: createSample(true), other: createSample(false) };
  });
}

function listObservations(
  days: readonly PillarDay[],
  { ratings, recoveryDays, workouts }: Measurements,
  getExercise: TrainingContext['getExercise'],
): Observation[] {
  const ratingsByDate = new Map(ratings.map((rating) => [rating.localDate, rating]));
  // A night's sleep is stored under the date of waking.
  const sleepMinByDate = new Map(recoveryDays.map((day) => [day.localDate, day.sleepMin]));
  const volumeKgByDate = new Map<LocalDate, number>();
  for (const { localDate, sets } of workouts) {
    const exercises = sets.map(({ exerciseId }) => getExercise(exerciseId));
    const volumeKg = computeVolumeKg(sets, exercises);
    if (volumeKg > 0) {
      volumeKgByDate.set(localDate, (volumeKgByDate.get(localDate) ?? 0) + volumeKg);
    }
  }
  return days.map((day) => ({
    ...day,
    ...ratingsByDate.get(day.localDate),
    volumeKg: volumeKgByDate.get(day.localDate),
    previousNightSleepMin: sleepMinByDate.get(day.localDate),
    nextNightSleepMin: sleepMinByDate.get(addLocalDays(day.localDate, 1)),
  }));
}
