import { shallowEqual } from 'react-redux';

import { PermissionNotice } from '@/components/domain/status/PermissionNotice';
import { useSave } from '@/components/domain/status/useSave';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { PILLARS } from '@/rules/pillarDay';
import { selectUser } from '@/store/member/selectors';
import { selectNotificationPermission } from '@/store/notifications/permission';
import { setKindEnabled } from '@/store/notifications/preferences';
import { ThemeScope } from '@/theme/ThemeScope';

import { selectReceivedKinds } from './notificationKinds';
import { ReminderRow } from './ReminderRow';

export function NotificationSettingsScreen() {
  const { openAlarmSettings } = useServices().localNotifications;
  const { runSave } = useSave();
  const permission = useAppSelector(selectNotificationPermission);
  const { mutedNotificationKinds = [] } = useAppSelector(selectUser);
  const kinds = useAppSelector(selectReceivedKinds, shallowEqual);
  const isPermitted = permission === 'granted';
  return (
    <Screen header={<TopBar />}>
      <ScreenTitle title="Notifications" />
      {permission === 'denied' && (
        <PermissionNotice message="Notifications are off for Tercet in your phone’s settings, so nothing is sent." />
      )}
      <RowGroup label="Daily reminders">
        {PILLARS.map((pillar) => (
          <ThemeScope key={pillar} accent={pillar}>
            <ReminderRow pillar={pillar} isPermitted={isPermitted} />
          </ThemeScope>
        ))}
      </RowGroup>
      <Text variant="caption">A reminder stays quiet once its pillar is done.</Text>
      {openAlarmSettings && (
        <RowGroup label="Rest timer">
          <ListRow
            leading={<IconTile icon="timer-outline" />}
            title="Sound on time"
            subtitle="Allow Tercet under Alarms and reminders, or your phone may delay it"
            onPress={openAlarmSettings}
          />
        </RowGroup>
      )}
      <RowGroup label="Updates">
        {kinds.map(({ kind, icon, title, subtitle }) => (
          <SwitchRow
            key={kind}
            icon={icon}
            title={title}
            subtitle={subtitle}
            isOn={isPermitted && !mutedNotificationKinds.includes(kind)}
            onChange={(isOn) => runSave(setKindEnabled(kind, isOn))}
          />
        ))}
      </RowGroup>
      <Text variant="caption">Updates that you turn off still appear in your inbox.</Text>
    </Screen>
  );
}
