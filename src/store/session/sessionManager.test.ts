import { createJournalEntry } from '@testing/journalEntries';
import { createProblemResponse } from '@testing/responses';
import { TestDevice } from '@testing/TestDevice';
import { createSession, createTestMember } from '@testing/testMember';

import { sendRequest } from '../api/sendRequest';

let member;
let phone;

beforeEach(async () => {
  member = await createTestMember();
  phone = await TestDevice.createSignedIn(member);
});

const createEntry = (body) => phone.store.dispatch(createJournalEntry({ kind: 'journal', body }));

async function restartWithExpiredAccessToken(respondToRefresh) {
  phone.services.connectivity.interceptor = (request, forwardRequest) =>
    request.url.endsWith('/auth/refresh') ? respondToRefresh(forwardRequest) : forwardRequest();
  await phone.services.credentialStore.saveCredentials({
    userId: member.user.id,
    accessToken: 'expired',
    refreshToken: member.refreshToken,
  });
  await phone.restartApp();
}

async function signOutWithPendingEntry() {
  phone.services.connectivity.setOffline(true);
  await createEntry('pending');
  await phone.sessionManager.signOut();
  phone.services.connectivity.setOffline(false);
}

const signInAgain = async () => phone.signIn(await createSession(member));

async function expireSessionWithSyncedEntry() {
  await createEntry('synced');
  await phone.runSync();
  await member.sendRequest('POST', '/auth/sign-out', { refreshToken: member.refreshToken });
  await phone.runSync();
}

test('concurrent requests share one refresh', async () => {
  const respondToRefresh = jest.fn((forwardRequest) => forwardRequest());
  await restartWithExpiredAccessToken(respondToRefresh);

  await Promise.all(
    ['/me', '/today', '/journal'].map((url) => phone.store.dispatch(sendRequest({ url }))),
  );

  expect(respondToRefresh).toHaveBeenCalledTimes(1);
});

test.each([
  ['a network error', () => Promise.reject(new TypeError('Network request failed'))],
  ['a 503', () => createProblemResponse(503, 'unavailable')],
])('%s during a refresh signs nobody out', async (_name, respondToRefresh) => {
  await restartWithExpiredAccessToken(respondToRefresh);

  await phone.runSync();

  expect(phone.sessionManager.getState().status).toBe('signedIn');
});

test('a rejected refresh signs the member out', async () => {
  await expireSessionWithSyncedEntry();

  expect(phone.sessionManager.getState()).toMatchObject({ status: 'signedOut', reason: 'expired' });
});

test('a rejected refresh keeps the synced records for their member', async () => {
  await expireSessionWithSyncedEntry();
  phone.services.connectivity.setOffline(true);

  await signInAgain();

  expect(await phone.listRecords('journalEntries')).toMatchObject([{ body: 'synced' }]);
});

test('the next member sees no record of an expired session', async () => {
  await expireSessionWithSyncedEntry();

  await phone.signIn(await createTestMember());

  expect(await phone.listRecords('journalEntries')).toEqual([]);
  expect(JSON.stringify(phone.store.getState())).not.toContain(member.user.id);
});

test('the app starts offline with the stored profile and catalog', async () => {
  phone.services.connectivity.setOffline(true);

  await phone.restartApp();

  expect(phone.store.getState().member).toMatchObject({
    user: { id: member.user.id },
    catalog: expect.anything(),
  });
});

test('signing out removes synced records from the phone', async () => {
  await createEntry('synced');
  await phone.runSync();
  phone.services.connectivity.setOffline(true);

  await phone.sessionManager.signOut();
  await signInAgain();

  expect(await phone.listRecords('journalEntries')).toEqual([]);
});

test('a pending entry syncs when its member returns', async () => {
  await signOutWithPendingEntry();

  await signInAgain();

  const { body } = await phone.store.dispatch(sendRequest({ url: '/journal' }));
  expect(body.items).toMatchObject([{ body: 'pending' }]);
});

test('a pending entry is neither shown to nor sent as another member', async () => {
  const otherMember = await createTestMember();
  await signOutWithPendingEntry();

  await phone.signIn(otherMember);

  expect(await phone.listRecords('journalEntries')).toEqual([]);
  expect(await otherMember.sendRequest('GET', '/journal')).toEqual({ items: [] });
});
