import { useState } from 'react';

import { useRequestToast } from '@/components/domain/status/useRequestToast';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import type { ModerationDecision, ReportedContent } from '@/store/api/generated';
import {
  REFETCH_ON_MOUNT,
  useListReportedContentQuery,
  useModerateContentMutation,
} from '@/store/coaching/dashboardApi';

import { QueueScreen } from './QueueScreen';
import { CONTENT_KIND_LABELS, ReportRow } from './ReportRow';

export function ModerationScreen() {
  const query = useListReportedContentQuery(undefined, REFETCH_ON_MOUNT);
  const runRequest = useRequestToast();
  const [moderateContent, { isLoading: isModerating }] = useModerateContentMutation();
  const [reportToRemove, setReportToRemove] = useState<ReportedContent | null>(null);

  const sendDecision = ({ kind, contentId }: ReportedContent, decision: ModerationDecision) =>
    runRequest(
      () => moderateContent({ moderationInput: { kind, contentId, decision } }).unwrap(),
      `${CONTENT_KIND_LABELS[kind]} ${decision === 'remove' ? 'removed' : 'restored'}`,
    );

  return (
    <>
      <QueueScreen<ReportedContent>
        query={query}
        title="Reports"
        overline="Oldest first"
        accent="achievement"
        emptyMessage="Reported posts, comments and concierge replies wait here."
        getKey={({ contentId }) => contentId}
        getQueuedAt={({ reportedAt }) => reportedAt}
        renderRow={(report) => (
          <ReportRow
            report={report}
            isDisabled={isModerating}
            onRestore={() => sendDecision(report, 'restore')}
            onRemove={() => setReportToRemove(report)}
            onPhotoExpired={query.refetch}
          />
        )}
      />
      {reportToRemove && (
        <ConfirmationSheet
          title={`Remove this ${CONTENT_KIND_LABELS[reportToRemove.kind].toLowerCase()}?`}
          message="It is deleted for everyone and can’t be brought back."
          confirmLabel="Remove for good"
          onConfirm={() => sendDecision(reportToRemove, 'remove')}
          onClose={() => setReportToRemove(null)}
        />
      )}
    </>
  );
}
