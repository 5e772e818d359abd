import type { IconName } from '@/components/ui/Icon';
import { useAppSelector } from '@/hooks/useStore';
import { formatCount } from '@/rules/format';
import { selectIsSyncDelayed } from '@/store/sync/syncSlice';
import type { ColorName } from '@/theme/colors';

interface SyncStatus {
  icon: IconName;
  color: ColorName;
  summary: string;
}

export function useSyncStatus(): SyncStatus {
  const records = useAppSelector((state) => state.sync.unsyncedRecords);
  const isDelayed = useAppSelector(selectIsSyncDelayed);
  const rejectedCount = records.filter((record) => record.rejection).length;
  if (rejectedCount > 0) {
    const summary = `${formatCount(rejectedCount, 'change')} not accepted`;
    return { icon: 'alert-circle-outline', color: 'danger', summary };
  }
  if (records.length > 0) {
    const summary = `${formatCount(records.length, 'change')} waiting`;
    return { icon: 'cloud-upload-outline', color: 'achievement', summary };
  }
  const summary = isDelayed ? 'No changes waiting' : 'Up to date';
  return { icon: 'cloud-done-outline', color: 'accent', summary };
}
