import { useCallback } from 'react';

import { useSave } from '@/components/domain/useSave';
import { useShowToast } from '@/components/ui/ToastHost';
import { useAppSelector } from '@/hooks/useStore';
import { useStoredValue } from '@/hooks/useStoredValue';
import {
  JOURNAL_LOCK_KEY,
  selectIsJournalUnlocked,
  type AuthenticationResult,
} from '@/store/journal/lock';
import { selectIsInForeground } from '@/store/member/deviceSlice';
import type { AppThunk } from '@/store/store';

/** Journal text may be rendered only while this is `open`. The app switcher counts as `locked`. */
export function useJournalAccess(): 'loading' | 'locked' | 'open' {
  const isLockEnabled = useStoredValue(JOURNAL_LOCK_KEY);
  const isUnlocked = useAppSelector(selectIsJournalUnlocked);
  const isInForeground = useAppSelector(selectIsInForeground);
  if (isLockEnabled === undefined) {
    return 'loading';
  }
  return !isLockEnabled || (isUnlocked && isInForeground) ? 'open' : 'locked';
}

/** Returns a function that runs a lock thunk, with a toast when the phone cannot authenticate. */
export function useRunLockAction() {
  const { runSave } = useSave();
  const showToast = useShowToast();
  return useCallback(
    (action: AppThunk<Promise<AuthenticationResult>>) =>
      runSave(action, (result) => {
        if (result === 'unavailable') {
          showToast({ message: 'Set a passcode in your phone’s settings first.' });
        }
      }),
    [runSave, showToast],
  );
}
