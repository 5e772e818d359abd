import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { RecordKey } from '@/database/records';
import { useAppSelector } from '@/hooks/useStore';
import { selectIsSyncDelayed, selectUnsyncedRecord } from '@/store/sync/syncSlice';

const MARKERS = {
  pending: { label: 'Waiting to sync', icon: 'cloud-upload-outline', color: 'foregroundSubtle' },
  rejected: { label: 'Needs your attention', icon: 'alert-circle-outline', color: 'danger' },
} as const;

/** A line for a list row whose record is rejected, or is pending while the sync is delayed. */
export function SyncMarker(key: RecordKey) {
  const marker = useAppSelector((state) => {
    const record = selectUnsyncedRecord(state, key);
    if (record?.rejection) {
      return MARKERS.rejected;
    }
    return record && selectIsSyncDelayed(state) ? MARKERS.pending : null;
  });
  return (
    marker && (
      <Row gap={4}>
        <Icon name={marker.icon} size={14} color={marker.color} />
        <Text variant="caption" color={marker.color} style={{ flexShrink: 1 }}>
          {marker.label}
        </Text>
      </Row>
    )
  );
}
