import { openEmptyConnection, storeWorkout } from './testing/storedWorkouts';
import { listWorkoutPage } from './workouts';

test('history pages hold each workout once, also when start times are equal', async () => {
  const sql = await openEmptyConnection();
  const expectedIds = [];
  for (let index = 10; index < 35; index += 1) {
    await storeWorkout(sql, Math.floor(index / 10), [], { id: String(index) });
    expectedIds.unshift(String(index));
  }

  const firstPage = await listWorkoutPage(sql, null);
  const secondPage = await listWorkoutPage(sql, firstPage.at(-1));

  expect([...firstPage, ...secondPage].map(({ id }) => id)).toEqual(expectedIds);
});
