import { createProblemResponse } from '@testing/responses';
import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';

import { discardRejectedRecord } from './localWrite';
import {
  createSyncedEntry,
  editEntry,
  interceptRequests,
  listLocalBodies,
  listServerBodies,
  syncWithoutFaults,
} from './testing/journalSync';

let member;
let phone;
let entry;

beforeEach(async () => {
  member = await createTestMember();
  phone = await TestDevice.createSignedIn(member);
  entry = await createSyncedEntry(phone, 'accepted');
  interceptRequests(phone, 'rejected', () => createProblemResponse(400, 'invalidRequest'));
  await editEntry(phone, entry, 'rejected');
  await phone.runSync();
});

test('a rejected edit keeps its content and carries the reason', async () => {
  expect(await listLocalBodies(phone)).toEqual(['rejected']);
  expect(phone.store.getState().sync.unsyncedRecords).toMatchObject([
    { recordId: entry.id, rejection: { code: 'invalidRequest' } },
  ]);
});

test('a rejected edit is not sent again', async () => {
  await syncWithoutFaults(phone);

  expect(await listServerBodies(member)).toEqual(['accepted']);
});

test('a rejected edit syncs once it is corrected', async () => {
  await editEntry(phone, { ...entry, body: 'rejected' }, 'corrected');
  await phone.runSync();

  expect(await listServerBodies(member)).toEqual(['corrected']);
});

test('a rejected edit is replaced by the server’s version when it is discarded', async () => {
  await phone.store.dispatch(
    discardRejectedRecord({ collection: 'journalEntries', recordId: entry.id }),
  );

  expect(await listLocalBodies(phone)).toEqual(['accepted']);
});
