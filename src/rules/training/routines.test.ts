import { adaptPrescriptions, derivePrescriptions, listRoutineGroups } from './routines';
import { createRequest, createSet, getExercise } from './testing/fixtures';

function createPrescriptions(...exerciseIds) {
  return exerciseIds.map((exerciseId) => ({
    exerciseId,
    mode: 'strength',
    setCount: 3,
    targetReps: 6,
    restSec: 90,
  }));
}

describe('adaptPrescriptions', () => {
  test('keeps eligible prescriptions unchanged', () => {
    const prescriptions = createPrescriptions('bench-press', 'back-squat');
    expect(adaptPrescriptions(prescriptions, createRequest())).toEqual({
      prescriptions,
      replacements: [],
      removedIds: [],
    });
  });

  test('gives each ineligible exercise a different replacement', () => {
    const prescriptions = createPrescriptions('bench-press', 'dumbbell-bench-press');
    expect(adaptPrescriptions(prescriptions, createRequest({ equipment: [] }))).toMatchObject({
      prescriptions: [{ exerciseId: 'push-up' }, { exerciseId: 'wide-push-up' }],
      replacements: [
        { originalId: 'bench-press', replacementId: 'push-up' },
        { originalId: 'dumbbell-bench-press', replacementId: 'wide-push-up' },
      ],
    });
  });

  test.each(['bench-press', 'unknown-id'])('removes %s when it has no swap', (exerciseId) => {
    const actual = adaptPrescriptions(
      createPrescriptions(exerciseId),
      createRequest({ injuries: ['chest'] }),
    );
    expect(actual).toEqual({ prescriptions: [], replacements: [], removedIds: [exerciseId] });
  });
});

describe('derivePrescriptions', () => {
  test('counts only done working sets', () => {
    const sets = [
      createSet({ isWarmup: true }),
      createSet(),
      createSet(),
      createSet({ done: false }),
    ];
    expect(derivePrescriptions(sets, createRequest())).toMatchObject([{ setCount: 2 }]);
  });

  test('lists exercises in workout order', () => {
    const sets = [createSet({ order: 1 }), createSet({ exerciseId: 'plank', order: 0 })];
    expect(derivePrescriptions(sets, createRequest())).toMatchObject([
      { exerciseId: 'plank' },
      { exerciseId: 'bench-press' },
    ]);
  });

  test.each([
    [
      { targetReps: 5, reps: 3, restSec: 200 },
      { targetReps: 5, restSec: 200 },
    ],
    [{ reps: 3 }, { targetReps: 3 }],
    [{ mode: 'endurance' }, { mode: 'endurance', targetReps: 15 }],
    [{ exerciseId: 'plank', durationSec: 75 }, { durationSec: 75 }],
  ])('derives from a set with %j the prescription %j', (values, expected) => {
    expect(derivePrescriptions([createSet(values)], createRequest())).toMatchObject([expected]);
  });
});

test('the muscle groups of an edited routine follow its exercises', () => {
  const exercises = ['bench-press', 'back-squat'].map(getExercise);
  expect(listRoutineGroups(['chest', 'core'], exercises)).toEqual(['chest', 'legs']);
});
