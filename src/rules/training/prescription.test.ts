import { prescribeExercise } from './prescription';
import { getExercise } from './testing/fixtures';

const PROFILE = { goals: [], experience: 'intermediate' };

test.each([
  ['bench-press', 'intermediate', [], 4, 8],
  ['bench-press', 'intermediate', ['calm'], 4, 8],
  ['bench-press', 'intermediate', ['strength', 'muscle'], 4, 8],
  ['bench-press', 'intermediate', ['endurance'], 4, 12],
  ['bench-press', 'advanced', ['strength'], 5, 5],
  ['bench-press', 'beginner', ['strength'], 3, 8],
  ['incline-dumbbell-press', 'intermediate', ['muscle'], 4, 10],
  ['cable-fly', 'intermediate', ['muscle'], 4, 12],
  ['deadlift', 'intermediate', ['endurance'], 4, 6],
  ['push-up', 'advanced', [], 4, 15],
  ['bulgarian-split-squat', 'advanced', [], 3, 10],
])(
  'prescribes %s at %s level with goals %j as %d × %d',
  (id, experience, goals, setCount, targetReps) => {
    const actual = prescribeExercise(getExercise(id), ['strength'], { goals, experience });
    expect(actual).toMatchObject({ setCount, targetReps });
  },
);

test.each([
  ['bench-press', ['endurance'], 'endurance'],
  ['bench-press', ['strength', 'endurance'], 'strength'],
  ['bench-press', [], 'strength'],
  ['deadlift', ['endurance'], 'strength'],
  ['rowing', ['endurance'], 'cardio'],
])('adds %s to a workout of %j as %s', (id, modes, expected) => {
  expect(prescribeExercise(getExercise(id), modes, PROFILE).mode).toBe(expected);
});

test.each([
  ['bench-press', 'strength', 120],
  ['cable-fly', 'strength', 60],
  ['bench-press', 'endurance', 60],
])('rests after %s in %s for %d seconds', (id, mode, expected) => {
  expect(prescribeExercise(getExercise(id), [mode], PROFILE).restSec).toBe(expected);
});

test('prescribes a timed exercise in seconds instead of reps', () => {
  expect(prescribeExercise(getExercise('plank'), ['strength'], PROFILE)).toEqual({
    exerciseId: 'plank',
    mode: 'strength',
    setCount: 4,
    durationSec: 40,
    restSec: 45,
  });
});
