import { isRecoveryAdvised, rankRestedMuscles, suggestFocus } from './restedMuscles';
import { createSet, EXERCISES } from './testing/fixtures';

function createWorkout(localDate, exerciseId, setOverrides) {
  return { localDate, status: 'done', sets: [createSet({ exerciseId, ...setOverrides })] };
}

test('ranks untrained groups first, then by their latest workout', () => {
  const workouts = [
    createWorkout('2026-10-20', 'bench-press'),
    createWorkout('2026-10-15', 'back-squat'),
    createWorkout('2026-10-10', 'bench-press'),
  ];
  expect(rankRestedMuscles(workouts, EXERCISES)).toEqual([
    { group: 'back' },
    { group: 'shoulders' },
    { group: 'arms' },
    { group: 'core' },
    { group: 'legs', lastTrainedDate: '2026-10-15' },
    { group: 'glutes', lastTrainedDate: '2026-10-15' },
    { group: 'chest', lastTrainedDate: '2026-10-20' },
  ]);
});

test.each([
  ['a stretch', createWorkout('2026-10-20', 'doorway-chest-stretch')],
  ['a set that was not done', createWorkout('2026-10-20', 'bench-press', { done: false })],
  ['an unfinished workout', { ...createWorkout('2026-10-20', 'bench-press'), status: 'active' }],
])('does not count %s as training', (_, workout) => {
  expect(rankRestedMuscles([workout], EXERCISES)[0]).toEqual({ group: 'chest' });
});

test.each([
  [3, { muscles: ['legs', 'core'], modes: ['strength'] }],
  [4, { muscles: [], modes: ['mobility'] }],
])('soreness %i suggests %j', (soreness, expected) => {
  const ranking = [{ group: 'legs' }, { group: 'core' }, { group: 'chest' }];
  expect(suggestFocus(ranking, isRecoveryAdvised(soreness))).toMatchObject(expected);
});

test.each([
  [1, 'recover', true],
  [1, 'steady', false],
  [4, 'push', true],
])('soreness %i with energy %s advises recovery: %s', (soreness, energyState, expected) => {
  expect(isRecoveryAdvised(soreness, energyState)).toBe(expected);
});
