import { useTransition } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyView } from '@/components/ui/EmptyView';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ListScreen } from '@/components/ui/ListScreen';
import { RowGroupItem } from '@/components/ui/RowGroup';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { formatTime } from '@/rules/format';
import { selectUploads } from '@/store/media/uploadsSlice';
import type { RootState } from '@/store/rootReducer';
import { requestSync } from '@/store/sync/synchronize';

import { QueuedUploads } from './QueuedUploads';
import { UnsentMessages } from './UnsentMessages';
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
  const uploads = useAppSelector(selectUploads);
  const { icon, color, summary, hasChanges } = useSyncStatus();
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
        hasChanges ? null : (
          <EmptyView
            title="Nothing waiting"
            message="Everything you have saved is in your account."
          />
        )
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
      {uploads.length > 0 && <QueuedUploads uploads={uploads} />}
      <UnsentMessages />
      {records.length > 0 && (
        <Text variant="overline" role="heading">
          Records
        </Text>
      )}
    </ListScreen>
  );
}
