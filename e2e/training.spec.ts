import { configureFake } from './support/fakes';
import { expect, test } from './support/fixtures';
import { captureScreen } from './support/screenshots';
import {
  completeWorkout,
  finishWorkout,
  generateWorkout,
  launchWithBenchHistory,
  listServerWorkouts,
  logSet,
  openLatestWorkout,
  startChestWorkout,
} from './support/training';

test.describe('in UTC−7', () => {
  const timeZone = 'America/Phoenix';
  test.use({ timezoneId: timeZone });

  test('acceptance 2: a workout at 22:00 appears under that local date', async ({ phone }) => {
    const date = new Date(Date.now() - 2 * 86_400_000);
    const localDate = date.toISOString().slice(0, 10);
    await phone.page.clock.install({ time: new Date(`${localDate}T22:00:00-07:00`) });
    const member = await phone.launchAsNewMember({ ageDays: 7, profile: { timeZone } });

    await completeWorkout(phone);

    await openLatestWorkout(phone);
    await expect(phone.getByText(new RegExp(`^${date.getUTCDate()} .* · 22:0\\d$`))).toBeVisible();
    await expect.poll(() => listServerWorkouts(member)).toMatchObject([{ localDate }]);
  });
});

test('acceptance 9: three sets logged offline, across a restart, sync once', async ({ phone }) => {
  const member = await phone.launchAsNewMember();
  await phone.setOffline(true);
  await startChestWorkout(phone);
  await phone.fillField('Set 1 weight', '65,5');
  for (const setNumber of [1, 2, 3]) {
    await logSet(phone, setNumber);
  }

  await phone.restartApp();
  await expect(phone.getByRole('button', 'Resume workout: Chest')).toContainText('3 of');
  await captureScreen(phone, 'training/minimised-offline');
  await phone.pressButton('Resume workout: Chest');
  await finishWorkout(phone);
  await captureScreen(phone, 'training/summary-first');
  await phone.pressButton('Done');
  await phone.setOffline(false);

  const expectedSet = { weightKg: 65.5, reps: 8, done: true };
  await expect
    .poll(() => listServerWorkouts(member))
    .toMatchObject([{ sets: [expectedSet, expectedSet, expectedSet] }]);
  await openLatestWorkout(phone);
  await expect(phone.getByLabel(/^Set \d: 65.5\skg × 8$/)).toHaveCount(3);
});

test('the first set is three taps from Today', async ({ phone }) => {
  await phone.launchAsNewMember({ profile: { equipment: [] } });

  await phone.pressButton(/^Physical, not done/);
  await phone.pressButton('Start without warm-up');
  await logSet(phone, 1);

  await expect(phone.getByRole('button', 'Skip rest')).toBeVisible();
});

test('a timed warm-up drill logs itself when its time is up', async ({ phone }) => {
  await phone.page.clock.install();
  await phone.launchAsNewMember();
  await generateWorkout(phone, 'Chest');
  await phone.pressButton('Start');

  await phone
    .getByRole('button', /^Time /)
    .first()
    .click();
  await expect(phone.getByRole('button', 'Stop timer')).toBeVisible();
  await captureScreen(phone, 'training/active-warm-up');
  await phone.page.clock.fastForward('02:00');

  await expect(phone.getByRole('checkbox', / done$/).first()).toBeChecked();
});

test('the next exercise follows the last set', async ({ phone }) => {
  await launchWithBenchHistory(phone);
  await startChestWorkout(phone);

  await logSet(phone, 1);
  await logSet(phone, 2);
  await captureScreen(phone, 'training/active');
  await logSet(phone, 3);
  await logSet(phone, 4);

  await expect(phone.getByText(/^Exercise 2 of/)).toBeVisible();
});

test('Summary shows a new record', async ({ phone }) => {
  await launchWithBenchHistory(phone);
  await startChestWorkout(phone);
  await logSet(phone, 1);

  await phone.pressButton('Finish');
  await captureScreen(phone, 'training/active-finish');
  await phone.pressButton('Finish workout');

  await expect(phone.getByText('New record: Bench press')).toBeVisible();
  await captureScreen(phone, 'training/summary');
});

test('a workout without a logged set is discarded instead of finished', async ({ phone }) => {
  await phone.launchAsNewMember();
  await startChestWorkout(phone);

  await phone.pressButton('Finish');
  await expect(phone.getByRole('dialog', 'Discard this workout?')).toBeVisible();
  await captureScreen(phone, 'training/active-discard');
  await phone.pressButton('Discard workout');

  await expect(phone.getByText('No workouts yet')).toBeVisible();
});

test('denied notifications link to the system settings', async ({ phone }) => {
  await phone.launchAsNewMember();
  await configureFake(phone, 'localNotifications', { isPermissionGranted: false });

  await startChestWorkout(phone);

  const link = phone.getByRole('button', 'Open system settings');
  await link.scrollIntoViewIfNeeded();
  await expect(link).toBeInViewport();
  await captureScreen(phone, 'training/active-notifications-denied', link);
});
