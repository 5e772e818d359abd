import { useRunLockAction } from '@/components/domain/journal/useJournalLock';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useStoredValue } from '@/hooks/useStoredValue';
import { JOURNAL_LOCK_KEY, setJournalLock } from '@/store/journal/lock';

import { SettingRow } from './SettingRow';

export function PrivacyGroup() {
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
      <SettingRow icon="ban-outline" title="Blocked members" route="BlockedMembers" />
      <SettingRow icon="eye-outline" title="Who sees what" route="DataUse" />
    </RowGroup>
  );
}
