import {
  queryCategorySamplesWithAnchor,
  queryQuantitySamplesWithAnchor,
  queryWorkoutSamplesWithAnchor,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';

import { healthKitWearables } from './healthKit';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  CategoryValueSleepAnalysis: { asleepUnspecified: 1, asleepCore: 3, asleepDeep: 4, asleepREM: 5 },
  WorkoutActivityType: { running: 37 },
  requestAuthorization: jest.fn(),
  queryCategorySamplesWithAnchor: jest.fn(),
  queryQuantitySamplesWithAnchor: jest.fn(),
  queryWorkoutSamplesWithAnchor: jest.fn(),
}));

const startDate = new Date('2026-10-26T00:00:00Z');
const endDate = new Date('2026-10-26T01:00:00Z');
const EMPTY_RESPONSE = { samples: [], workouts: [], deletedSamples: [], newAnchor: 'next' };

const readChanges = (cursor) => healthKitWearables.readChanges(cursor, startDate);
const mockResponse = (query, fields) =>
  query.mockResolvedValueOnce({ ...EMPTY_RESPONSE, ...fields });

beforeEach(() => {
  for (const query of [
    queryCategorySamplesWithAnchor,
    queryQuantitySamplesWithAnchor,
    queryWorkoutSamplesWithAnchor,
  ]) {
    query.mockReset().mockResolvedValue(EMPTY_RESPONSE);
  }
});

test('leaves out time in bed and awake', async () => {
  const samples = [0, 1, 2, 3, 4, 5].map((value) => ({
    uuid: `${value}`,
    value,
    startDate,
    endDate,
  }));
  mockResponse(queryCategorySamplesWithAnchor, { samples });

  expect((await readChanges()).samples.map(({ id }) => id)).toEqual(['1', '3', '4', '5']);
});

test('advances only the anchors of types that returned samples', async () => {
  mockResponse(queryQuantitySamplesWithAnchor, {
    samples: [{ uuid: 'hrv', quantity: 68, startDate }],
  });
  const { nextCursor } = await readChanges();
  queryQuantitySamplesWithAnchor.mockClear();

  await readChanges(nextCursor);

  expect(queryQuantitySamplesWithAnchor.mock.calls.map(([, options]) => options)).toMatchObject([
    { unit: 'ms', anchor: 'next' },
    { unit: 'count/min', anchor: undefined },
  ]);
});

test('reports deleted samples', async () => {
  mockResponse(queryCategorySamplesWithAnchor, { deletedSamples: [{ uuid: 'night' }] });

  expect((await readChanges()).deletedSampleIds).toEqual(['night']);
});

test('names a workout and adds its heart rate', async () => {
  const getStatistic = async () => ({ averageQuantity: { quantity: 148 } });
  const workoutActivityType = WorkoutActivityType.running;
  mockResponse(queryWorkoutSamplesWithAnchor, {
    workouts: [{ uuid: 'run', startDate, endDate, workoutActivityType, getStatistic }],
  });

  expect((await readChanges()).workouts).toMatchObject([
    { id: 'run', title: 'Run', averageBpm: 148 },
  ]);
});
