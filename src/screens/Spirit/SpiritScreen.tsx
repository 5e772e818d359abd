import { TabHeader } from '@/components/domain/TabHeader';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';

export function SpiritScreen() {
  return (
    <Screen header={<TabHeader />}>
      <ScreenTitle title="Spirit" />
    </Screen>
  );
}
