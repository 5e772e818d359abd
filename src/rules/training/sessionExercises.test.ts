import { listAddableExercises, planInjurySwaps } from './sessionExercises';
import { createContext, createOpenSets, createWorkout, getExercise } from './testing/fixtures';

const workout = createWorkout(
  ['back-squat', 'bench-press', 'leg-press'].flatMap((exerciseId) => createOpenSets(exerciseId, 2)),
  { muscles: ['legs'] },
);

describe('listAddableExercises', () => {
  test('offers only the muscles of the workout', () => {
    const exercises = listAddableExercises({ ...workout, muscles: ['chest'] }, createContext());
    expect(new Set(exercises.map(({ muscles }) => muscles.includes('chest')))).toEqual(
      new Set([true]),
    );
  });

  test('leaves out exercises that load an injury', () => {
    const exercises = listAddableExercises(workout, createContext({ injuries: ['knee'] }));
    expect(exercises.flatMap(({ loadsParts }) => loadsParts)).not.toContain('knee');
  });

  test('leaves out exercises that need missing equipment', () => {
    const exercises = listAddableExercises(workout, createContext({ equipment: ['dumbbell'] }));
    expect(new Set(exercises.flatMap(({ equipment }) => equipment))).toEqual(new Set(['dumbbell']));
  });

  test('leaves out exercises that are in the workout', () => {
    expect(listAddableExercises(workout, createContext())).not.toContain(getExercise('back-squat'));
  });
});

describe('planInjurySwaps', () => {
  const swaps = planInjurySwaps({ workout }, 'knee', createContext());

  test('replaces every open exercise that loads the part', () => {
    const replacement = { loadsParts: expect.not.arrayContaining(['knee']) };
    expect(swaps).toMatchObject([
      { originalId: 'back-squat', replacement },
      { originalId: 'leg-press', replacement },
    ]);
  });

  test('uses a replacement once', () => {
    expect(swaps[0].replacement).not.toBe(swaps[1].replacement);
  });

  test('has no replacement when every candidate loads the part', () => {
    const context = createContext({ exercises: [getExercise('front-squat')] });
    expect(planInjurySwaps({ workout }, 'knee', context)[0]).toEqual({ originalId: 'back-squat' });
  });
});
