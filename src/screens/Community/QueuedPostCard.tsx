import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { QueuedContentHeader } from '@/components/domain/community/QueuedContentHeader';
import { useSave } from '@/components/domain/status/useSave';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/ErrorText';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import { describeProblem } from '@/store/api/problems';
import {
  canWithdrawPost,
  postOutbox,
  withdrawPost,
  type QueuedPost,
} from '@/store/community/postOutbox';

import { DraftPhotoPreview } from './Composer/DraftPhotoPreview';
import { WorkoutPreview } from './Composer/WorkoutPreview';
import { SharedBadgeCard } from './SharedCards';

/** The member's own post until the server confirms it. */
export function QueuedPostCard({ post }: { post: QueuedPost }) {
  const { id, subject, draft, rejection } = post;
  const navigation = useNavigation();
  const { runSave } = useSave();
  const status = useAppSelector((state) => postOutbox.selectStatus(state, post));
  const editPost = () =>
    runSave(withdrawPost(id), (draftSubject) => {
      if (draftSubject) {
        navigation.navigate('NewPost', draftSubject);
      }
    });
  return (
    <Card style={styles.card}>
      <Column role="group" aria-label="Your unsent post" gap={8}>
        <QueuedContentHeader
          status={status}
          offlineLabel="Posts when you reconnect"
          avatarSize={40}
        />
        <Text>{draft.body}</Text>
        {draft.photo && <DraftPhotoPreview photo={draft.photo} />}
        {subject.workoutId && <WorkoutPreview workoutId={subject.workoutId} />}
        {subject.badge && <SharedBadgeCard badge={subject.badge} />}
        <ErrorText message={rejection && describeProblem(rejection)} />
        {status !== 'sending' && canWithdrawPost(post) && (
          <Row gap={20} style={styles.actions}>
            {rejection && (
              <Button
                variant="text"
                label="Retry"
                onPress={() => runSave(postOutbox.updateItem(id, { rejection: undefined }))}
              />
            )}
            <Button variant="text" label="Edit or discard" onPress={editPost} />
          </Row>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 12 },
  actions: { flexWrap: 'wrap', rowGap: 0, marginTop: -4, marginBottom: -10 },
});
