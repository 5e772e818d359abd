import { useState } from 'react';

import { PendingScreen } from '@/components/domain/PendingScreen';
import { RejectionNotice } from '@/components/domain/RejectionNotice';
import { SyncMarker } from '@/components/domain/SyncMarker';
import { EmptyView } from '@/components/ui/EmptyView';
import { ListRow } from '@/components/ui/ListRow';
import { ListScreen } from '@/components/ui/ListScreen';
import { RowGroupItem } from '@/components/ui/RowGroup';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { StatRow } from '@/components/ui/StatRow';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useStreaks } from '@/hooks/useStreaks';
import { formatCount, formatDate, formatTime } from '@/rules/format';
import { TIMER_TITLE } from '@/rules/spirit/tracks';
import type { SpiritPractice } from '@/store/api/generated';
import { selectCatalog, selectLocalDate } from '@/store/member/selectors';
import { useListPracticesQuery, useSummarizePracticesQuery } from '@/store/spirit/practices';
import { requestSync } from '@/store/sync/synchronize';

import { BrowseLibraryButton } from './BrowseLibraryButton';
import { CoverTile } from './CoverTile';
import { formatPlayedTime } from './labels';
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
            { label: 'Sessions', value: summary.practiceCount.toLocaleString() },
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

function PracticeRow({ practice }: { practice: SpiritPractice }) {
  const { id, audioSessionId, localDate, startedAt, timeZone, playedSec } = practice;
  const session = useAppSelector(selectCatalog).audioSessions.find(
    (candidate) => candidate.id === audioSessionId,
  );
  return (
    <ListRow
      leading={<CoverTile trackId={audioSessionId} size={44} />}
      title={audioSessionId ? (session?.title ?? 'Guided session') : TIMER_TITLE}
      subtitle={`${formatDate(localDate, 'medium')} · ${formatTime(startedAt, timeZone)}`}
      trailing={
        <Text variant="label" color="accent">
          {formatPlayedTime(playedSec)}
        </Text>
      }
    >
      <SyncMarker collection="spiritPractices" recordId={id} />
      <RejectionNotice collection="spiritPractices" recordId={id} />
    </ListRow>
  );
}
