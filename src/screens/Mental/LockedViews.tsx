import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { unlockJournal } from '@/store/journal/lock';

import { useRunLockAction } from './useJournalLock';

export function LockedView() {
  const runLockAction = useRunLockAction();
  return (
    <Column gap={12} style={styles.view}>
      <IconTile icon="lock-closed" />
      <Column gap={4}>
        <Text variant="cardTitle" role="heading" isCentered>
          Your journal is locked
        </Text>
        <Text color="foregroundMuted" isCentered>
          Open it with your face, fingerprint or passcode.
        </Text>
      </Column>
      <Button
        label="Unlock"
        icon="finger-print"
        variant="outlined"
        color="accent"
        isCompact
        onPress={() => runLockAction(unlockJournal())}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  view: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 8 },
});
