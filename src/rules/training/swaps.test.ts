import { prescribeSwap, rankSwaps } from './swaps';
import { createRequest, getExercise } from './testing/fixtures';

function listSwaps(exerciseId, overrides) {
  return rankSwaps(getExercise(exerciseId), createRequest(overrides));
}

test.each([
  ['bench-press', {}, 'dumbbell-bench-press'],
  ['bench-press', { equipment: [] }, 'push-up'],
  ['bench-press', { excludedIds: ['dumbbell-bench-press'] }, 'machine-chest-press'],
  ['goblet-squat', { experience: 'beginner' }, 'leg-press'],
  ['barbell-row', { avoidedPart: 'lowerBack' }, 'chest-supported-dumbbell-row'],
  ['back-squat', { injuries: ['shoulder'] }, 'leg-press'],
])('swaps %s with %j for %s', (exerciseId, overrides, expected) => {
  expect(listSwaps(exerciseId, overrides)[0].id).toBe(expected);
});

test('avoids both avoidedPart and the recorded injuries', () => {
  const swaps = listSwaps('back-squat', { avoidedPart: 'knee', injuries: ['wrist'] });
  const loadedParts = swaps.flatMap(({ loadsParts }) => loadsParts);

  expect(swaps).not.toEqual([]);
  expect(loadedParts.filter((part) => part === 'knee' || part === 'wrist')).toEqual([]);
});

test('returns no swap when every alternative loads avoidedPart', () => {
  expect(listSwaps('bench-press', { avoidedPart: 'chest' })).toEqual([]);
});

test('keeps the mode and set count of the swapped prescription', () => {
  const original = {
    exerciseId: 'bench-press',
    mode: 'endurance',
    setCount: 2,
    targetReps: 15,
    restSec: 60,
  };
  expect(prescribeSwap(original, getExercise('cable-fly'), createRequest())).toMatchObject({
    exerciseId: 'cable-fly',
    mode: 'endurance',
    setCount: 2,
  });
});

test('reduces the set count when steady cardio replaces intervals', () => {
  const original = {
    exerciseId: 'burpee',
    mode: 'cardio',
    setCount: 5,
    durationSec: 30,
    restSec: 45,
  };
  expect(prescribeSwap(original, getExercise('rowing'), createRequest()).setCount).toBe(2);
});
