import { createProblemResponse } from '@testing/responses';
import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';

import { deleteJournalEntry } from '../journal/entries';
import {
  createEntry,
  createSyncedEntry,
  editEntry,
  interceptRequests,
  listServerBodies,
  syncWithoutFaults,
} from './testing/journalSync';

let member;
let phone;

beforeEach(async () => {
  member = await createTestMember();
  phone = await TestDevice.createSignedIn(member);
});

async function dropResponse(forwardRequest) {
  await forwardRequest();
  throw new TypeError('Network request failed');
}

test('the queue keeps an offline write across a restart', async () => {
  phone.services.connectivity.setOffline(true);
  await createEntry(phone, 'offline');

  await phone.restartApp();
  await syncWithoutFaults(phone);

  expect(await listServerBodies(member)).toEqual(['offline']);
});

test('the queue makes no copy when an entry is edited after its response was lost', async () => {
  interceptRequests(phone, 'first', dropResponse);
  const entry = await createSyncedEntry(phone, 'first');

  await editEntry(phone, entry, 'second');
  await syncWithoutFaults(phone);

  expect(await listServerBodies(member)).toEqual(['second']);
});

test.each([
  [500, 'internal'],
  [429, 'rateLimited'],
])('the queue retries after any number of %d responses', async (status, code) => {
  interceptRequests(phone, 'retried', () => createProblemResponse(status, code));
  await createEntry(phone, 'retried');
  for (let attempt = 0; attempt < 8; attempt++) {
    await phone.runSync();
  }

  await syncWithoutFaults(phone);

  expect(await listServerBodies(member)).toEqual(['retried']);
});

test.each([200, 403])('the queue retries when a captive portal answers %d', async (status) => {
  interceptRequests(phone, 'retried', async () => new Response('{}', { status }));
  await createSyncedEntry(phone, 'retried');

  await syncWithoutFaults(phone);

  expect(await listServerBodies(member)).toEqual(['retried']);
});

test('the queue retries a deletion when a captive portal answers an empty 200', async () => {
  const entry = await createSyncedEntry(phone, 'first');
  phone.services.connectivity.interceptor = async (request, forwardRequest) =>
    request.method === 'DELETE' ? new Response() : forwardRequest();
  await phone.store.dispatch(deleteJournalEntry(entry.id));
  await phone.runSync();

  await syncWithoutFaults(phone);

  expect(await listServerBodies(member)).toEqual([]);
});

test('the queue sends other records while one keeps failing', async () => {
  interceptRequests(phone, 'failing', () => createProblemResponse(500, 'internal'));
  await createEntry(phone, 'failing');

  await createSyncedEntry(phone, 'independent');

  expect(await listServerBodies(member)).toEqual(['independent']);
});

test('the queue empties when a record is deleted before its first sync', async () => {
  phone.services.connectivity.setOffline(true);
  const entry = await createEntry(phone, 'deleted');
  await phone.store.dispatch(deleteJournalEntry(entry.id));

  await syncWithoutFaults(phone);

  expect(phone.store.getState().sync.unsyncedRecords).toEqual([]);
});
