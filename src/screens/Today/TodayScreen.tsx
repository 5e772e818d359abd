import { StyleSheet } from 'react-native';

import { TabHeader } from '@/components/domain/layout/TabHeader';
import { QueryStatus } from '@/components/domain/status/QueryStatus';
import { Entrance } from '@/components/ui/Entrance';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useCurrentWeek } from '@/hooks/useCurrentWeek';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { formatDate } from '@/rules/format';
import { getDailyItem } from '@/rules/localDate';
import { isPillarDone, PILLARS } from '@/rules/pillarDay';
import { DashboardCard } from '@/screens/CoachDashboard/DashboardCard';
import { CoachingCard } from '@/screens/Coaching/CoachingCard';
import { MentalTask } from '@/screens/Mental/MentalTask';
import { PhysicalTask } from '@/screens/Physical/PhysicalTask';
import { SpiritTask } from '@/screens/Spirit/SpiritTask';
import type { PillarDay } from '@/store/api/generated';
import { selectCatalog, selectTimeOfDay } from '@/store/member/selectors';
import { requestSync } from '@/store/sync/synchronize';
import { syncWearables } from '@/store/wearables/watchWearables';
import { CARD_RADIUS } from '@/theme/metrics';

import { AlignmentCard } from './AlignmentCard';
import { CheckInCard } from './CheckInCard';
import { EnergyCard } from './EnergyCard';
import { IntentionCard } from './IntentionCard';

export function TodayScreen() {
  const dispatch = useAppDispatch();
  const timeOfDay = useAppSelector(selectTimeOfDay);
  const { quotes } = useAppSelector(selectCatalog);
  const { today, days, query } = useCurrentWeek();

  return (
    <Screen
      header={<TabHeader />}
      onRefresh={() => Promise.all([dispatch(requestSync()), dispatch(syncWearables())])}
    >
      <Entrance style={styles.greeting}>
        <ScreenTitle overline={formatDate(today.localDate, 'long')} title={`Good ${timeOfDay}`} />
        <Text variant="quote">{getDailyItem(quotes, today.localDate)?.text}</Text>
      </Entrance>
      <DashboardCard />
      {query.data ? (
        <>
          <Entrance index={1}>
            <AlignmentCard today={today} week={days} />
          </Entrance>
          <Entrance index={2}>
            <PillarTasks today={today} />
          </Entrance>
        </>
      ) : (
        <QueryStatus query={query} hasContent={false} skeleton={<PracticeSkeleton />} />
      )}
      <Entrance index={3} style={styles.cards}>
        <EnergyCard />
        <CheckInCard localDate={today.localDate} />
      </Entrance>
      <IntentionCard />
      <Entrance index={4}>
        <CoachingCard />
      </Entrance>
    </Screen>
  );
}

function PracticeSkeleton() {
  return (
    <>
      <SkeletonBlock height={188} borderRadius={CARD_RADIUS} />
      <SkeletonRows />
    </>
  );
}

function PillarTasks({ today }: { today: PillarDay }) {
  const nextPillar = PILLARS.find((pillar) => !isPillarDone(today, pillar));
  return (
    <RowGroup>
      <PhysicalTask isDone={today.physicalDone} isNext={nextPillar === 'physical'} />
      <MentalTask isDone={today.mentalDone} isNext={nextPillar === 'mental'} />
      <SpiritTask isDone={today.spiritDone} isNext={nextPillar === 'spirit'} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  greeting: { gap: 4 },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
});
