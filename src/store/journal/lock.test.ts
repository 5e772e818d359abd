import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';

import { readStoredValue } from '@/database/storedValues';

import { JOURNAL_LOCK_KEY, selectIsJournalUnlocked, setJournalLock, unlockJournal } from './lock';

let phone;

beforeEach(async () => {
  phone = await TestDevice.createSignedIn(await createTestMember());
});

const readLockSetting = () =>
  phone.store.dispatch((_dispatch, _getState, { database }) =>
    database.runQuery((sql) => readStoredValue(sql, JOURNAL_LOCK_KEY)),
  );

test('a phone without a passcode cannot turn the lock on', async () => {
  phone.services.biometrics.isEnrolled = false;

  expect(await phone.store.dispatch(setJournalLock(true))).toBe('unavailable');
  expect(await readLockSetting()).toBeNull();
});

test('turning the lock off needs authentication', async () => {
  await phone.store.dispatch(setJournalLock(true));
  phone.services.biometrics.isOwnerPresent = false;

  await phone.store.dispatch(setJournalLock(false));

  expect(await readLockSetting()).toBe(true);
});

test('failed authentication does not unlock the journal', async () => {
  phone.services.biometrics.isOwnerPresent = false;

  await phone.store.dispatch(unlockJournal());

  expect(selectIsJournalUnlocked(phone.store.getState())).toBe(false);
});

test.each([
  ['background', false],
  ['inactive', true],
])('after a return from the %s state, isUnlocked is %s', async (appState, expected) => {
  await phone.store.dispatch(unlockJournal());

  phone.services.operatingSystem.setAppState(appState);
  phone.services.operatingSystem.setAppState('active');

  expect(selectIsJournalUnlocked(phone.store.getState())).toBe(expected);
});

describe('after the passcode is removed from the phone', () => {
  beforeEach(async () => {
    await phone.store.dispatch(setJournalLock(true));
    phone.services.biometrics.isEnrolled = false;
  });

  test('the journal unlocks', async () => {
    await phone.store.dispatch(unlockJournal());

    expect(selectIsJournalUnlocked(phone.store.getState())).toBe(true);
  });

  test('the lock can be turned off', async () => {
    await phone.store.dispatch(setJournalLock(false));

    expect(await readLockSetting()).toBe(false);
  });
});
