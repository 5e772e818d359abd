import { createJournalEntry } from '@testing/journalEntries';
import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';

import { setJournalLock } from '../journal/lock';
import { exportRecords } from './recordExport';

let phone;

beforeEach(async () => {
  phone = await TestDevice.createSignedIn(await createTestMember());
});

const runExport = () => phone.store.dispatch(exportRecords());

test('the shared file holds an entry that was saved just before', async () => {
  const { files, sharing } = phone.services;
  await phone.store.dispatch(createJournalEntry({ kind: 'journal', body: 'Frost on the path' }));

  await runExport();

  expect(files.readFile(sharing.sharedFiles[0].uri).toString()).toContain('Frost on the path');
});

test('nothing is downloaded while the journal stays locked', async () => {
  await phone.store.dispatch(setJournalLock(true));
  phone.services.biometrics.isOwnerPresent = false;

  expect(await runExport()).toBe('failed');
  expect(phone.services.files.paths.size).toBe(0);
});

test.each([
  ['signing out', () => phone.sessionManager.signOut()],
  ['the next start', () => phone.restartApp()],
])('%s deletes the file', async (_name, endSession) => {
  await runExport();
  expect(phone.services.files.paths.size).toBe(1);

  await endSession();

  expect(phone.services.files.paths.size).toBe(0);
});
