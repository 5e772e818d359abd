import { useState } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';

import { useFeatureGate } from '@/components/domain/membership/useFeatureGate';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { RequestState } from '@/hooks/useRequest';
import { useAppSelector } from '@/hooks/useStore';
import { formatDate, formatTime } from '@/rules/format';
import { toLocalDate } from '@/rules/localDate';
import type { WearableLink } from '@/store/api/generated';
import { selectNowMs } from '@/store/member/deviceSlice';
import { useTheme } from '@/theme/ThemeScope';

import { RowAction } from '../RowAction';

type Source = Omit<WearableLink, 'provider'>;

interface SourceRowProps {
  source: Source;
  icon: IconName;
  /** Describes the data that the source provides. */
  benefit: string;
  request: RequestState;
  onConnect: () => void;
  onDisconnect: () => void;
  onOpenPermissions?: () => void;
}

/** With larger text, the action goes below the title to leave that its width. */
const MAX_INLINE_FONT_SCALE = 1.2;

function describeLastSync(lastSyncAt: string | undefined, nowMs: number): string {
  if (lastSyncAt === undefined) {
    return 'Not synced yet';
  }
  const syncDate = toLocalDate(new Date(lastSyncAt));
  return syncDate === toLocalDate(new Date(nowMs))
    ? `Synced at ${formatTime(lastSyncAt)}`
    : `Synced on ${formatDate(syncDate, 'short')}`;
}

/** A source of recovery data. Pressing it connects it, or offers to reconnect or disconnect it. */
export function SourceRow(props: SourceRowProps) {
  const { source, icon, benefit, request, onConnect, onDisconnect, onOpenPermissions } = props;
  const { name, status = 'revoked' } = source;
  const { colors } = useTheme();
  const { hasFeature, runWithFeature, upgradeSheet } = useFeatureGate('wearables');
  const lastSync = useAppSelector((state) =>
    describeLastSync(source.lastSyncAt, selectNowMs(state)),
  );
  const isActionInline = useWindowDimensions().fontScale <= MAX_INLINE_FONT_SCALE;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const connectSource = () => runWithFeature(onConnect);
  const closeSheetAndRun = (action: () => void) => () => {
    setIsSheetOpen(false);
    action();
  };

  const { action, ...rowProps } = {
    revoked: {
      subtitle: benefit,
      action: <RowAction label="Connect" isLocked={!hasFeature} />,
      onPress: connectSource,
    },
    connected: {
      subtitle: hasFeature ? lastSync : 'Paused on your plan',
      onPress: () => setIsSheetOpen(true),
    },
    error: {
      subtitle: 'Stopped syncing',
      action: <RowAction label="Reconnect" color="danger" />,
      onPress: () => setIsSheetOpen(true),
    },
    pending: { subtitle: 'One moment', action: <ActivityIndicator color={colors.accent} /> },
  }[request.isPending ? 'pending' : status];

  return (
    <>
      <ListRow
        {...rowProps}
        leading={<IconTile icon={icon} color={status === 'error' ? 'danger' : 'accent'} />}
        title={name}
        trailing={isActionInline ? action : undefined}
      >
        {!isActionInline && action}
      </ListRow>
      {request.errorMessage !== undefined && (
        <Column style={styles.error}>
          <ErrorText message={request.errorMessage} />
        </Column>
      )}
      {isSheetOpen && (
        <Sheet title={name} onClose={() => setIsSheetOpen(false)}>
          <Text color="foregroundMuted">
            {status === 'error' ? `Tercet can no longer read from ${name}.` : `${lastSync}.`}{' '}
            Disconnecting stops syncing, and keeps the days and workouts that you already have.
          </Text>
          <Column gap={8}>
            {status === 'error' && (
              <Button label="Reconnect" onPress={closeSheetAndRun(connectSource)} />
            )}
            {onOpenPermissions && (
              <Button variant="outlined" label="Review permissions" onPress={onOpenPermissions} />
            )}
            <Button
              variant="outlined"
              color="danger"
              label="Disconnect"
              onPress={closeSheetAndRun(onDisconnect)}
            />
          </Column>
        </Sheet>
      )}
      {upgradeSheet}
    </>
  );
}

const styles = StyleSheet.create({
  error: { paddingBottom: 12 },
});
