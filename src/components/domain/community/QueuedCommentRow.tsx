import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSave } from '@/components/domain/status/useSave';
import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { ErrorText } from '@/components/ui/ErrorText';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import { describeProblem } from '@/store/api/problems';
import { commentOutbox, type QueuedComment } from '@/store/community/commentOutbox';

import { COMMENT_AVATAR_SIZE, commentStyles } from './commentLayout';
import { QueuedContentHeader } from './QueuedContentHeader';

/** The member's own comment until the server confirms it. */
export function QueuedCommentRow({ comment }: { comment: QueuedComment }) {
  const { id, body, rejection } = comment;
  const { runSave } = useSave();
  const status = useAppSelector((state) => commentOutbox.selectStatus(state, comment));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View role="group" aria-label="Your unsent comment" style={commentStyles.row}>
      <QueuedContentHeader
        status={status}
        offlineLabel="This posts when you reconnect"
        avatarSize={COMMENT_AVATAR_SIZE}
      />
      <Column gap={4} style={commentStyles.body}>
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
                onPress={() => setIsSheetOpen(true)}
              />
            </Row>
          </>
        )}
      </Column>
      {isSheetOpen && (
        <ConfirmationSheet
          title="Discard this comment?"
          message="What you have written will not be kept."
          confirmLabel="Discard comment"
          onConfirm={() => runSave(commentOutbox.removeItem(id))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap', rowGap: 0 },
});
