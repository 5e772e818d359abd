import { NextStepRow } from '@/components/domain/pillars/NextStepRow';
import { formatPlayedTime } from '@/components/domain/spirit/trackLabels';
import { StatRow } from '@/components/ui/StatRow';
import { useAppSelector } from '@/hooks/useStore';
import { useStreaks } from '@/hooks/useStreaks';
import { formatCount } from '@/rules/format';
import { selectLocalDate } from '@/store/member/selectors';
import { useSummarizePracticesQuery } from '@/store/spirit/practices';

import { WeekMinutesCard } from './WeekMinutesCard';

const NEXT_STEPS = [
  { pillar: 'physical', title: 'Move your body', subtitle: 'Next, when you’re ready' },
  { pillar: 'mental', title: 'Write a few lines', subtitle: 'Next, when you’re ready' },
] as const;

export function PracticeStats({ playedSec }: { playedSec: number }) {
  const streak = useStreaks().find(({ pillar }) => pillar === 'spirit');
  const { data: summary } = useSummarizePracticesQuery(useAppSelector(selectLocalDate));
  return (
    <StatRow
      stats={[
        { label: 'Practised', value: formatPlayedTime(playedSec) },
        { label: 'Streak', value: formatCount(streak?.current ?? 0, 'day') },
        { label: 'All time', value: summary ? formatPlayedTime(summary.totalSec) : '–' },
      ]}
    />
  );
}

/** This week's minutes, and the pillar that is still open today. */
export function WeekProgress() {
  return (
    <>
      <WeekMinutesCard />
      <NextStepRow steps={NEXT_STEPS} />
    </>
  );
}
