import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { LockedView } from '@/components/domain/journal/LockedViews';
import { useJournalAccess, useRunLockAction } from '@/components/domain/journal/useJournalLock';
import { PendingScreen } from '@/components/domain/layout/PendingScreen';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useStoredValueQuery } from '@/hooks/useStoredValue';
import { JOURNAL_LOCK_KEY, unlockJournal } from '@/store/journal/lock';

/** Replaces a screen while the journal is locked. Once shown, the screen keeps its state. */
export function JournalLockGuard({ children }: { children: ReactNode }) {
  const access = useJournalAccess();
  const lockQuery = useStoredValueQuery(JOURNAL_LOCK_KEY);
  const runLockAction = useRunLockAction();
  const isOpen = access === 'open';
  const [wasInitiallyLocked] = useState(access === 'locked');
  const [hasOpened, setHasOpened] = useState(isOpen);
  if (isOpen && !hasOpened) {
    setHasOpened(true);
  }

  useEffect(() => {
    if (wasInitiallyLocked) {
      runLockAction(unlockJournal());
    }
  }, [wasInitiallyLocked, runLockAction]);

  useEffect(() => {
    if (!isOpen) {
      Keyboard.dismiss();
    }
  }, [isOpen]);

  return (
    <>
      {hasOpened && <View style={{ flex: 1, display: isOpen ? 'flex' : 'none' }}>{children}</View>}
      {access === 'loading' && <PendingScreen query={lockQuery} />}
      {access === 'locked' && (
        <Screen header={<TopBar />}>
          <LockedView />
        </Screen>
      )}
    </>
  );
}
