import { useTransition } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyView } from '@/components/ui/EmptyView';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ListScreen } from '@/components/ui/ListScreen';
import { RowGroupItem } from '@/components/ui/RowGroup';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { TopBar } from '@/components/ui/TopBar';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { formatTime } from '@/rules/format';
import type { RootState } from '@/store/rootReducer';
import { requestSync } from '@/store/sync/synchronize';

import { UnsyncedRow } from './UnsyncedRow';
import { useSyncStatus } from './useSyncStatus';

function describeConnection({ isOffline, hasFailed, lastSyncedAtMs }: RootState['sync']): string {
  if (isOffline) {
    return 'You’re offline. Syncing resumes when you’re connected.';
  }
  if (hasFailed) {
    return 'Tercet can’t be reached. It will keep trying.';
  }
  return lastSyncedAtMs === null
    ? 'Checking for changes'
    : `Last synced at ${formatTime(new Date(lastSyncedAtMs).toISOString())}`;
}

export function SyncScreen() {
  const dispatch = useAppDispatch();
  const sync = useAppSelector((state) => state.sync);
  const { icon, color, summary } = useSyncStatus();
  const [isSyncing, startSync] = useTransition();
  const runSync = () => dispatch(requestSync());
  const records = [
    ...sync.unsyncedRecords.filter((record) => record.rejection),
    ...sync.unsyncedRecords.filter((record) => !record.rejection),
  ];

  return (
    <ListScreen
      header={<TopBar />}
      onRefresh={runSync}
      data={records}
      keyExtractor={({ collection, recordId }) => `${collection}/${recordId}`}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === records.length - 1}>
          <UnsyncedRow {...item} />
        </RowGroupItem>
      )}
      ListEmptyComponent={
        <EmptyView
          title="Nothing waiting"
          message="Everything you have saved is in your account."
        />
      }
    >
      <ScreenTitle
        title="Sync"
        description="Your practice is saved on this phone first, then sent to your account."
      />
      <Card style={{ paddingTop: 4 }}>
        <ListRow
          leading={<IconTile icon={icon} color={color} />}
          title={summary}
          subtitle={describeConnection(sync)}
        />
        <Button
          label="Sync now"
          icon="sync"
          isBusy={isSyncing}
          isDisabled={sync.isOffline}
          onPress={() => startSync(runSync)}
        />
      </Card>
    </ListScreen>
  );
}
