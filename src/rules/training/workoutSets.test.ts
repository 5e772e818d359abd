import { randomUUID } from 'node:crypto';

import { buildEmptySets, buildPrefilledSets, buildWorkoutSets } from './workoutSets';

const BENCH = {
  exerciseId: 'bench-press',
  mode: 'strength',
  setCount: 2,
  targetReps: 8,
  restSec: 120,
};
const DRILL = {
  exerciseId: 'arm-circles',
  mode: 'mobility',
  setCount: 1,
  durationSec: 40,
  restSec: 0,
};
const HINT = { text: 'Last: 60 × 6 → Today try: 60 × 7', suggested: { weightKg: 60, reps: 7 } };
const OPTIONS = { createId: () => 'id', startOrder: 5 };

test('builds empty rows from startOrder', () => {
  const expected = {
    id: 'id',
    exerciseId: 'bench-press',
    done: false,
    isWarmup: false,
    mode: 'strength',
    targetReps: 8,
    restSec: 120,
  };
  expect(buildEmptySets(BENCH, OPTIONS)).toEqual([
    { ...expected, order: 5 },
    { ...expected, order: 6 },
  ]);
});

test('prefills the suggestion without lowering targetReps', () => {
  expect(buildPrefilledSets(BENCH, HINT, OPTIONS)[0]).toMatchObject({
    weightKg: 60,
    reps: 7,
    targetReps: 8,
  });
});

test('prefills only the reps without history', () => {
  const [{ weightKg, reps }] = buildPrefilledSets(
    BENCH,
    { text: 'Choose a starting weight' },
    OPTIONS,
  );
  expect({ weightKg, reps }).toEqual({ weightKg: undefined, reps: 8 });
});

test('orders the warm-up sets before the working sets', () => {
  expect(
    buildWorkoutSets({ warmUp: [DRILL], main: [BENCH] }, () => HINT, randomUUID),
  ).toMatchObject([
    { order: 0, isWarmup: true, durationSec: 40 },
    { order: 1, isWarmup: false, weightKg: 60 },
    { order: 2, isWarmup: false, weightKg: 60 },
  ]);
});
