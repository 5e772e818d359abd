import { TabHeader } from '@/components/domain/layout/TabHeader';
import { Entrance } from '@/components/ui/Entrance';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { useAppDispatch } from '@/hooks/useStore';
import { requestSync } from '@/store/sync/synchronize';

import { ChallengeCard } from './Challenge/ChallengeCard';
import { AssignedRoutines } from './Home/AssignedRoutines';
import { EmptyWorkoutButton } from './Home/EmptyWorkoutButton';
import { FocusCard } from './Home/FocusCard';
import { RecentWorkouts } from './Home/RecentWorkouts';
import { ShortcutTiles } from './Home/ShortcutTiles';
import { TemporaryInjuryNotice } from './Home/TemporaryInjuryNotice';

export function PhysicalScreen() {
  const dispatch = useAppDispatch();
  return (
    <Screen header={<TabHeader />} onRefresh={() => dispatch(requestSync())}>
      <ScreenTitle title="Physical" action={<EmptyWorkoutButton />} />
      <TemporaryInjuryNotice />
      <AssignedRoutines />
      <Entrance>
        <FocusCard />
      </Entrance>
      <Entrance index={1}>
        <ChallengeCard />
      </Entrance>
      <Entrance index={2}>
        <ShortcutTiles />
      </Entrance>
      <Entrance index={3}>
        <RecentWorkouts />
      </Entrance>
    </Screen>
  );
}
