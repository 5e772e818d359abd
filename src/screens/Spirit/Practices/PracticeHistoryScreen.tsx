import { useState } from 'react';

import { PendingScreen } from '@/components/domain/layout/PendingScreen';
import { PracticeRow } from '@/components/domain/spirit/PracticeRow';
import { formatPlayedTime } from '@/components/domain/spirit/trackLabels';
import { EmptyView } from '@/components/ui/EmptyView';
import { ListScreen } from '@/components/ui/ListScreen';
import { RowGroupItem } from '@/components/ui/RowGroup';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { StatRow } from '@/components/ui/StatRow';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useStreaks } from '@/hooks/useStreaks';
import { formatCount } from '@/rules/format';
import { selectLocalDate } from '@/store/member/selectors';
import { useListPracticesQuery, useSummarizePracticesQuery } from '@/store/spirit/practices';
import { requestSync } from '@/store/sync/synchronize';

import { BrowseLibraryButton } from '../BrowseLibraryButton';
import { WeekMinutesCard } from './WeekMinutesCard';

const PAGE_SIZE = 50;

export function PracticeHistoryScreen() {
  const dispatch = useAppDispatch();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const query = useListPracticesQuery(rowCount);
  const practices = query.data;
  if (!practices) {
    return <PendingScreen query={query} />;
  }
  return (
    <ListScreen
      header={<TopBar />}
      onRefresh={() => dispatch(requestSync())}
      data={practices}
      keyExtractor={(practice) => practice.id}
      onEndReached={() => setRowCount(practices.length + PAGE_SIZE)}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === practices.length - 1}>
          <PracticeRow practice={item} />
        </RowGroupItem>
      )}
      ListEmptyComponent={
        <EmptyView
          title="No sessions yet"
          message="Every minute that you practise is kept here."
          action={<BrowseLibraryButton />}
        />
      }
    >
      <ScreenTitle overline="Spirit" title="History" />
      {practices.length > 0 && <HistorySummary />}
    </ListScreen>
  );
}

function HistorySummary() {
  const { data: summary } = useSummarizePracticesQuery(useAppSelector(selectLocalDate));
  const streak = useStreaks().find(({ pillar }) => pillar === 'spirit');
  return (
    <>
      <WeekMinutesCard />
      {summary && (
        <StatRow
          stats={[
            { label: 'All time', value: formatPlayedTime(summary.totalSec) },
            {
              label: summary.practiceCount === 1 ? 'Session' : 'Sessions',
              value: summary.practiceCount.toLocaleString(),
            },
            { label: 'Best streak', value: formatCount(streak?.best ?? 0, 'day') },
          ]}
        />
      )}
      <Text variant="overline" role="heading">
        Sessions
      </Text>
    </>
  );
}
