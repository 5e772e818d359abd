import { useState } from 'react';

import { REPORT_REASON_LABELS } from '@/components/domain/community/reportLabels';
import { ReportReasons } from '@/components/domain/community/ReportReasons';
import { useRequestToast } from '@/components/domain/status/useRequestToast';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { ReportReason } from '@/store/api/generated';
import {
  blockMember,
  deleteContent,
  getContentKind,
  reportContent,
  type Content,
} from '@/store/community/moderation';
import { selectUser } from '@/store/member/selectors';

interface ContentMenuProps {
  content: Content;
  onClose: () => void;
}

/** Deletes the member's own post or comment, and reports or blocks another member's. */
export function ContentMenu(props: ContentMenuProps) {
  const isOwn = useAppSelector(selectUser).id === props.content.author.id;
  return isOwn ? <DeletionSheet {...props} /> : <ModerationSheets {...props} />;
}

function DeletionSheet({ content, onClose }: ContentMenuProps) {
  const dispatch = useAppDispatch();
  const runRequest = useRequestToast();
  const kind = getContentKind(content);
  return (
    <ConfirmationSheet
      title={`Delete your ${kind}?`}
      message="It is removed for everyone and can’t be brought back."
      confirmLabel={`Delete ${kind}`}
      onConfirm={() =>
        runRequest(() => dispatch(deleteContent(content)), `Your ${kind} is deleted`)
      }
      onClose={onClose}
    />
  );
}

function ModerationSheets({ content, onClose }: ContentMenuProps) {
  const dispatch = useAppDispatch();
  const runRequest = useRequestToast();
  const [step, setStep] = useState<'menu' | 'report' | 'block'>('menu');
  const { id: authorId, displayName } = content.author;
  const kind = getContentKind(content);

  function sendReport(reason: ReportReason) {
    onClose();
    runRequest(
      () => dispatch(reportContent(content, reason)),
      `Reported. You won’t see that ${kind} again.`,
    );
  }

  if (step === 'block') {
    return (
      <ConfirmationSheet
        title={`Block ${displayName}?`}
        message="You won’t see each other in the feed or on leaderboards. They aren’t told, and you can undo it in Settings."
        confirmLabel="Block"
        onConfirm={() =>
          runRequest(() => dispatch(blockMember(authorId)), `${displayName} is blocked`)
        }
        onClose={onClose}
      />
    );
  }
  return step === 'report' ? (
    <Sheet key={step} title={`Report this ${kind}`} onClose={onClose}>
      <Text color="foregroundMuted">Choose a reason. The author isn’t told who reported it.</Text>
      <ReportReasons labels={REPORT_REASON_LABELS} onSelect={sendReport} />
    </Sheet>
  ) : (
    <Sheet key={step} title={`${displayName}’s ${kind}`} onClose={onClose}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="flag-outline" />}
          title={`Report ${kind}`}
          onPress={() => setStep('report')}
        />
        <ListRow
          leading={<IconTile icon="ban-outline" color="danger" />}
          title={`Block ${displayName}`}
          titleColor="danger"
          onPress={() => setStep('block')}
        />
      </RowGroup>
    </Sheet>
  );
}
