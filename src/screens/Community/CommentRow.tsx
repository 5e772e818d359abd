import { StyleSheet, View } from 'react-native';

import { useSave } from '@/components/domain/status/useSave';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import type { Comment } from '@/store/api/generated';
import { describeProblem } from '@/store/api/problems';
import { commentOutbox, type QueuedComment } from '@/store/community/commentOutbox';
import type { Content } from '@/store/community/moderation';

import { ContentHeader } from './ContentHeader';
import { QueuedContentHeader } from './QueuedContentHeader';

const AVATAR_SIZE = 32;

interface CommentRowProps {
  comment: Comment;
  onOpenMenu: (content: Content) => void;
}

export function CommentRow({ comment, onOpenMenu }: CommentRowProps) {
  return (
    <View style={styles.comment}>
      <ContentHeader content={comment} avatarSize={AVATAR_SIZE} onOpenMenu={onOpenMenu} />
      <Text selectable style={styles.body}>
        {comment.body}
      </Text>
    </View>
  );
}

/** The member's own comment until the server confirms it. */
export function QueuedCommentRow({ comment }: { comment: QueuedComment }) {
  const { id, body, rejection } = comment;
  const { runSave } = useSave();
  const status = useAppSelector((state) => commentOutbox.selectStatus(state, comment));
  return (
    <View role="group" aria-label="Your unsent comment" style={styles.comment}>
      <QueuedContentHeader
        status={status}
        offlineLabel="This posts when you reconnect"
        avatarSize={AVATAR_SIZE}
      />
      <Column gap={4} style={styles.body}>
        <Text selectable>{body}</Text>
        {rejection && (
          <>
            <ErrorText message={describeProblem(rejection)} />
            <Row gap={20} style={styles.actions}>
              <Button
                variant="text"
                label="Retry"
                onPress={() => runSave(commentOutbox.updateItem(id, { rejection: undefined }))}
              />
              <Button
                variant="text"
                color="danger"
                label="Discard"
                onPress={() => runSave(commentOutbox.removeItem(id))}
              />
            </Row>
          </>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  comment: { paddingTop: 8, paddingBottom: 12 },
  body: { marginLeft: AVATAR_SIZE + 12 },
  actions: { flexWrap: 'wrap', rowGap: 0 },
});
