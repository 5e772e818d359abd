import { computeRecordGain, listProgressPoints } from './progress';
import { findBestSet } from './records';
import { createSet } from './testing/fixtures';

const createPerformance = (localDate, ...sets) => ({
  localDate,
  startedAtMs: Date.parse(localDate),
  sets: sets.map(createSet),
});

const createRecord = (localDate, values, loadType) => ({
  ...findBestSet([createSet(values)], loadType),
  localDate,
});

test('lists the best set of each performance, oldest first', () => {
  const performances = [
    createPerformance('2026-01-08', { reps: 9 }, { reps: 12 }),
    createPerformance('2026-01-01', { reps: 10 }),
  ];

  expect(listProgressPoints(performances, 'bodyweight').map(({ y }) => y)).toEqual([10, 12]);
});

test.each([
  ['external', { weightKg: 60, reps: 15 }, { weightKg: 70, reps: 15 }, 15],
  ['bodyweight', { reps: 8 }, { reps: 11 }, 3],
  ['assisted', { weightKg: 30, reps: 8 }, { weightKg: 20, reps: 5 }, 10],
])('the gain of an %s lift from %j to %j is %d', (loadType, first, best, expected) => {
  const [baseline] = listProgressPoints([createPerformance('2026-01-01', first)], loadType);
  const record = createRecord('2026-02-01', best, loadType);

  expect(computeRecordGain(record, baseline, loadType)).toBe(expected);
});

test('a record from before the baseline is no gain', () => {
  const performance = createPerformance('2026-01-01', { reps: 8 });
  const [baseline] = listProgressPoints([performance], 'bodyweight');
  const record = createRecord('2025-06-01', { reps: 20 }, 'bodyweight');

  expect(computeRecordGain(record, baseline, 'bodyweight')).toBe(0);
});
