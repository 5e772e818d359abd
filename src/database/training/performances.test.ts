import { writeRecord } from '../records';
import { findLastPerformances } from './performances';
import { createLift, openEmptyConnection, storeWorkout } from './testing/storedWorkouts';

let sql;

beforeEach(async () => {
  sql = await openEmptyConnection();
});

async function findLastBenchPerformance(mode) {
  return (await findLastPerformances(sql, [{ exerciseId: 'bench-press', mode }]))['bench-press'];
}

test.each([
  ['an older workout', 1, {}, {}],
  ['an unfinished workout', 3, {}, { status: 'active' }],
  ['warm-up sets', 3, { isWarmup: true }, {}],
  ['sets that were not done', 3, { done: false }, {}],
  ['another exercise', 3, { exerciseId: 'deadlift' }, {}],
  ['endurance sets', 3, { mode: 'endurance' }, {}],
])('the last performance ignores %s', async (_, dayIndex, setOverrides, workoutOverrides) => {
  await storeWorkout(sql, 2, [createLift(60, 8)]);
  await storeWorkout(sql, dayIndex, [createLift(100, 5, setOverrides)], workoutOverrides);
  expect(await findLastBenchPerformance('strength')).toMatchObject({ sets: [{ weightKg: 60 }] });
});

test('the last performance for endurance never comes from strength history', async () => {
  await storeWorkout(sql, 1, [createLift(100, 5)]);
  expect(await findLastBenchPerformance('endurance')).toBeNull();
});

test('the last performance falls back to the previous workout after a deletion', async () => {
  await storeWorkout(sql, 1, [createLift(60, 8)]);
  const { id } = await storeWorkout(sql, 2, [createLift(70, 8)]);
  await writeRecord(sql, { collection: 'workouts', recordId: id }, null);
  expect(await findLastBenchPerformance('strength')).toMatchObject({ sets: [{ weightKg: 60 }] });
});
