import type { AudioPlayback } from '@/store/api/generated';

import { expect, test } from './support/fixtures';
import { captureScreen } from './support/screenshots';
import { dragScrubberTo, playTitle, waitUntilPlayedPast } from './support/spirit';

test('the other voice continues from the same position', async ({ phone }) => {
  await phone.launchAsNewMember({ profile: { voice: 'guide' } });
  await playTitle(phone, 'Meditation', 'Evening stillness');
  await waitUntilPlayedPast(phone, 0);
  await dragScrubberTo(phone, 120);
  await phone.pressButton('Forward 15 seconds');

  const coachResponse = phone.page.waitForResponse(/coach\.m4a/);
  await phone.getByRole('radio', 'Coach').click();

  expect((await coachResponse).status()).toBe(206);
  await waitUntilPlayedPast(phone, 138);
  await captureScreen(phone, 'spirit/player-evening');
});

test('the pacer follows the scrubbed position', async ({ phone }) => {
  await phone.page.emulateMedia({ reducedMotion: 'no-preference' });
  const member = await phone.launchAsNewMember();
  const { timeline } = await member.sendRequest<AudioPlayback>(
    'GET',
    '/audio-sessions/steady-breath/playback',
  );
  const exhale = timeline.breathPhases.find(
    (phase) => phase.cycleNumber === 2 && phase.action === 'exhale',
  );
  await playTitle(phone, 'Breathwork', 'Steady breath');
  await waitUntilPlayedPast(phone, 0);
  await phone.pressButton('Pause');

  await dragScrubberTo(phone, Number(exhale?.startSec) + 2);

  await expect(phone.getByText('Breathe out')).toBeVisible();
  await expect(phone.getByText(/^2 of \d+$/)).toBeVisible();
  await captureScreen(phone, 'spirit/breathwork');
});

test('a session that cannot load says why and plays on Retry', async ({ phone }) => {
  await phone.launchAsNewMember();
  await phone.setOffline(true);
  await playTitle(phone, 'Reflection', 'Three lines');
  await expect(phone.getByText(/^You’re offline, or/)).toBeVisible();
  await captureScreen(phone, 'spirit/player-offline');

  await phone.setOffline(false);
  await phone.pressButton('Retry');

  await waitUntilPlayedPast(phone, 1);
});

test('a rejected audio URL is replaced without a message', async ({ phone }) => {
  await phone.launchAsNewMember();
  await phone.page.route('**/objects/**', (route) => route.fulfill({ status: 404 }), { times: 1 });

  await phone.pressButton(/^Spirit, not done/);

  await waitUntilPlayedPast(phone, 1);
});
