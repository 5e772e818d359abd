import ruleCases from '../../../server/testdata/rule-cases.json';
import { computeE1rmKg, computeRecordScore, computeVolumeKg } from './records';
import { createSet, EXERCISES } from './testing/fixtures';

test.each(ruleCases.personalRecord)(
  'record for $name: $expected',
  ({ loadType, best, candidate, expected }) => {
    const getScore = (values) => computeRecordScore(createSet(values), loadType) ?? -Infinity;
    expect(getScore(candidate) > getScore(best)).toBe(expected);
  },
);

test.each([{ isWarmup: true }, { done: false }])(
  'gives no record score to a set with %j',
  (overrides) => {
    expect(
      computeRecordScore(createSet({ weightKg: 60, reps: 8, ...overrides }), 'external'),
    ).toBeUndefined();
  },
);

test('estimates the one-rep max of 60 × 10 as 80', () => {
  expect(computeE1rmKg(60, 10)).toBe(80);
});

test('sums weight × reps as volume', () => {
  const sets = [createSet({ weightKg: 60, reps: 8 }), createSet({ weightKg: 62.5, reps: 6 })];
  expect(computeVolumeKg(sets, EXERCISES)).toBe(855);
});

test.each([{ isWarmup: true }, { done: false }, { exerciseId: 'assisted-pull-up' }])(
  'excludes a set with %j from volume',
  (overrides) => {
    expect(computeVolumeKg([createSet({ weightKg: 20, reps: 8, ...overrides })], EXERCISES)).toBe(
      0,
    );
  },
);
