import { signInSeededMember } from '@testing/testMember';

import type { AudioPlayback, JournalEntryPage, Today } from '@/store/api/generated';

import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { captureScreen } from './support/screenshots';
import {
  completeSpiritPillar,
  openTitle,
  playTitle,
  raisePlaybackRate,
  waitForCompletion,
} from './support/spirit';

const getScrubber = (phone: Phone) => phone.getByRole('slider', 'Position');

async function getPositionSec(phone: Phone): Promise<number> {
  return Number(await getScrubber(phone).getAttribute('aria-valuenow'));
}

function waitUntilPlayedPast(phone: Phone, positionSec: number): Promise<void> {
  return expect.poll(() => getPositionSec(phone)).toBeGreaterThan(positionSec);
}

async function dragScrubberTo(phone: Phone, positionSec: number): Promise<void> {
  const scrubber = getScrubber(phone);
  const durationSec = Number(await scrubber.getAttribute('aria-valuemax'));
  const width = await scrubber.evaluate((element) => element.clientWidth);
  await scrubber.dragTo(scrubber, {
    sourcePosition: { x: 1, y: 20 },
    targetPosition: { x: (positionSec / durationSec) * width, y: 20 },
    steps: 5,
  });
}

test('acceptance 12: a locked session shows the upgrade sheet to a free member', async ({
  phone,
}) => {
  await phone.launchAsNewMember();
  await phone.openTab('Spirit');
  await captureScreen(phone, 'spirit/library-locked');

  await openTitle(phone, 'Meditation', 'Toward sleep');

  await expect(phone.getByRole('dialog', 'Open the whole library')).toBeVisible();
  await captureScreen(phone, 'spirit/upgrade');
});

test('a locked session plays after an upgrade', async ({ phone }) => {
  await phone.launchAsNewMember();
  await openTitle(phone, 'Meditation', 'Toward sleep');

  await phone.pressButton('Upgrade to Aligned');
  await phone.pressButton('Begin');

  await waitUntilPlayedPast(phone, 3);
  await captureScreen(phone, 'spirit/player');
});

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

test('playing a session to its end completes the pillar', async ({ phone }) => {
  const member = await phone.launchAsNewMember();

  await completeSpiritPillar(phone);

  await expect(phone.getByLabel('Spirit streak: 1 day')).toBeVisible();
  await expect
    .poll(() => member.sendRequest<Today>('GET', '/today'))
    .toMatchObject({ pillarDay: { spiritDone: true } });
});

test('a session scrubbed to its end finishes behind the mini player and does not count', async ({
  phone,
}) => {
  await phone.launchAsNewMember();
  await playTitle(phone, 'Meditation', 'Evening stillness');
  await waitUntilPlayedPast(phone, 0);
  await phone.pressButton('Pause');
  await dragScrubberTo(phone, 297);
  await phone.pressButton('Minimise');
  await captureScreen(phone, 'spirit/mini-player');

  await phone.pressButton('Play');
  await expect(phone.getByText('Finished')).toBeVisible();
  await phone.pressButton('Open player: Evening stillness');

  await expect(phone.getByRole('heading', 'A short pause')).toBeVisible();
  await captureScreen(phone, 'spirit/result-incomplete');
  await phone.pressButton('Done');
  await expect(phone.getByLabel('Spirit streak: 0 days')).toBeVisible();
});

test('a reflection’s answer is saved to the journal', async ({ phone }) => {
  const member = await phone.launchAsNewMember();
  await raisePlaybackRate(phone);
  await playTitle(phone, 'Reflection', 'Three lines');
  await waitForCompletion(phone);

  await phone.fillField('Your answer', 'Tired legs. Clear head. Glad.');
  await captureScreen(phone, 'spirit/reflection');
  await phone.pressButton('Save to journal');

  await expect
    .poll(() => member.sendRequest<JournalEntryPage>('GET', '/journal'))
    .toMatchObject({ items: [{ title: 'Three lines', body: 'Tired legs. Clear head. Glad.' }] });
});

test('the timer plays offline and appears in the history', async ({ phone }) => {
  await phone.launchAsNewMember();
  await phone.openTab('Spirit');
  await phone.setOffline(true);
  await phone.pressButton('Timer');
  await phone.getByRole('radio', '5 minutes').click();
  await captureScreen(phone, 'spirit/timer');
  await raisePlaybackRate(phone);

  await phone.pressButton('Begin');
  await captureScreen(phone, 'spirit/timer-running');
  await waitForCompletion(phone);
  await captureScreen(phone, 'spirit/result');
  await phone.pressButton('Done');
  await phone.pressButton(/^History/);

  await expect(phone.getByText('Quiet sitting')).toBeVisible();
  await expect(phone.getByText('Waiting to sync')).toBeVisible();
});

test('a download plays after a cold start in airplane mode', async ({ phone }) => {
  await phone.launchAsNewMember();
  await openTitle(phone, 'Meditation', 'Evening stillness');
  await captureScreen(phone, 'spirit/session');
  await phone.pressButton('Download');
  await expect(phone.getByText('Downloaded in both voices')).toBeVisible();

  await phone.setOffline(true);
  await phone.restartApp();
  await phone.openTab('Spirit');
  await phone.pressButton(/^Downloads/);
  await captureScreen(phone, 'spirit/downloads');
  await phone.pressButton(/^Evening stillness/);

  await waitUntilPlayedPast(phone, 1);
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

test('a refused audio URL is replaced without a message', async ({ phone }) => {
  await phone.launchAsNewMember();
  await phone.page.route('**/objects/**', (route) => route.fulfill({ status: 404 }), { times: 1 });

  await phone.pressButton(/^Spirit, not done/);

  await waitUntilPlayedPast(phone, 1);
});

test('the history totals a member’s past practice', async ({ phone }) => {
  await phone.launchAs(await signInSeededMember('aligned'));
  await phone.openTab('Spirit');
  for (const kind of ['Meditation', 'Breathwork', 'Reflection']) {
    await phone.getByRole('radio', kind).click();
    await phone.getByRole('heading', 'Your practice').scrollIntoViewIfNeeded();
    await captureScreen(phone, `spirit/library-${kind.toLowerCase()}`);
  }

  await phone.pressButton(/^History/);

  await expect(phone.getByLabel(/^All time: \d+ h/)).toBeVisible();
  await captureScreen(phone, 'spirit/history');
});

for (const [screenName, emptyTitle] of Object.entries({
  History: 'No sessions yet',
  Downloads: 'Nothing downloaded',
})) {
  test(`${screenName} leads a new member to the library`, async ({ phone }) => {
    await phone.launchAsNewMember();
    await phone.openTab('Spirit');
    await phone.pressButton(new RegExp(`^${screenName}`));
    await expect(phone.getByRole('heading', emptyTitle)).toBeVisible();
    await captureScreen(phone, `spirit/${screenName.toLowerCase()}-empty`);

    await phone.pressButton('Browse sessions');

    await expect(phone.getByRole('radio', 'Meditation')).toBeVisible();
  });
}

test('offline without a download, Today suggests the timer', async ({ phone }) => {
  await phone.launchAsNewMember();

  await phone.setOffline(true);

  await expect(phone.getByRole('button', /^Spirit, not done: Quiet sitting/)).toBeVisible();
});
