import { generateWorkout, TARGET_MINUTES_OPTIONS } from './generateWorkout';
import { MUSCLE_GROUPS } from './muscles';
import { ALL_BODY_PARTS, ALL_EQUIPMENT, createRequest, getExercise } from './testing/fixtures';

const EXPERIENCE_LEVELS = ['beginner', 'intermediate', 'advanced'];

function generateTestWorkout(overrides) {
  return generateWorkout(createRequest(overrides));
}

function listExercises({ warmUp = [], main = [] }) {
  return [...warmUp, ...main].map(({ exerciseId }) => getExercise(exerciseId));
}

describe.each(EXPERIENCE_LEVELS)('%s', (experience) => {
  test.each([
    ['a full gym', ALL_EQUIPMENT],
    ['dumbbells', ['dumbbell']],
  ])('acceptance 4: arms and strength with %s is 45–55 minutes of arm work', (_, equipment) => {
    const workout = generateTestWorkout({ muscles: ['arms'], equipment, experience });

    for (const { muscles } of listExercises(workout)) {
      expect(['biceps', 'triceps', 'forearms']).toContain(muscles[0]);
    }
    expect(Math.abs(workout.estimatedMinutes - 50)).toBeLessThanOrEqual(5);
  });

  test('acceptance 5: legs with a knee injury has no exercise that loads the knee', () => {
    const workout = generateTestWorkout({ muscles: ['legs'], injuries: ['knee'], experience });

    expect(workout.main.length).toBeGreaterThanOrEqual(4);
    expect(listExercises(workout).flatMap(({ loadsParts }) => loadsParts)).not.toContain('knee');
  });

  test.each(TARGET_MINUTES_OPTIONS)(
    'starts %d minutes of chest with bench press',
    (targetMinutes) => {
      expect(generateTestWorkout({ experience, targetMinutes }).main[0].exerciseId).toBe(
        'bench-press',
      );
    },
  );

  test.each(MUSCLE_GROUPS)('fills 50 minutes of %s in a full gym', (group) => {
    const { estimatedMinutes } = generateTestWorkout({ muscles: [group], experience });
    expect(estimatedMinutes).toBeGreaterThanOrEqual(45);
  });
});

test('gives a full leg workout to a beginner with a knee injury and no equipment', () => {
  const workout = generateTestWorkout({
    muscles: ['legs'],
    injuries: ['knee'],
    equipment: [],
    experience: 'beginner',
  });
  expect(workout.estimatedMinutes).toBeGreaterThanOrEqual(45);
});

test('targets the glutes with every exercise when they are chosen alone', () => {
  const { main } = generateTestWorkout({ muscles: ['glutes'] });
  expect(listExercises({ main }).filter(({ muscles }) => !muscles.includes('glutes'))).toEqual([]);
});

test('includes the glutes in legs', () => {
  const { main } = generateTestWorkout({ muscles: ['legs'] });
  expect(listExercises({ main }).flatMap(({ muscles }) => muscles)).toContain('glutes');
});

test('shares one hinge between legs and glutes', () => {
  const workout = generateTestWorkout({ muscles: ['legs', 'glutes'], targetMinutes: 65 });
  expect(
    listExercises(workout).filter(({ movementPattern }) => movementPattern === 'hinge'),
  ).toHaveLength(1);
});

test('orders a mix of modes from strength to flex', () => {
  const { main } = generateTestWorkout({
    muscles: ['legs'],
    modes: ['flex', 'cardio', 'endurance', 'mobility', 'strength'],
  });
  expect([...new Set(main.map(({ mode }) => mode))]).toEqual([
    'strength',
    'endurance',
    'cardio',
    'mobility',
    'flex',
  ]);
});

test('treats an empty selection as whole-body strength', () => {
  expect(generateTestWorkout({ muscles: [], modes: [] })).toEqual(
    generateTestWorkout({ muscles: MUSCLE_GROUPS }),
  );
});

test('varies the accessory work with the seed', () => {
  expect(generateTestWorkout({ seed: 1 }).main).not.toEqual(generateTestWorkout({ seed: 0 }).main);
});

test.each([
  ['injuries', { muscles: ['arms'], injuries: ['elbow'] }],
  ['equipment', { muscles: ['chest'], equipment: [], experience: 'beginner' }],
  ['selection', { muscles: ['chest'], modes: ['flex'] }],
])('names %s as the reason for a shorter workout', (expected, overrides) => {
  expect(generateTestWorkout(overrides).shortfallReason).toBe(expected);
});

test('reports a chosen muscle that an injury excludes', () => {
  const workout = generateTestWorkout({ muscles: ['chest', 'legs'], injuries: ['shoulder'] });
  expect(workout.omittedMuscles).toEqual(['chest']);
});

test('reports a chosen mode that an injury excludes', () => {
  const workout = generateTestWorkout({
    muscles: ['legs'],
    modes: ['strength', 'cardio'],
    injuries: ['knee'],
  });
  expect(workout.omittedModes).toEqual(['cardio']);
});

test('returns an empty workout when injuries exclude every exercise', () => {
  expect(generateTestWorkout({ injuries: ALL_BODY_PARTS })).toMatchObject({
    warmUp: [],
    main: [],
    estimatedMinutes: 0,
    shortfallReason: 'injuries',
  });
});
