import { EXERCISES } from '@/rules/training/testing/fixtures';

import { listPersonalRecords, listWorkoutRecords } from './personalRecords';
import { createLift, openEmptyConnection, storeWorkout } from './testing/storedWorkouts';

let sql;

beforeEach(async () => {
  sql = await openEmptyConnection();
});

test('400 × 5 corrected to 40 × 5 removes the record', async () => {
  await storeWorkout(sql, 1, [createLift(60, 8)]);
  await storeWorkout(sql, 2, [createLift(400, 5)]);
  await storeWorkout(sql, 2, [createLift(40, 5)]);
  expect(await listPersonalRecords(sql, EXERCISES)).toMatchObject([{ weightKg: 60 }]);
});

test('the earliest of equal sets holds the record', async () => {
  await storeWorkout(sql, 2, [createLift(60, 8)]);
  const { localDate } = await storeWorkout(sql, 1, [createLift(60, 8)]);
  expect(await listPersonalRecords(sql, EXERCISES)).toMatchObject([{ localDate }]);
});

const pushUp = { exerciseId: 'push-up' };
const assisted = { exerciseId: EXERCISES.find(({ loadType }) => loadType === 'assisted').id };

test.each([
  ['a first performance is marked', [], [createLift(60, 8)], [{ isFirst: true }]],
  ['an equal set is no record', [createLift(60, 8)], [createLift(60, 8)], []],
  [
    'two better sets give one record',
    [createLift(60, 8)],
    [createLift(65, 8), createLift(70, 8)],
    [{ weightKg: 70, isFirst: false }],
  ],
  ['a warm-up set is no record', [], [createLift(90, 8, { isWarmup: true })], []],
  [
    'bodyweight keeps a rep record',
    [createLift(undefined, 10, pushUp)],
    [createLift(undefined, 11, pushUp)],
    [{ reps: 11, isFirst: false }],
  ],
  [
    'more assistance is no record',
    [createLift(20, 5, assisted)],
    [createLift(30, 12, assisted)],
    [],
  ],
])('%s', async (_, earlierSets, sets, expected) => {
  await storeWorkout(sql, 1, earlierSets);
  const workout = await storeWorkout(sql, 2, sets);
  expect(await listWorkoutRecords(sql, EXERCISES, workout)).toMatchObject(expected);
});

test('a workout keeps its record after a later one beats it', async () => {
  const workout = await storeWorkout(sql, 1, [createLift(60, 8)]);
  await storeWorkout(sql, 2, [createLift(70, 8)]);
  expect(await listWorkoutRecords(sql, EXERCISES, workout)).toHaveLength(1);
});
