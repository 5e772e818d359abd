import { randomUUID } from 'node:crypto';

import { downgradeMember, listSentTexts } from '@testing/coaching';
import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';
import { waitUntil } from '@testing/waitUntil';

import { readStoredValue } from '@/database/storedValues';

import { saveStoredValue } from '../storedValues';
import {
  CHAT_DRAFT_KEY,
  chatOutbox,
  clearChatHistory,
  enqueueChatDraft,
  enqueueChatMessage,
} from './outbox';

let member;
let phone;
let network;

const queueText = (text) => phone.store.dispatch(enqueueChatMessage({ id: randomUUID(), text }));
const getOutbox = () => chatOutbox.selectItems(phone.store.getState());
const waitUntilSent = () => waitUntil(() => getOutbox().length === 0);

/** Hands the next message request to `respond`, and lets everything else through. */
function interceptNextMessage(respond) {
  network.interceptor = (request, forwardRequest) => {
    if (request.method !== 'POST' || !request.url.endsWith('/concierge/messages')) {
      return forwardRequest();
    }
    network.interceptor = null;
    return respond(forwardRequest);
  };
}

beforeEach(async () => {
  member = await createTestMember({ tier: 'elite' });
  phone = await TestDevice.createSignedIn(member);
  network = phone.services.connectivity;
});

test('messages written offline survive a restart and are sent in order', async () => {
  network.setOffline(true);
  await queueText('first');
  await queueText('second');

  await phone.restartApp();
  network.setOffline(false);
  await waitUntilSent();

  expect(await listSentTexts(member)).toEqual(['first', 'second']);
});

test('a message whose response is lost is stored once', async () => {
  interceptNextMessage(async (forwardRequest) => {
    await forwardRequest();
    throw new TypeError('Network request failed');
  });

  await queueText('hello');
  await waitUntilSent();

  expect(await listSentTexts(member)).toEqual(['hello']);
});

test('a rejected message keeps its text and the reason', async () => {
  await downgradeMember(member);

  await queueText('hello');
  await waitUntil(() => getOutbox()[0].rejection);

  expect(getOutbox()).toMatchObject([{ text: 'hello', rejection: { code: 'tierRequired' } }]);
});

test('a rate-limited message does not block an emergency message', async () => {
  interceptNextMessage(async () =>
    Response.json({ status: 429, code: 'rateLimited' }, { status: 429 }),
  );

  await queueText('hello');
  await queueText('I have chest pain');
  await waitUntil(() => !chatOutbox.selectNextItem(phone.store.getState()));

  expect(await listSentTexts(member)).toEqual(['I have chest pain']);
});

test('clearing the history offline keeps the unsent message', async () => {
  network.setOffline(true);
  await queueText('hello');

  await expect(phone.store.dispatch(clearChatHistory())).rejects.toMatchObject({
    status: 'FETCH_ERROR',
  });

  expect(getOutbox()).toMatchObject([{ text: 'hello' }]);
});

test('a sent draft is gone when the app is terminated at once', async () => {
  const draft = { id: randomUUID(), text: 'hello' };
  network.setOffline(true);
  await phone.store.dispatch(saveStoredValue(CHAT_DRAFT_KEY, draft));

  await phone.store.dispatch(enqueueChatDraft(draft));
  phone.terminateApp();
  await phone.sessionManager.restoreSession();

  const storedDraft = await phone.store.dispatch((_dispatch, _getState, { database }) =>
    database.runQuery((sql) => readStoredValue(sql, CHAT_DRAFT_KEY)),
  );
  expect(storedDraft).toBeNull();
  expect(getOutbox()).toMatchObject([draft]);
});
