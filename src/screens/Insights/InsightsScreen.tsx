import { PendingScreen } from '@/components/domain/layout/PendingScreen';
import { Entrance } from '@/components/ui/Entrance';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { TopBar } from '@/components/ui/TopBar';
import { useAppDispatch } from '@/hooks/useStore';
import { listFinishedDays } from '@/rules/insights/practiceDays';
import { requestSync } from '@/store/sync/synchronize';

import { BalanceCard } from './BalanceCard';
import { BestStreaksSection } from './BestStreaksSection';
import { ComparisonsSection } from './ComparisonsSection';
import { MuscleSetsSection } from './MuscleSetsSection';
import { RingCalendar } from './RingCalendar';
import { ScoreTrendSection, TREND_DAY_COUNTS } from './ScoreTrendSection';
import { usePracticeDays } from './usePracticeDays';

const BALANCE_DAY_COUNT = 30;

export function InsightsScreen() {
  const dispatch = useAppDispatch();
  const { query, days, today } = usePracticeDays(TREND_DAY_COUNTS.year);
  if (!days) {
    return <PendingScreen query={query} />;
  }
  const finishedDays = listFinishedDays(days, today);

  return (
    <Screen header={<TopBar />} onRefresh={() => dispatch(requestSync())}>
      <ScreenTitle title="Insights" />
      <Entrance>
        <BalanceCard days={days.slice(-BALANCE_DAY_COUNT)} />
      </Entrance>
      <Entrance index={1}>
        <RingCalendar today={today} />
      </Entrance>
      <ScoreTrendSection days={finishedDays} />
      <BestStreaksSection />
      <MuscleSetsSection today={today} />
      <ComparisonsSection days={finishedDays} today={today} />
    </Screen>
  );
}
