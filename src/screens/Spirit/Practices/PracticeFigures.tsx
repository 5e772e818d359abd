import { StackActions, useNavigation } from '@react-navigation/native';

import { PILLAR_ICONS } from '@/components/domain/pillars/pillarLabels';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { StatRow } from '@/components/ui/StatRow';
import { useCurrentWeek } from '@/hooks/useCurrentWeek';
import { useAppSelector } from '@/hooks/useStore';
import { useStreaks } from '@/hooks/useStreaks';
import { formatCount } from '@/rules/format';
import { isPillarDone } from '@/rules/pillarDay';
import { selectLocalDate } from '@/store/member/selectors';
import { useSummarizePracticesQuery } from '@/store/spirit/practices';

import { formatPlayedTime } from '@/components/domain/spirit/trackLabels';
import { WeekMinutesCard } from './WeekMinutesCard';

const OTHER_PILLARS = [
  { pillar: 'physical', tab: 'Physical', title: 'Move your body' },
  { pillar: 'mental', tab: 'Mental', title: 'Write a few lines' },
] as const;

export function PracticeFigures({ playedSec }: { playedSec: number }) {
  const streak = useStreaks().find(({ pillar }) => pillar === 'spirit');
  const { data: summary } = useSummarizePracticesQuery(useAppSelector(selectLocalDate));
  return (
    <StatRow
      stats={[
        { label: 'Practised', value: formatPlayedTime(playedSec) },
        { label: 'Streak', value: formatCount(streak?.current ?? 0, 'day') },
        { label: 'All time', value: formatPlayedTime(summary?.totalSec ?? 0) },
      ]}
    />
  );
}

/** This week's minutes, and the pillar that is still open today. */
export function WeekProgress() {
  const navigation = useNavigation();
  const { today } = useCurrentWeek();
  const next = OTHER_PILLARS.find(({ pillar }) => !isPillarDone(today, pillar));
  return (
    <>
      <WeekMinutesCard />
      {next && (
        <RowGroup>
          <ListRow
            leading={<IconTile icon={PILLAR_ICONS[next.pillar]} color={next.pillar} />}
            title={next.title}
            subtitle="Next, when you’re ready"
            onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: next.tab }))}
          />
        </RowGroup>
      )}
    </>
  );
}
