import { StyleSheet } from 'react-native';

import { MessageBubble } from '@/components/domain/chat/MessageBubble';
import { useSave } from '@/components/domain/status/useSave';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import type { QueuedMessage, ThreadItem } from '@/rules/concierge/thread';
import type { ChatAction } from '@/store/api/generated';
import { describeProblem } from '@/store/api/problems';
import { chatOutbox, enqueueChatMessage } from '@/store/concierge/outbox';
import { selectIsOffline } from '@/store/sync/syncSlice';

import { ACTION_ICONS } from './chatActions';

interface ThreadMessageProps extends ThreadItem {
  hasCoach: boolean;
  onAction: (action: ChatAction) => void;
  onReport: (messageId: string) => void;
}

export function ThreadMessage({
  message,
  queued,
  hasCoach,
  onAction,
  onReport,
}: ThreadMessageProps) {
  const { id, role, actions, escalated, isReported } = message;
  const reportButton = role === 'assistant' && !isReported && (
    <IconButton
      icon="ellipsis-horizontal"
      label="Report this reply"
      color="foregroundSubtle"
      onPress={() => onReport(id)}
    />
  );
  return (
    <MessageBubble message={message} isOwn={role === 'user'} accessory={reportButton}>
      {actions.length > 0 && (
        <Row gap={6} style={styles.actions}>
          {actions.map((action, index) => (
            <Button
              key={index}
              label={action.label}
              icon={ACTION_ICONS[action.type]}
              variant="outlined"
              color="accent"
              isCompact
              onPress={() => onAction(action)}
              style={styles.action}
            />
          ))}
        </Row>
      )}
      {escalated && hasCoach && role !== 'coach' && (
        <StatusLabel icon="flag" label="Flagged for your coach" color="mental" />
      )}
      {isReported && (
        <StatusLabel icon="alert-circle-outline" label="Reported" color="foregroundSubtle" />
      )}
      {queued && <DeliveryStatus queued={queued} />}
    </MessageBubble>
  );
}

function DeliveryStatus({ queued }: { queued: QueuedMessage }) {
  const { runSave } = useSave();
  const isOffline = useAppSelector(selectIsOffline);
  const isAwaitingReply = useAppSelector(chatOutbox.selectIsSending);

  if (queued.rejection) {
    return (
      <>
        <ErrorText message={`Not sent. ${describeProblem(queued.rejection)}`} />
        <Row gap={20}>
          <Button
            variant="text"
            label="Retry"
            onPress={() => runSave(enqueueChatMessage(queued))}
          />
          <Button
            variant="text"
            color="danger"
            label="Discard"
            onPress={() => runSave(chatOutbox.removeItem(queued.id))}
          />
        </Row>
      </>
    );
  }
  return (
    !isAwaitingReply && (
      <Text variant="caption" aria-live="polite" style={styles.status}>
        {isOffline ? 'Sends when you reconnect.' : 'Not sent yet. Trying again shortly.'}
        {'\n'}In an emergency, call for help now.
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap', maxWidth: '100%' },
  action: { maxWidth: '100%' },
  status: { textAlign: 'right' },
});
