import { splitIntoBatches } from './healthBatches';

const NO_CHANGES = { samples: [], deletedSampleIds: [], workouts: [] };
const createItems = (length) => Array.from({ length }, (_, index) => ({ id: String(index) }));

test('gives no batch without changes', () => {
  expect(splitIntoBatches(NO_CHANGES)).toEqual([]);
});

test('keeps the stages of a sleep session in one batch', () => {
  const stages = Array(5).fill({ id: 'night' });
  const samples = [...createItems(998), ...stages, { id: 'last' }];

  const batches = splitIntoBatches({ ...NO_CHANGES, samples });

  expect(batches.map((batch) => batch.samples.length)).toEqual([1003, 1]);
});

test('puts at most 200 workouts in a batch', () => {
  const batches = splitIntoBatches({ ...NO_CHANGES, workouts: createItems(201) });

  expect(batches.map((batch) => batch.workouts.length)).toEqual([200, 1]);
});
