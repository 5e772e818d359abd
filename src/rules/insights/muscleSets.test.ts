import type { WorkoutSet } from '@/store/api/generated';

import {
  createFinishedWorkout,
  createSet,
  EXERCISES,
  getExercise,
} from '../training/testing/fixtures';
import { countMuscleSets } from './muscleSets';

const countSets = (sets: WorkoutSet[]) =>
  countMuscleSets([createFinishedWorkout(0, sets)], getExercise);

test('ranks the primary muscles by their sets', () => {
  const actual = countSets([createSet({ exerciseId: 'leg-extension' }), createSet(), createSet()]);

  expect(actual.muscles).toEqual([
    { muscle: 'chest', setCount: 2, intensity: 1 },
    { muscle: 'quads', setCount: 1, intensity: 0.5 },
  ]);
});

test.each([
  ['a warm-up set', { isWarmup: true }],
  ['an open set', { done: false }],
  ['a stretch', { exerciseId: EXERCISES.find(({ mode }) => mode === 'flex')!.id }],
])('does not count %s', (_name, overrides) => {
  expect(countSets([createSet(overrides)])).toEqual({ setCount: 0, muscles: [] });
});
