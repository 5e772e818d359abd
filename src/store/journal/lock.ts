import { createSlice, type WithSlice } from '@reduxjs/toolkit';

import type { StoredValueKey } from '@/database/storedValues';

import { rootReducer, type RootState } from '../rootReducer';
import type { AppThunk } from '../store';
import { saveStoredValue } from '../storedValues';

export const JOURNAL_LOCK_KEY: StoredValueKey<boolean> = {
  scope: 'preference',
  name: 'isJournalLockEnabled',
};

/** `unavailable` means that the phone has no face, fingerprint or passcode to check. */
export type AuthenticationResult = 'confirmed' | 'failed' | 'unavailable';

const lockSlice = createSlice({
  name: 'journalLock',
  initialState: { isUnlocked: false },
  reducers: {
    journalUnlocked: () => ({ isUnlocked: true }),
    journalLocked: () => ({ isUnlocked: false }),
  },
}).injectInto(rootReducer);

export const selectIsJournalUnlocked = (state: RootState & Partial<WithSlice<typeof lockSlice>>) =>
  lockSlice.selectSlice(state).isUnlocked;

const authenticateOwner =
  (promptMessage: string): AppThunk<Promise<AuthenticationResult>> =>
  async (_dispatch, _getState, { services: { biometrics } }) => {
    if (!(await biometrics.isAvailable())) {
      return 'unavailable';
    }
    return (await biometrics.authenticateOwner(promptMessage)) ? 'confirmed' : 'failed';
  };

/** Removing the phone's passcode requires that passcode, so `unavailable` counts as `confirmed`. */
const authenticateIfAvailable =
  (promptMessage: string): AppThunk<Promise<AuthenticationResult>> =>
  async (dispatch) => {
    const result = await dispatch(authenticateOwner(promptMessage));
    return result === 'unavailable' ? 'confirmed' : result;
  };

/** Unlocks the journal until the app next goes to the background. */
export const unlockJournal = (): AppThunk<Promise<AuthenticationResult>> => async (dispatch) => {
  const result = await dispatch(authenticateIfAvailable('Unlock your journal'));
  if (result === 'confirmed') {
    dispatch(unlockUntilBackground());
  }
  return result;
};

/** Captures stay blanked until the app returns, because Android takes its snapshot on leaving. */
const unlockUntilBackground =
  (): AppThunk<void> =>
  (dispatch, getState, { services, sessionSignal }) => {
    const allowCapture = services.screenCapture.preventCapture('journalLock');
    dispatch(lockSlice.actions.journalUnlocked());
    // The system's own prompt makes the app `inactive`, so that state must not lock it again.
    const unsubscribe = services.operatingSystem.subscribeToAppState((appState) => {
      if (appState === 'background') {
        dispatch(lockSlice.actions.journalLocked());
      } else if (appState === 'active' && !selectIsJournalUnlocked(getState())) {
        stopWatching();
      }
    });
    function stopWatching() {
      unsubscribe();
      allowCapture();
      sessionSignal.removeEventListener('abort', stopWatching);
    }
    sessionSignal.addEventListener('abort', stopWatching);
  };

/** Turns the lock on or off, after authentication in both cases. */
export const setJournalLock =
  (isEnabled: boolean): AppThunk<Promise<AuthenticationResult>> =>
  async (dispatch) => {
    const result = await dispatch(
      isEnabled
        ? authenticateOwner('Lock your journal')
        : authenticateIfAvailable('Turn off the journal lock'),
    );
    if (result === 'confirmed') {
      await dispatch(saveStoredValue(JOURNAL_LOCK_KEY, isEnabled));
      dispatch(lockSlice.actions.journalLocked());
    }
    return result;
  };
