import { downgradeMember, listSentTexts, sendConciergeMessage } from '@testing/coaching';
import { signInSeededMember } from '@testing/testMember';

import { openConcierge, sendMessage } from './support/coaching';
import { expect, test } from './support/fixtures';
import { rejectRequests } from './support/rejectRequests';
import { captureScreen } from './support/screenshots';

const PAGED_MESSAGE_COUNT = 30;

test('a suggested question gets a reply that is labeled as built in', async ({ phone }) => {
  await phone.launchAsNewMember({ tier: 'elite' });
  await openConcierge(phone);
  await expect(phone.getByText('Try asking')).toBeVisible();
  await captureScreen(phone, 'concierge/empty');

  await phone.pressButton('What is left for today?');

  await expect(phone.getByText('Built-in reply')).toBeVisible();
});

test('the button under a reply opens its screen', async ({ phone }) => {
  await phone.launchAs(await signInSeededMember('elite'));
  await openConcierge(phone);
  await expect(phone.getByText('Built-in reply').first()).toBeVisible();
  await captureScreen(phone, 'concierge/thread');

  await phone.pressButton(/insights/i);

  await expect(phone.getByRole('heading', 'Insights')).toBeVisible();
});

test('a message written offline survives a restart and is sent once', async ({ phone }) => {
  const member = await phone.launchAsNewMember({ tier: 'elite' });
  await openConcierge(phone);
  await phone.setOffline(true);
  await sendMessage(phone, 'My half marathon is on 3 May');
  await expect(phone.getByText(/^Sends when you reconnect/)).toBeVisible();

  await phone.restartApp();
  await openConcierge(phone);
  await expect(phone.getByText(/^Sends when you reconnect/)).toBeVisible();
  await expect(phone.getByRole('textbox', 'Message')).toHaveValue('');
  await captureScreen(phone, 'concierge/offline');
  await phone.setOffline(false);

  await expect(phone.getByText('Built-in reply')).toBeVisible();
  expect(await listSentTexts(member)).toEqual(['My half marathon is on 3 May']);
});

test('a rejected message keeps its text and is sent on Retry', async ({ phone }) => {
  const member = await phone.launchAsNewMember({ tier: 'elite' });
  await openConcierge(phone);
  await rejectRequests(phone, '/concierge/messages');
  await sendMessage(phone, 'My half marathon is on 3 May');
  await phone.getByText(/^Not sent\. /).waitFor();
  await captureScreen(phone, 'concierge/refused');
  await phone.page.unroute('**/concierge/messages');

  await phone.pressButton('Retry');

  await expect.poll(() => listSentTexts(member)).toEqual(['My half marathon is on 3 May']);
});

test('an unsent draft is there after leaving the chat', async ({ phone }) => {
  await phone.launchAsNewMember({ tier: 'elite' });
  await openConcierge(phone);
  await phone.fillField('Message', 'About my knee');

  await phone.pressButton('Back');
  await phone.pressButton(/^Concierge /);

  await expect(phone.getByRole('textbox', 'Message')).toHaveValue('About my knee');
});

test('scrolling back loads the history to its first message', async ({ phone }) => {
  const member = await phone.launchAsNewMember({ tier: 'elite' });
  for (let number = 1; number <= PAGED_MESSAGE_COUNT; number += 1) {
    await sendConciergeMessage(member, `Note ${number}`);
  }
  await openConcierge(phone);
  await phone.getByText(`Note ${PAGED_MESSAGE_COUNT}`).hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, -3_000);
    await expect(phone.getByText('Note 1')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50] });
});

test('after a downgrade the history can be read and cleared', async ({ phone }) => {
  const member = await phone.launchAsNewMember({ tier: 'elite' });
  await sendConciergeMessage(member, 'My half marathon is on 3 May');
  await openConcierge(phone);
  await downgradeMember(member);
  await expect(phone.getByRole('textbox', 'Message')).toBeHidden();
  await expect(phone.getByText('My half marathon is on 3 May')).toBeVisible();
  await captureScreen(phone, 'concierge/locked');

  await phone.pressButton('About this chat');
  await captureScreen(phone, 'concierge/about');
  await phone.pressButton('Clear history');
  await phone.pressButton('Delete all messages');

  await expect(phone.getByText('Ask at any hour')).toBeVisible();
  expect(await listSentTexts(member)).toEqual([]);
});
