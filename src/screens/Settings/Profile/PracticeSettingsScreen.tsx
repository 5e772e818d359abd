import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { TopBar } from '@/components/ui/TopBar';

import { PreferencesGroup } from './PreferencesGroup';
import { TrainingGroup } from './TrainingGroup';

export function PracticeSettingsScreen() {
  return (
    <Screen header={<TopBar />}>
      <ScreenTitle title="Your practice" description="Your next workout follows these answers." />
      <TrainingGroup />
      <PreferencesGroup />
    </Screen>
  );
}
