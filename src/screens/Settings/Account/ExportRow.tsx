import { useReportLockResult } from '@/components/domain/journal/useJournalLock';
import { useRequest } from '@/hooks/useRequest';
import { exportRecords } from '@/store/account/recordExport';

import { RequestRow } from './RequestRow';

export function ExportRow() {
  const request = useRequest();
  const reportLockResult = useReportLockResult();
  return (
    <RequestRow
      icon="share-outline"
      title="Export everything"
      subtitle="One JSON file with all that has synced, your journal included, and links to your photos and videos"
      request={request}
      onPress={() => request.runThunk(exportRecords(), reportLockResult)}
    />
  );
}
