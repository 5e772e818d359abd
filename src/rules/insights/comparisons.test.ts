import type { PillarDay } from '@/store/api/generated';

import { createFinishedWorkout, createSet, getExercise } from '../training/testing/fixtures';
import {
  compareMeans,
  hasEnoughDays,
  listComparisons,
  type ComparisonKind,
  type Measurements,
} from './comparisons';
import { createDays } from './testing/fixtures';

function computeComparison(
  kind: ComparisonKind,
  days: PillarDay[],
  measurements: Partial<Measurements>,
) {
  const all = { ratings: [], recoveryDays: [], workouts: [], ...measurements };
  return listComparisons(days, all, getExercise).find((comparison) => comparison.kind === kind)!;
}

function compareMoods(spiritDayCount: number, otherDayCount: number) {
  const days = createDays([
    ...Array(spiritDayCount).fill({ spiritDone: true }),
    ...Array(otherDayCount).fill({}),
  ]);
  const ratings = days.map(({ localDate, spiritDone }) => ({
    localDate,
    mood: spiritDone ? 4 : 3,
    energy: 1,
  }));
  return computeComparison('moodBySpirit', days, { ratings });
}

const createSleep = (localDate: string, sleepMin: number) => ({ localDate, sleepMin, revision: 1 });
const createLift = (dayIndex: number, weightKg: number) =>
  createFinishedWorkout(dayIndex, [createSet({ weightKg, reps: 10 })]);

test('averages mood on days with and without a spirit practice', () => {
  expect(compareMoods(7, 9)).toMatchObject({
    matching: { dayCount: 7, mean: 4 },
    other: { dayCount: 9, mean: 3 },
  });
});

test.each([
  [7, 7, true],
  [6, 30, false],
  [30, 6, false],
])('%i days against %i days is enough: %s', (spiritDayCount, otherDayCount, expected) => {
  expect(hasEnoughDays(compareMoods(spiritDayCount, otherDayCount))).toBe(expected);
});

test('a day without a check-in is in neither mood sample', () => {
  const actual = computeComparison('moodBySpirit', createDays([{ spiritDone: true }, {}]), {});

  expect(actual).toMatchObject({ matching: { dayCount: 0 }, other: { dayCount: 0 } });
});

test('writing is paired with the sleep of the following night', () => {
  const recoveryDays = [createSleep('2018-01-01', 300), createSleep('2018-01-02', 480)];

  const actual = computeComparison('sleepByMental', createDays([{ mentalDone: true }]), {
    recoveryDays,
  });

  expect(actual.matching).toEqual({ dayCount: 1, mean: 480 });
});

test('exactly 7 hours is long sleep', () => {
  const actual = computeComparison('volumeBySleep', createDays([{}, {}]), {
    recoveryDays: [createSleep('2018-01-01', 420), createSleep('2018-01-02', 419)],
    workouts: [createLift(0, 60), createLift(1, 50)],
  });

  expect(actual).toMatchObject({ matching: { mean: 600 }, other: { mean: 500 } });
});

test('two workouts on one date are one day with their summed volume', () => {
  const actual = computeComparison('volumeBySleep', createDays([{}]), {
    recoveryDays: [createSleep('2018-01-01', 480)],
    workouts: [createLift(0, 60), createLift(0, 50)],
  });

  expect(actual.matching).toEqual({ dayCount: 1, mean: 1100 });
});

test('a day without lifted weight or without a sleep reading is in neither volume sample', () => {
  const actual = computeComparison('volumeBySleep', createDays([{}, {}]), {
    recoveryDays: [createSleep('2018-01-01', 480)],
    workouts: [createLift(0, 0), createLift(1, 50)],
  });

  expect(actual).toMatchObject({ matching: { dayCount: 0 }, other: { dayCount: 0 } });
});

test.each([
  [425, 422, 'similar'],
  [450, 420, 'higher'],
  [420, 450, 'lower'],
])('a mean of %i against %i is %s', (matchingMean, otherMean, expected) => {
  const matching = { dayCount: 7, mean: matchingMean };
  const other = { dayCount: 7, mean: otherMean };

  expect(compareMeans({ kind: 'sleepByMental', matching, other })).toBe(expected);
});
