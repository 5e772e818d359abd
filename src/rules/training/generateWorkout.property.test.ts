import fc from 'fast-check';

import { generateWorkout, TARGET_MINUTES_OPTIONS } from './generateWorkout';
import { MUSCLE_GROUPS, targetsAnyGroup, targetsGroup } from './muscles';
import { estimateTotalMinutes } from './prescription';
import {
  ALL_BODY_PARTS,
  ALL_EQUIPMENT,
  createRequest,
  EXERCISES,
  getExercise,
} from './testing/fixtures';

const requestArbitrary = fc.record({
  muscles: fc.shuffledSubarray(MUSCLE_GROUPS, { minLength: 1 }),
  modes: fc.shuffledSubarray(['strength', 'cardio', 'mobility', 'flex', 'endurance'], {
    minLength: 1,
  }),
  injuries: fc.oneof(fc.subarray(ALL_BODY_PARTS, { maxLength: 2 }), fc.subarray(ALL_BODY_PARTS)),
  equipment: fc.subarray(ALL_EQUIPMENT),
  experience: fc.constantFrom('beginner', 'intermediate', 'advanced'),
  goals: fc.subarray(['strength', 'muscle', 'endurance', 'calm']),
  targetMinutes: fc.constantFrom(...TARGET_MINUTES_OPTIONS),
  seed: fc.integer(),
});

function assertForAllWorkouts(assertWorkout, overrides = {}) {
  const property = fc.property(requestArbitrary, (values) => {
    const request = createRequest({ ...values, ...overrides });
    assertWorkout(generateWorkout(request), request);
  });
  fc.assert(property, { seed: 1, numRuns: 250 });
}

function listExercises(...blocks) {
  return blocks.flat().map(({ exerciseId }) => getExercise(exerciseId));
}

test('never loads an injured part', () => {
  assertForAllWorkouts(({ warmUp, main }, { injuries }) => {
    const loadedParts = listExercises(warmUp, main).flatMap(({ loadsParts }) => loadsParts);
    expect(loadedParts.filter((part) => injuries.includes(part))).toEqual([]);
  });
});

test('uses only the available equipment', () => {
  assertForAllWorkouts(({ warmUp, main }, request) => {
    const usedEquipment = listExercises(warmUp, main).flatMap(({ equipment }) => equipment);
    expect(request.equipment).toEqual(expect.arrayContaining(usedEquipment));
  });
});

test('gives beginners only beginner exercises', () => {
  assertForAllWorkouts(
    ({ main }) => {
      expect(listExercises(main).filter(({ difficulty }) => difficulty !== 'beginner')).toEqual([]);
    },
    { experience: 'beginner' },
  );
});

test('never repeats an exercise', () => {
  assertForAllWorkouts(({ warmUp, main }) => {
    expect(new Set(listExercises(warmUp, main)).size).toBe(warmUp.length + main.length);
  });
});

test('never exceeds the target by more than five minutes', () => {
  assertForAllWorkouts(({ warmUp, main }, { targetMinutes }) => {
    expect(estimateTotalMinutes([...warmUp, ...main], EXERCISES)).toBeLessThanOrEqual(
      targetMinutes + 5,
    );
  });
});

test('gives a reason exactly when it is more than five minutes short', () => {
  assertForAllWorkouts(({ warmUp, main, shortfallReason }, { targetMinutes }) => {
    const isShort = estimateTotalMinutes([...warmUp, ...main], EXERCISES) < targetMinutes - 5;
    expect(shortfallReason !== undefined).toBe(isShort);
  });
});

test('precedes the main block with a warm-up of 3–5 minutes', () => {
  assertForAllWorkouts(({ warmUp, main }) => {
    fc.pre(main.length > 0);
    expect(Math.abs(estimateTotalMinutes(warmUp, EXERCISES) - 4)).toBeLessThanOrEqual(1);
  });
});

test('targets a chosen muscle with everything except steady cardio', () => {
  assertForAllWorkouts(({ main }, { muscles }) => {
    const untargeted = listExercises(main).filter(
      (exercise) => !targetsAnyGroup(exercise, muscles),
    );
    expect(untargeted.filter(({ movementPattern }) => movementPattern !== 'locomotion')).toEqual(
      [],
    );
  });
});

test('targets the arms in every mode when they are chosen alone', () => {
  assertForAllWorkouts(
    ({ main }) => {
      expect(listExercises(main).filter((exercise) => !targetsGroup(exercise, 'arms'))).toEqual([]);
    },
    { muscles: ['arms'] },
  );
});

test.each(['strength', 'mobility', 'flex'])(
  'covers every chosen muscle in %s without injuries',
  (mode) => {
    assertForAllWorkouts(
      ({ main }, { muscles }) => {
        const exercises = listExercises(main);
        expect(
          muscles.filter((group) => exercises.some((exercise) => targetsGroup(exercise, group))),
        ).toEqual(muscles);
      },
      { modes: [mode], injuries: [] },
    );
  },
);

test('covers every chosen mode in 50 minutes without injuries', () => {
  assertForAllWorkouts(
    ({ main }, { modes }) => {
      expect(new Set(main.map(({ mode }) => mode))).toEqual(new Set(modes));
    },
    { injuries: [], targetMinutes: 50 },
  );
});

test.each(['strength', 'endurance'])('orders compounds before isolation in %s', (mode) => {
  assertForAllWorkouts(({ main }) => {
    const flags = listExercises(main.filter((prescription) => prescription.mode === mode)).map(
      ({ isolation }) => isolation,
    );
    expect(flags).toEqual([...flags].sort());
  });
});

test('prescribes 4 sets of 15–20 reps in endurance', () => {
  assertForAllWorkouts(({ main }) => {
    for (const { setCount, targetReps } of main.filter(({ mode }) => mode === 'endurance')) {
      expect(setCount).toBe(4);
      expect([15, 20]).toContain(targetReps);
    }
  });
});

test('keeps the first exercise and the compound lifts for every seed', () => {
  const listMainLifts = (main) =>
    main.filter(({ exerciseId }, index) => {
      const { mode, isolation } = getExercise(exerciseId);
      return index === 0 || (mode === 'strength' && !isolation);
    });
  assertForAllWorkouts(({ main }, request) => {
    expect(listMainLifts(main)).toEqual(
      listMainLifts(generateWorkout({ ...request, seed: 0 }).main),
    );
  });
});
