import { signInSeededMember } from '@testing/testMember';

import type { JournalEntryPage, Today } from '@/store/api/generated';

import { expect, test } from './support/fixtures';
import { captureScreen } from './support/screenshots';
import {
  completeSpiritPillar,
  dragScrubberTo,
  playTitle,
  raisePlaybackRate,
  waitForCompletion,
  waitUntilPlayedPast,
} from './support/spirit';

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
  await phone.getByLabel('Streak: 1 day').waitFor();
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
  await phone.getByLabel('All time: 5 min').waitFor();
  await captureScreen(phone, 'spirit/result');
  await phone.pressButton('Done');
  await phone.pressButton(/^History/);

  await expect(phone.getByText('Quiet sitting')).toBeVisible();
  await expect(phone.getByText('Waiting to sync')).toBeVisible();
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

  await expect(phone.getByLabel(/^All time: \d+\sh/)).toBeVisible();
  await captureScreen(phone, 'spirit/history');
});
