import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { useThemePreference } from '@/theme/ThemePreferenceProvider';

import { version } from '../../../package.json';
import { MembershipGroup } from './MembershipGroup';
import { PrivacyGroup } from './PrivacyGroup';
import { ProfileCard } from './Profile/ProfileCard';
import { SettingRow } from './SettingRow';
import { SignOutGroup } from './SignOutGroup';
import { useSyncStatus } from './Sync/useSyncStatus';
import { THEME_CHOICES } from './ThemeScreen';

export function SettingsScreen() {
  const { preference } = useThemePreference();
  const { summary: syncSummary, ...syncIcon } = useSyncStatus();
  return (
    <Screen header={<TopBar />}>
      <ScreenTitle title="Settings" />
      <ProfileCard />
      <MembershipGroup />
      <RowGroup label="Preferences">
        <SettingRow
          icon="options-outline"
          title="Your practice"
          subtitle="Goals, equipment, units and voice"
          route="PracticeSettings"
        />
        <SettingRow
          icon="contrast-outline"
          title="Theme"
          subtitle={THEME_CHOICES[preference].label}
          route="Theme"
        />
        <SettingRow
          icon="notifications-outline"
          title="Notifications"
          subtitle="Reminders and milestones"
          route="NotificationSettings"
        />
        <SettingRow
          icon="watch-outline"
          title="Integrations"
          subtitle="Wearables and heart rate"
          route="Integrations"
        />
      </RowGroup>
      <RowGroup label="Your data">
        <SettingRow {...syncIcon} title="Sync" subtitle={syncSummary} route="Sync" />
        <SettingRow
          icon="arrow-down-circle-outline"
          title="Downloads"
          subtitle="Sessions kept on this phone"
          route="Downloads"
        />
        <SettingRow
          icon="enter-outline"
          title="Import workouts"
          subtitle="From Strong, Hevy or FitNotes"
          route="Import"
        />
        <SettingRow
          icon="person-circle-outline"
          title="Account"
          subtitle="Password, export and deletion"
          route="Account"
        />
      </RowGroup>
      <PrivacyGroup />
      <RowGroup label="About">
        <SettingRow icon="help-buoy-outline" title="Help and contact" route="Help" />
        <SettingRow icon="document-text-outline" title="Licences" route="Licenses" />
      </RowGroup>
      <SignOutGroup />
      <Text variant="caption" isCentered>
        Tercet {version}
      </Text>
    </Screen>
  );
}
