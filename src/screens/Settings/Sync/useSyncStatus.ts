import type { IconName } from '@/components/ui/Icon';
import { useAppSelector } from '@/hooks/useStore';
import { formatCount } from '@/rules/format';
import { commentOutbox } from '@/store/community/commentOutbox';
import { postOutbox } from '@/store/community/postOutbox';
import { chatOutbox } from '@/store/concierge/outbox';
import { selectUploads } from '@/store/media/uploadsSlice';
import { selectIsSyncDelayed } from '@/store/sync/syncSlice';
import type { ColorName } from '@/theme/colors';

interface SyncStatus {
  icon: IconName;
  color: ColorName;
  summary: string;
  hasChanges: boolean;
}

export function useSyncStatus(): SyncStatus {
  const records = useAppSelector((state) => state.sync.unsyncedRecords);
  const changes = [
    ...records,
    ...useAppSelector(selectUploads),
    ...useAppSelector(postOutbox.selectItems),
    ...useAppSelector(commentOutbox.selectItems),
    ...useAppSelector(chatOutbox.selectItems),
  ];
  const hasChanges = changes.length > 0;
  const isDelayed = useAppSelector(selectIsSyncDelayed);
  const rejectedCount = changes.filter((change) => change.rejection).length;
  if (rejectedCount > 0) {
    const summary = `${formatCount(rejectedCount, 'change')} not accepted`;
    return { icon: 'alert-circle-outline', color: 'danger', summary, hasChanges };
  }
  if (hasChanges) {
    const summary = `${formatCount(changes.length, 'change')} waiting`;
    return { icon: 'cloud-upload-outline', color: 'achievement', summary, hasChanges };
  }
  const summary = isDelayed ? 'No changes waiting' : 'Up to date';
  return { icon: 'cloud-done-outline', color: 'accent', summary, hasChanges };
}
