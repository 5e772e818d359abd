import { createCoachedMember } from '@testing/coaching';

import { openDashboard } from './support/coaching';
import { failReads, holdReads } from './support/fakes';
import { test } from './support/fixtures';
import { expectLocalRecovery, expectRetryToLoad } from './support/localStates';
import { generateWorkout } from './support/training';

test('a new workout whose read fails recovers on Retry', async ({ phone }) => {
  await phone.launchAsNewMember();
  await generateWorkout(phone, 'Chest');
  await holdReads(phone, 'workoutProgress');
  await failReads(phone);

  await phone.pressButton('Start without warm-up');

  await expectRetryToLoad(phone, 'active-workout', /^Exercise 1 of/);
});

test('a coach’s routines whose read fails recover on Retry', async ({ phone }) => {
  await phone.launchAs((await createCoachedMember()).coach);
  await openDashboard(phone);
  await phone.pressButton(/^Inés Duarte/);
  await phone.getByRole('button', 'Assign routine').waitFor();
  await holdReads(phone, 'FROM routines');

  await phone.pressButton('Assign routine');

  await expectLocalRecovery(phone, 'assign-routine', 'No routines yet');
});
