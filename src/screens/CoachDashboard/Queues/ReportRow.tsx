import { StyleSheet, View } from 'react-native';

import { AgeText } from '@/components/domain/community/AgeText';
import { MemberAvatar } from '@/components/domain/community/MemberAvatar';
import { REPORT_REASON_LABELS } from '@/components/domain/community/reportLabels';
import { SignedImage } from '@/components/domain/media/SignedImage';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/rules/format';
import type { ContentKind, ReportedContent } from '@/store/api/generated';
import { CARD_PADDING, CONTROL_RADIUS } from '@/theme/metrics';

export const CONTENT_KIND_LABELS: Record<ContentKind, string> = {
  post: 'Post',
  comment: 'Comment',
  conciergeReply: 'Concierge reply',
};

interface ReportRowProps {
  report: ReportedContent;
  isDisabled: boolean;
  onRestore: () => void;
  onRemove: () => void;
  onPhotoExpired: () => void;
}

export function ReportRow({
  report,
  isDisabled,
  onRestore,
  onRemove,
  onPhotoExpired,
}: ReportRowProps) {
  const { kind, member, text, photo, reportCount, reasons, reportedAt } = report;
  const title = `${CONTENT_KIND_LABELS[kind]} ${kind === 'conciergeReply' ? 'to' : 'by'} ${member.displayName}`;
  const reasonList = reasons.map((reason) => REPORT_REASON_LABELS[reason]).join(', ');
  const buttonProps = {
    variant: 'outlined',
    isCompact: true,
    isDisabled,
    style: styles.action,
  } as const;

  return (
    <Column role="group" aria-label={title} gap={10} style={styles.row}>
      <Row>
        <MemberAvatar member={member} size={40} />
        <Column isFlexible>
          <Text variant="row">{title}</Text>
          <AgeText instant={reportedAt} />
        </Column>
      </Row>
      <Text>{text}</Text>
      {photo && (
        <View style={styles.photo}>
          <SignedImage image={photo} size="full" contentFit="contain" onExpired={onPhotoExpired} />
        </View>
      )}
      <StatusLabel
        icon="flag"
        color="achievement"
        label={`${formatCount(reportCount, 'report')} · ${reasonList}`}
      />
      <Row gap={8} style={styles.actions}>
        <Button label="Restore" onPress={onRestore} {...buttonProps} />
        <Button label="Remove" color="danger" onPress={onRemove} {...buttonProps} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: CARD_PADDING },
  photo: { aspectRatio: 4 / 3, borderRadius: CONTROL_RADIUS, overflow: 'hidden' },
  actions: { flexWrap: 'wrap' },
  action: { flexGrow: 1 },
});
