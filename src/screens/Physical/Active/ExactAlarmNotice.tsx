import { useSave } from '@/components/domain/status/useSave';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { StoredValueKey } from '@/database/storedValues';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { useStoredValue } from '@/hooks/useStoredValue';
import { selectNotificationPermission } from '@/store/notifications/permission';
import { saveStoredValue } from '@/store/storedValues';

const DISMISSAL_KEY: StoredValueKey<true> = { scope: 'preference', name: 'exactAlarmNotice' };

/** expo-notifications does not report whether exact alarms are allowed, so this shows until dismissed. */
export function ExactAlarmNotice() {
  const { openAlarmSettings } = useServices().localNotifications;
  const permission = useAppSelector(selectNotificationPermission);
  const dismissal = useStoredValue(DISMISSAL_KEY);
  const { runSave } = useSave();
  if (!openAlarmSettings || permission !== 'granted' || dismissal !== null) {
    return null;
  }
  const dismissNotice = (onSaved?: () => void) =>
    runSave(saveStoredValue(DISMISSAL_KEY, true), onSaved);
  return (
    <Notice
      icon="timer-outline"
      message="Your phone may sound the end of a rest late until you allow Tercet under Alarms and reminders."
      actions={
        <>
          <Button
            variant="text"
            label="Open that setting"
            onPress={() => dismissNotice(openAlarmSettings)}
          />
          <Button variant="text" label="Dismiss" onPress={() => dismissNotice()} />
        </>
      }
    />
  );
}
