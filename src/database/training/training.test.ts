import { FakeSqlite } from '@testing/FakeSqlite';

import { createFinishedWorkout, createSet, EXERCISES } from '@/rules/training/testing/fixtures';

import { openDatabase } from '../database';
import { writeRecord } from '../records';
import { findLastPerformances } from './performances';
import { listPersonalRecords, listWorkoutRecords } from './personalRecords';
import { listWorkoutPage } from './workouts';

let sql;

beforeEach(async () => {
  const database = await openDatabase(new FakeSqlite(), 'member');
  sql = await database.runQuery(async (connection) => connection);
});

const createLift = (weightKg, reps, overrides = {}) => createSet({ weightKg, reps, ...overrides });
const writeWorkout = (recordId, workout) =>
  writeRecord(sql, { collection: 'workouts', recordId }, workout);

async function storeWorkout(dayIndex, sets, overrides = {}) {
  const workout = { ...createFinishedWorkout(dayIndex, sets), ...overrides };
  await writeWorkout(workout.id, workout);
  return workout;
}

async function findLastBench(mode) {
  return (await findLastPerformances(sql, [{ exerciseId: 'bench-press', mode }]))['bench-press'];
}

describe('the last performance', () => {
  test.each([
    ['an older workout', 1, {}, {}],
    ['an unfinished workout', 3, {}, { status: 'active' }],
    ['warm-up sets', 3, { isWarmup: true }, {}],
    ['sets that were not done', 3, { done: false }, {}],
    ['another exercise', 3, { exerciseId: 'deadlift' }, {}],
    ['endurance sets', 3, { mode: 'endurance' }, {}],
  ])('ignores %s', async (_, dayIndex, setOverrides, workoutOverrides) => {
    await storeWorkout(2, [createLift(60, 8)]);
    await storeWorkout(dayIndex, [createLift(100, 5, setOverrides)], workoutOverrides);
    expect(await findLastBench('strength')).toMatchObject({ sets: [{ weightKg: 60 }] });
  });

  test('for endurance never comes from strength history', async () => {
    await storeWorkout(1, [createLift(100, 5)]);
    expect(await findLastBench('endurance')).toBeNull();
  });

  test('falls back to the previous workout after a deletion', async () => {
    await storeWorkout(1, [createLift(60, 8)]);
    await writeWorkout((await storeWorkout(2, [createLift(70, 8)])).id, null);
    expect(await findLastBench('strength')).toMatchObject({ sets: [{ weightKg: 60 }] });
  });
});

describe('records', () => {
  test('400 × 5 corrected to 40 × 5 removes the record', async () => {
    await storeWorkout(1, [createLift(60, 8)]);
    await storeWorkout(2, [createLift(400, 5)]);
    await storeWorkout(2, [createLift(40, 5)]);
    expect(await listPersonalRecords(sql, EXERCISES)).toMatchObject([{ weightKg: 60 }]);
  });

  test('the earliest of equal sets holds the record', async () => {
    await storeWorkout(2, [createLift(60, 8)]);
    const { localDate } = await storeWorkout(1, [createLift(60, 8)]);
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
    await storeWorkout(1, earlierSets);
    const workout = await storeWorkout(2, sets);
    expect(await listWorkoutRecords(sql, EXERCISES, workout)).toMatchObject(expected);
  });

  test('a workout keeps its record after a later one beats it', async () => {
    const workout = await storeWorkout(1, [createLift(60, 8)]);
    await storeWorkout(2, [createLift(70, 8)]);
    expect(await listWorkoutRecords(sql, EXERCISES, workout)).toHaveLength(1);
  });
});

test('history pages hold each workout once, also when start times are equal', async () => {
  const expectedIds = [];
  for (let index = 10; index < 35; index += 1) {
    await storeWorkout(Math.floor(index / 10), [], { id: String(index) });
    expectedIds.unshift(String(index));
  }

  const firstPage = await listWorkoutPage(sql, null);
  const secondPage = await listWorkoutPage(sql, firstPage.at(-1));

  expect([...firstPage, ...secondPage].map(({ id }) => id)).toEqual(expectedIds);
});
