import { ReportReasons } from '@/components/domain/community/ReportReasons';
import { useRequestToast } from '@/components/domain/status/useRequestToast';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAppDispatch } from '@/hooks/useStore';
import type { ReportReason } from '@/store/api/generated';
import { reportReply } from '@/store/concierge/conciergeApi';

const REASON_LABELS = {
  harmfulAdvice: 'Harmful advice',
  inappropriate: 'Offensive or inappropriate',
  other: 'Wrong, or something else',
} satisfies Partial<Record<ReportReason, string>>;

export function ReportReplySheet({
  messageId,
  onClose,
}: {
  messageId: string;
  onClose: () => void;
}) {
  const dispatch = useAppDispatch();
  const runRequest = useRequestToast();

  function sendReport(reason: ReportReason) {
    onClose();
    runRequest(() => dispatch(reportReply(messageId, reason)));
  }

  return (
    <Sheet title="Report this reply" onClose={onClose}>
      <Text color="foregroundMuted">Your coach sees this reply, and nothing else of the chat.</Text>
      <ReportReasons labels={REASON_LABELS} onSelect={sendReport} />
    </Sheet>
  );
}
