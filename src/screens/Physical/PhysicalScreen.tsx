import { TabHeader } from '@/components/domain/TabHeader';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';

export function PhysicalScreen() {
  return (
    <Screen header={<TabHeader />}>
      <ScreenTitle title="Physical" />
    </Screen>
  );
}
