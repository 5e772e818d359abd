import { useCallback } from 'react';

import { useSave } from '@/components/domain/status/useSave';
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

/** Returns a function that shows a toast when the phone could not authenticate. */
export function useReportLockResult() {
  const showToast = useShowToast();
  return useCallback(
    (result: AuthenticationResult) => {
      if (result === 'unavailable') {
        showToast({ message: 'Set a passcode in your phone’s settings first.' });
      }
    },
    [showToast],
  );
}

/** Returns a function that runs a lock thunk and reports its result. */
export function useRunLockAction() {
  const { runSave } = useSave();
  const reportLockResult = useReportLockResult();
  return useCallback(
    (action: AppThunk<Promise<AuthenticationResult>>) => runSave(action, reportLockResult),
    [runSave, reportLockResult],
  );
}
