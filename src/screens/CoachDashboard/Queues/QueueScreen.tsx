import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { OnlineTopBar } from '@/components/domain/layout/OnlineTopBar';
import { RowListScreen } from '@/components/domain/layout/RowListScreen';
import { QueryStatus } from '@/components/domain/status/QueryStatus';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import type { AccentName } from '@/theme/colors';

import { QueueSummary } from './QueueSummary';

interface QueueScreenProps<Item> {
  query: { data?: Item[]; error?: unknown; isFetching: boolean; refetch: () => Promise<unknown> };
  title: string;
  /** Names the order of the queue. */
  overline: string;
  accent: AccentName;
  emptyMessage: string;
  getKey: (item: Item) => string;
  /** Returns the instant at which `item` entered the queue. */
  getQueuedAt: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
}

export function QueueScreen<Item>({
  query,
  title,
  overline,
  accent,
  emptyMessage,
  getKey,
  getQueuedAt,
  renderRow,
}: QueueScreenProps<Item>) {
  const navigation = useNavigation();
  const items = query.data ?? [];
  return (
    <RowListScreen
      header={<OnlineTopBar />}
      data={items.map((item) => ({ id: getKey(item), item }))}
      renderRow={({ item }) => renderRow(item)}
      onRefresh={query.refetch}
    >
      <ScreenTitle overline={overline} title={title} />
      <QueryStatus query={query} hasContent={query.data !== undefined} />
      {items.length > 0 && <QueueSummary accent={accent} instants={items.map(getQueuedAt)} />}
      {query.data?.length === 0 && (
        <EmptyView
          title="All caught up"
          message={emptyMessage}
          action={<Button label="Back to dashboard" onPress={navigation.goBack} />}
        />
      )}
    </RowListScreen>
  );
}
