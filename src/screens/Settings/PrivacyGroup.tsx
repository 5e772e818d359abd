import { useNavigation } from '@react-navigation/native';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useStoredValue } from '@/hooks/useStoredValue';
import { useRunLockAction } from '@/screens/Mental/useJournalLock';
import { JOURNAL_LOCK_KEY, setJournalLock } from '@/store/journal/lock';

export function PrivacyGroup() {
  const navigation = useNavigation();
  const isLockEnabled = useStoredValue(JOURNAL_LOCK_KEY);
  const runLockAction = useRunLockAction();
  return (
    <RowGroup label="Privacy">
      <SwitchRow
        icon="lock-closed-outline"
        title="Lock journal"
        subtitle="Face, fingerprint or passcode"
        isOn={isLockEnabled === true}
        onChange={(isOn) => runLockAction(setJournalLock(isOn))}
      />
      <ListRow
        leading={<IconTile icon="ban-outline" />}
        title="Blocked members"
        onPress={() => navigation.navigate('BlockedMembers')}
      />
    </RowGroup>
  );
}
