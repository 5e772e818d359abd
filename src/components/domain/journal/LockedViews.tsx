import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { IconTile } from '@/components/ui/IconTile';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { unlockJournal } from '@/store/journal/lock';

import { useRunLockAction } from './useJournalLock';

/** Replaces a whole screen. */
export function LockedView() {
  return (
    <Column isFlexible style={{ justifyContent: 'center' }}>
      <EmptyView
        title="Your journal is locked"
        message="Open it with your face, fingerprint or passcode."
        action={<UnlockButton variant="filled" />}
      />
    </Column>
  );
}

/** Replaces a list of entries. */
export function LockedRow() {
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="lock-closed" />}
        title="Locked"
        subtitle="Entries are hidden"
        trailing={<UnlockButton variant="outlined" />}
      />
    </RowGroup>
  );
}

function UnlockButton({ variant }: { variant: 'filled' | 'outlined' }) {
  const runLockAction = useRunLockAction();
  return (
    <Button
      label="Unlock"
      variant={variant}
      color="accent"
      isCompact
      onPress={() => runLockAction(unlockJournal())}
    />
  );
}
