import { convertCustomExercise, getDefaultLoadsParts } from './customExercise';
import { prescribeExercise } from './prescription';
import { ALL_BODY_PARTS, createRequest, EXERCISES } from './testing/fixtures';

const MOVEMENT_PATTERNS = [...new Set(EXERCISES.map(({ movementPattern }) => movementPattern))];
const CUSTOM_EXERCISE = {
  id: 'custom-id',
  name: 'Belt squat',
  muscles: ['quads'],
  mode: 'strength',
  equipment: ['machine'],
  loadsParts: ['knee'],
  movementPattern: 'squat',
  loadType: 'external',
};

test('keeps the fields that the member entered', () => {
  expect(convertCustomExercise(CUSTOM_EXERCISE)).toMatchObject(CUSTOM_EXERCISE);
});

test.each([
  [{}, { targetReps: 10, restSec: 90 }],
  [{ movementPattern: 'kneeExtension' }, { targetReps: 12, restSec: 60 }],
  [{ loadType: 'timed' }, { durationSec: 30 }],
  [{ mode: 'cardio', movementPattern: 'locomotion', loadType: 'timed' }, { durationSec: 300 }],
])('prescribes a custom exercise with %j as %j', (overrides, expected) => {
  const exercise = convertCustomExercise({ ...CUSTOM_EXERCISE, ...overrides });
  expect(prescribeExercise(exercise, ['strength'], createRequest())).toMatchObject(expected);
});

test.each(MOVEMENT_PATTERNS)(
  'defaults %s to the parts that all its catalog exercises load',
  (pattern) => {
    const exercises = EXERCISES.filter(({ movementPattern }) => movementPattern === pattern);
    const sharedParts = ALL_BODY_PARTS.filter((part) =>
      exercises.every(({ loadsParts }) => loadsParts.includes(part)),
    );
    expect(getDefaultLoadsParts(pattern)).toEqual(expect.arrayContaining(sharedParts));
  },
);
