import { randomUUID } from 'node:crypto';

import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';
import { subDays } from 'date-fns';

import { listJournalDrafts } from '@/database/journal/journalDrafts';

import {
  commitJournalDraft,
  deleteJournalEntry,
  restoreJournalEntry,
  saveJournalDraft,
  toEditTarget,
} from './entries';

const target = { topic: { kind: 'journal' } };
const text = { title: 'Evening', body: 'Quiet 👩🏽‍🚀 مرحبا שלום' };

let member;
let phone;

beforeEach(async () => {
  member = await createTestMember({ ageDays: 30 });
  phone = await TestDevice.createSignedIn(member);
});

const runQuery = (task) =>
  phone.store.dispatch((_dispatch, _getState, { database }) => database.runQuery(task));

async function listServerEntries() {
  await phone.runSync();
  return (await member.sendRequest('GET', '/journal')).items;
}

async function createPastEntry() {
  const createdAt = subDays(new Date(), 10).toISOString();
  const entry = await member.sendRequest('POST', '/journal', {
    id: randomUUID(),
    kind: 'journal',
    createdAt,
    body: 'Original',
  });
  await phone.runSync();
  return entry;
}

test('emoji and right-to-left text come back from the server unchanged', async () => {
  await phone.store.dispatch(commitJournalDraft({ ...target, text }));

  expect(await listServerEntries()).toMatchObject([text]);
});

test('committing a draft deletes that draft only', async () => {
  const otherTarget = { topic: { kind: 'gratitude' } };
  await phone.store.dispatch(saveJournalDraft(target, text));
  await phone.store.dispatch(saveJournalDraft(otherTarget, text));

  await phone.store.dispatch(commitJournalDraft({ ...target, text }));

  expect(await runQuery(listJournalDrafts)).toEqual([{ ...otherTarget, text }]);
});

test('a draft stays when its entry cannot be stored', async () => {
  await phone.store.dispatch(saveJournalDraft(target, text));
  await runQuery((sql) => sql.execAsync('DROP TABLE journal_entries'));

  await expect(phone.store.dispatch(commitJournalDraft({ ...target, text }))).rejects.toThrow();

  expect(await runQuery(listJournalDrafts)).toEqual([{ ...target, text }]);
});

test('a draft of an entry that another device has edited is saved as a copy', async () => {
  const entry = await createPastEntry();
  await member.sendRequest('POST', '/journal', {
    ...entry,
    body: 'From the tablet',
    baseRevision: entry.revision,
  });
  await phone.runSync();

  await phone.store.dispatch(commitJournalDraft({ ...toEditTarget(entry), text }));

  const actual = await listServerEntries();
  expect(actual).toContainEqual(expect.objectContaining({ id: entry.id, body: 'From the tablet' }));
  expect(actual).toContainEqual(expect.objectContaining({ copyOfId: entry.id, ...text }));
});

test('an entry restored after its deletion has synced keeps its date', async () => {
  const { id, localDate, body } = await createPastEntry();
  const deleted = await phone.store.dispatch(deleteJournalEntry(id));
  expect(await listServerEntries()).toEqual([]);

  await phone.store.dispatch(restoreJournalEntry(deleted));

  expect(await listServerEntries()).toMatchObject([{ localDate, body }]);
});

test('an entry deleted and restored offline exists once', async () => {
  const { id, body } = await createPastEntry();
  phone.services.connectivity.setOffline(true);

  const deleted = await phone.store.dispatch(deleteJournalEntry(id));
  await phone.store.dispatch(restoreJournalEntry(deleted));
  phone.services.connectivity.setOffline(false);

  expect(await listServerEntries()).toMatchObject([{ body }]);
});

test('restoring an entry moves the draft of its edit to the new id', async () => {
  const entry = await createPastEntry();
  await phone.store.dispatch(saveJournalDraft(toEditTarget(entry), text));

  const deleted = await phone.store.dispatch(deleteJournalEntry(entry.id));
  await phone.store.dispatch(restoreJournalEntry(deleted));

  const [{ id }] = await listServerEntries();
  expect(await runQuery(listJournalDrafts)).toMatchObject([{ original: { id }, text }]);
});
