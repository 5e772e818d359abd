import { ALL_BODY_PARTS, createRequest, getExercise } from './testing/fixtures';
import { buildWarmUp } from './warmUp';

function listDrillIds(exerciseIds) {
  return buildWarmUp(exerciseIds.map(getExercise), createRequest()).map(
    ({ exerciseId }) => exerciseId,
  );
}

test('prepares the thoracic spine and shoulders for chest work', () => {
  expect(listDrillIds(['bench-press']).slice(0, 2)).toEqual(['open-book', 'arm-circles']);
});

test('prepares the hips and ankles for leg work', () => {
  expect(listDrillIds(['back-squat']).slice(0, 2)).toEqual(['hip-circles', 'ankle-rocks']);
});

test('prepares every group in the list', () => {
  expect(listDrillIds(['bench-press', 'back-squat'])).toEqual(
    expect.arrayContaining(['open-book', 'hip-circles']),
  );
});

test('omits a drill that is in the main block', () => {
  expect(listDrillIds(['bench-press', 'open-book'])).not.toContain('open-book');
});

test('is empty for an empty workout', () => {
  expect(listDrillIds([])).toEqual([]);
});

test('repeats general drills when injuries exclude every targeted drill', () => {
  const warmUp = buildWarmUp(
    [getExercise('bench-press')],
    createRequest({ injuries: ALL_BODY_PARTS }),
  );
  expect(warmUp).toMatchObject([
    { exerciseId: 'rib-breathing', setCount: 3 },
    { exerciseId: 'belly-breathing', setCount: 2 },
  ]);
});
