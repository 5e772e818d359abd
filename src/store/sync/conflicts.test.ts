import { createProblemResponse } from '@testing/responses';
import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';

import { saveCheckIn } from '../days/checkIns';
import { deleteJournalEntry } from '../journal/entries';
import {
  createSyncedEntry,
  editEntry,
  interceptRequests,
  listLocalBodies,
  syncWithoutFaults,
} from './testing/journalSync';

let member;
let phone;
let entry;
let tablet;

beforeEach(async () => {
  member = await createTestMember();
  phone = await TestDevice.createSignedIn(member);
  entry = await createSyncedEntry(phone, 'original');
  tablet = await TestDevice.createSignedIn(member);
});

async function editOnBothDevices() {
  interceptRequests(phone, 'phone', () => createProblemResponse(503, 'unavailable'));
  await editEntry(phone, entry, 'phone');
  await editEntry(tablet, entry, 'tablet');
  await tablet.runSync();
}

test('a pull does not overwrite a pending edit', async () => {
  await editOnBothDevices();

  await phone.runSync();

  expect(await listLocalBodies(phone)).toEqual(['phone']);
});

test('conflicting edits both survive', async () => {
  await editOnBothDevices();
  await phone.runSync();

  await syncWithoutFaults(phone);

  expect(await listLocalBodies(phone)).toEqual(['phone', 'tablet']);
});

test('an edit that arrives while the editor is open survives', async () => {
  await editEntry(tablet, entry, 'tablet');
  await tablet.runSync();
  await phone.runSync();

  await editEntry(phone, entry, 'phone');
  await phone.runSync();

  expect(await listLocalBodies(phone)).toEqual(['phone', 'tablet']);
});

test('an edit that replaces a queued edit does not conflict with the one sent before', async () => {
  const { connectivity } = phone.services;
  interceptRequests(phone, 'first', () => createProblemResponse(503, 'unavailable'));
  const first = { ...entry, body: 'first' };
  await editEntry(phone, entry, 'first');
  await phone.runSync();
  await editEntry(phone, first, 'second');
  await phone.runSync();
  interceptRequests(phone, 'first', (forwardRequest) =>
    forwardRequest().finally(() => connectivity.setOffline(true)),
  );
  await phone.runSync();

  await editEntry(phone, { ...entry, body: 'second' }, 'third');
  await syncWithoutFaults(phone);

  expect(await listLocalBodies(phone)).toEqual(['third']);
});

test('a deletion on another device syncs to the phone', async () => {
  await tablet.store.dispatch(deleteJournalEntry(entry.id));
  await tablet.runSync();

  await phone.runSync();

  expect(await listLocalBodies(phone)).toEqual([]);
});

test('two check-ins on one date become one', async () => {
  const answers = { kind: 'daily', energy: 3, soreness: 1 };
  phone.services.connectivity.setOffline(true);
  await phone.store.dispatch(saveCheckIn({ ...answers, mood: 5 }));
  await tablet.store.dispatch(saveCheckIn({ ...answers, mood: 2 }));
  await tablet.runSync();

  await syncWithoutFaults(phone);

  expect(await phone.listRecords('checkIns')).toMatchObject([{ mood: 5 }]);
});
