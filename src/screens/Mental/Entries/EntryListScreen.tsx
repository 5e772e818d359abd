import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { EntryRow } from '@/components/domain/journal/EntryRow';
import { LockedRow } from '@/components/domain/journal/LockedViews';
import { useJournalAccess } from '@/components/domain/journal/useJournalLock';
import { ErrorView } from '@/components/domain/status/ErrorView';
import { ListScreen } from '@/components/ui/ListScreen';
import { renderKeyboardScroller } from '@/components/ui/renderKeyboardScroller';
import { RowGroupItem } from '@/components/ui/RowGroup';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useAppDispatch } from '@/hooks/useStore';
import { useStoredValueQuery } from '@/hooks/useStoredValue';
import { formatDate } from '@/rules/format';
import { isSameMonth } from '@/rules/journal';
import { retryFailedReads } from '@/store/api/failedReads';
import { JOURNAL_LOCK_KEY } from '@/store/journal/lock';
import { useListEntriesInfiniteQuery } from '@/store/journal/queries';
import { requestSync } from '@/store/sync/synchronize';

interface EntryListScreenProps {
  header: ReactNode;
  searchTerms?: string[];
  emptyView: ReactElement;
  children?: ReactNode;
}

/** A screen that ends in the journal's entries, by month. It lists none while the journal is locked. */
export function EntryListScreen({
  header,
  searchTerms = [],
  emptyView,
  children,
}: EntryListScreenProps) {
  const dispatch = useAppDispatch();
  const access = useJournalAccess();
  const { data, error, hasNextPage, fetchNextPage } = useListEntriesInfiniteQuery(searchTerms);
  const lockQuery = useStoredValueQuery(JOURNAL_LOCK_KEY);
  const entries = access === 'open' && data ? data.pages.flat() : [];

  function renderPlaceholder() {
    if (access === 'locked') {
      return <LockedRow />;
    }
    if (error || lockQuery.error) {
      return (
        <ErrorView error={error ?? lockQuery.error} onRetry={() => dispatch(retryFailedReads())} />
      );
    }
    return access === 'open' && data ? emptyView : <SkeletonRows />;
  }

  return (
    <ListScreen
      header={header}
      onRefresh={() => dispatch(requestSync())}
      renderScrollComponent={renderKeyboardScroller}
      data={entries}
      keyExtractor={(entry) => entry.id}
      onEndReached={hasNextPage ? fetchNextPage : undefined}
      ListEmptyComponent={renderPlaceholder()}
      renderItem={({ item: entry, index }) => {
        const isFirst = !isSameMonth(entry, entries[index - 1]);
        return (
          <>
            {isFirst && (
              <Text
                variant="overline"
                role="heading"
                style={[styles.month, index > 0 && styles.laterMonth]}
              >
                {formatDate(entry.localDate, 'month')}
              </Text>
            )}
            <RowGroupItem isFirst={isFirst} isLast={!isSameMonth(entry, entries[index + 1])}>
              <EntryRow entry={entry} searchTerms={searchTerms} />
            </RowGroupItem>
          </>
        );
      }}
    >
      {children}
    </ListScreen>
  );
}

const styles = StyleSheet.create({ month: { paddingBottom: 8 }, laterMonth: { paddingTop: 20 } });
