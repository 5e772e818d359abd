import { openEmptyConnection, storeWorkout } from './testing/storedWorkouts';
import { countFinishedWorkouts } from './workouts';

test('an imported workout is counted only when a watch also recorded it', async () => {
  const sql = await openEmptyConnection();
  await storeWorkout(sql, 0, [], { source: 'import' });
  await storeWorkout(sql, 1, [], { source: 'import', isWatchLinked: true });

  expect(await countFinishedWorkouts(sql)).toBe(1);
});
