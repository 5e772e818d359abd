import { expect, test } from './support/fixtures';
import { captureScreen } from './support/screenshots';
import { finishWorkout, logSet, startChestWorkout } from './support/training';

// Playwright's own override of the zone could not be changed during a test.
test.use({ timezoneId: '' });

test('dates stay correct when the zone moves east while the app is open', async ({ phone }) => {
  const devTools = await phone.page.context().newCDPSession(phone.page);
  await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'UTC' });
  await phone.page.clock.setFixedTime(new Date('2026-03-04T09:00:00Z'));
  await phone.launchAsNewMember();

  await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Tokyo' });
  await phone.pressButton(/^Mental, not done/);

  await phone.getByRole('textbox', 'Entry').waitFor();
  await expect(phone.getByText(/^Wednesday,? 4 March$/)).toBeVisible();
});

test('a workout shared offline waits in the feed', async ({ phone }) => {
  await phone.launchAsNewMember({ profile: { hasAcceptedGuidelines: true } });
  await phone.setOffline(true);
  await startChestWorkout(phone);
  await phone.fillField('Set 1 weight', '40');
  await logSet(phone, 1);
  await finishWorkout(phone);

  await phone.pressButton(/^Share with the community/);
  await phone.pressButton('Post');
  await phone.getByText(/posts when you reconnect/).waitFor();
  await phone.pressButton('Done');
  await phone.openTab('Community');

  await expect(phone.getByRole('group', 'Your unsent post')).toContainText('Workout done.');
  await captureScreen(phone, 'community/feed-unsent-workout');
});
