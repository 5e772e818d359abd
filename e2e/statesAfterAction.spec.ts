import { createCoachedMember } from '@testing/coaching';

import { openDashboard } from './support/coaching';
import { failReads, holdReads, holdReadsOnNextPress } from './support/fakes';
import { test } from './support/fixtures';
import { expectLocalRecovery } from './support/localStates';
import { generateWorkout, logSet, startChestWorkout } from './support/training';

test('a new workout whose read fails recovers on Retry', async ({ phone }) => {
  await phone.launchAsNewMember();
  await generateWorkout(phone, 'Chest');
  await holdReads(phone, 'workoutProgress');
  await failReads(phone);
  await phone.pressButton('Start without warm-up');
  await phone.getByRole('button', 'Retry').waitFor();

  // Starting awaits the read, so the screen is first seen loading during a Retry.
  await holdReadsOnNextPress(phone, 'workoutProgress');
  await phone.pressButton('Retry');

  await expectLocalRecovery(phone, 'active-workout', /^Exercise 1 of/);
});

test('a workout summary whose read fails recovers on Retry', async ({ phone }) => {
  await phone.launchAsNewMember();
  await startChestWorkout(phone);
  await phone.fillField('Set 1 weight', '40');
  await logSet(phone, 1);
  await phone.pressButton('Finish');
  await holdReads(phone, 'FROM workouts WHERE id');

  await phone.pressButton('Finish workout');

  await expectLocalRecovery(phone, 'workout-summary', 'Strong work');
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
