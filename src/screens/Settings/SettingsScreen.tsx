import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';

import { version } from '../../../package.json';
import { ActivityGroup } from './ActivityGroup';
import { DataGroup } from './DataGroup';
import { PreferencesGroup } from './PreferencesGroup';
import { PrivacyGroup } from './PrivacyGroup';
import { ProfileCard } from './ProfileCard';
import { SignOutGroup } from './SignOutGroup';
import { TrainingGroup } from './TrainingGroup';

export function SettingsScreen() {
  return (
    <Screen header={<TopBar />}>
      <ScreenTitle title="Settings" />
      <ProfileCard />
      <ActivityGroup />
      <TrainingGroup />
      <PreferencesGroup />
      <PrivacyGroup />
      <DataGroup />
      <SignOutGroup />
      <Text variant="caption" isCentered>
        Tercet {version}
      </Text>
    </Screen>
  );
}
