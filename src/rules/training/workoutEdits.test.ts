import { createOpenSets, createWorkout } from './testing/fixtures';
import {
  addSet,
  beginSetEntry,
  markSetDone,
  moveExercise,
  removeSet,
  replaceOpenSets,
} from './workoutEdits';

const workout = createWorkout([
  ...createOpenSets('bench-press', 3, { weightKg: 60, reps: 8 }),
  ...createOpenSets('deadlift', 2),
]);

const listWeights = ({ sets }) => sets.map(({ weightKg }) => weightKg);
const listIds = ({ sets }) => sets.map(({ id }) => id);

describe('beginSetEntry', () => {
  test('carries a weight to the later open sets of that exercise only', () => {
    const edited = beginSetEntry('bench-press/2', 'weightKg')(65)(workout);
    expect(listWeights(edited)).toEqual([60, 65, 65, undefined, undefined]);
  });

  test('keeps a later weight that was typed separately', () => {
    const pyramid = beginSetEntry('bench-press/3', 'weightKg')(80)(workout);
    const edited = beginSetEntry('bench-press/1', 'weightKg')(50)(pyramid);
    expect(listWeights(edited).slice(0, 3)).toEqual([50, 50, 80]);
  });

  test('keeps the weight of a later done set', () => {
    const edited = beginSetEntry('bench-press/1', 'weightKg')(50)(
      markSetDone('bench-press/2')(workout),
    );
    expect(listWeights(edited).slice(0, 3)).toEqual([50, 60, 50]);
  });

  test('does not carry reps', () => {
    const edited = beginSetEntry('bench-press/1', 'reps')(6)(workout);
    expect(edited.sets.slice(0, 3).map(({ reps }) => reps)).toEqual([6, 8, 8]);
  });
});

test('a done set fills the empty fields of the later sets', () => {
  const edited = markSetDone('deadlift/1')(beginSetEntry('deadlift/1', 'reps')(5)(workout));
  expect(edited.sets[4]).toMatchObject({ reps: 5, done: false });
});

test('an added set copies the last one and precedes the next exercise', () => {
  const edited = addSet('bench-press')(workout, () => 'added');
  expect(edited.sets[3]).toMatchObject({ id: 'added', order: 3, weightKg: 60, done: false });
});

test('removed set ids accumulate', () => {
  const edited = removeSet('deadlift/2')(removeSet('bench-press/1')(workout));
  expect(edited.removedSetIds).toEqual(['bench-press/1', 'deadlift/2']);
});

test('replacing open sets keeps the done ones', () => {
  const edited = replaceOpenSets(
    'bench-press',
    createOpenSets('push-up', 1),
  )(markSetDone('bench-press/1')(workout));
  expect(listIds(edited)).toEqual(['bench-press/1', 'push-up/1', 'deadlift/1', 'deadlift/2']);
});

test('moving an exercise moves all of its sets', () => {
  expect(listIds(moveExercise('deadlift', -1)(workout)).slice(0, 3)).toEqual([
    'deadlift/1',
    'deadlift/2',
    'bench-press/1',
  ]);
});

test('the first exercise cannot move up', () => {
  expect(moveExercise('bench-press', -1)(workout)).toBe(workout);
});
