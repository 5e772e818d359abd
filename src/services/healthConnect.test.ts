import {
  aggregateRecord,
  ExerciseType,
  getChanges,
  getGrantedPermissions,
  readRecords,
  SleepStageType,
} from 'react-native-health-connect';

import { healthConnectWearables } from './healthConnect';

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  aggregateRecord: jest.fn(),
  getChanges: jest.fn(),
  getGrantedPermissions: jest.fn(),
  initialize: jest.fn(),
  readRecords: jest.fn(),
}));

const INTERVAL = { startTime: '2026-10-26T00:00:00Z', endTime: '2026-10-26T08:00:00Z' };
const NO_CHANGES = { upsertionChanges: [], deletionChanges: [], nextChangesToken: 'token' };

const createRecord = (id, fields) => ({ metadata: { id }, ...INTERVAL, ...fields });
const readChanges = (cursor) => healthConnectWearables.readChanges(cursor, new Date(0));
const listSampleIds = async (cursor) => (await readChanges(cursor)).samples.map(({ id }) => id);
const grantTypes = (...types) =>
  getGrantedPermissions.mockResolvedValue(types.map((recordType) => ({ recordType })));

beforeEach(() => {
  jest.resetAllMocks();
  grantTypes('SleepSession');
  getChanges.mockResolvedValue(NO_CHANGES);
  readRecords.mockResolvedValue({ records: [] });
});

test('backfills every page', async () => {
  readRecords
    .mockResolvedValueOnce({ records: [createRecord('first')], pageToken: 'next' })
    .mockResolvedValueOnce({ records: [createRecord('second')] });

  expect(await listSampleIds()).toEqual(['first', 'second']);
});

test('keeps only the asleep stages of a session', async () => {
  const stages = [
    { ...INTERVAL, stage: SleepStageType.AWAKE },
    { ...INTERVAL, stage: SleepStageType.DEEP, startTime: '2026-10-26T01:00:00Z' },
  ];
  readRecords.mockResolvedValue({ records: [createRecord('night', { stages })] });

  expect((await readChanges()).samples).toMatchObject([{ startedAt: '2026-10-26T01:00:00Z' }]);
});

test('reads a record that changed twice as one', async () => {
  const { nextCursor } = await readChanges();
  const upsertionChanges = [{ record: createRecord('night', { recordType: 'SleepSession' }) }];
  getChanges
    .mockResolvedValueOnce({ ...NO_CHANGES, upsertionChanges, hasMore: true })
    .mockResolvedValueOnce({ ...NO_CHANGES, upsertionChanges });

  expect(await listSampleIds(nextCursor)).toEqual(['night']);
});

test('backfills again when the changes token has expired', async () => {
  const { nextCursor } = await readChanges();
  getChanges.mockResolvedValueOnce({ ...NO_CHANGES, changesTokenExpired: true });
  readRecords.mockResolvedValue({ records: [createRecord('night')] });

  expect(await listSampleIds(nextCursor)).toEqual(['night']);
});

test('backfills a type that was granted later', async () => {
  const { nextCursor } = await readChanges();
  grantTypes('RestingHeartRate', 'SleepSession');
  readRecords.mockResolvedValueOnce({ records: [createRecord('resting', { beatsPerMinute: 54 })] });

  expect((await readChanges(nextCursor)).samples).toMatchObject([{ kind: 'restingHr', value: 54 }]);
});

test('reads a workout without the heart-rate permission', async () => {
  grantTypes('ExerciseSession');
  aggregateRecord.mockRejectedValue(new Error('SecurityException'));
  readRecords.mockResolvedValue({
    records: [createRecord('run', { exerciseType: ExerciseType.RUNNING })],
  });

  expect((await readChanges()).workouts).toMatchObject([{ id: 'run', title: 'Run' }]);
});

test('rejects when every permission was withdrawn', async () => {
  grantTypes();

  await expect(readChanges()).rejects.toThrow('grants no read permission');
});
