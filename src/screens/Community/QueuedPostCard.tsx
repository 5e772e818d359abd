import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { MemberAvatar } from '@/components/domain/community/MemberAvatar';
import { useSave } from '@/components/domain/status/useSave';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/ErrorText';
import { Column, Row } from '@/components/ui/Layout';
import { StatusLabel, type StatusLabelProps } from '@/components/ui/StatusLabel';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import { describeProblem } from '@/store/api/problems';
import {
  canWithdrawPost,
  postOutbox,
  withdrawPost,
  type QueuedPost,
} from '@/store/community/postOutbox';
import { selectUser } from '@/store/member/selectors';
import type { RootState } from '@/store/rootReducer';
import { selectIsOffline } from '@/store/sync/syncSlice';

import { DraftPhotoPreview } from './Composer/DraftPhotoPreview';
import { WorkoutPreview } from './Composer/WorkoutPreview';
import { SharedBadgeCard } from './SharedCards';

const STATUS_LABELS = {
  sending: { icon: 'cloud-upload-outline', label: 'Posting', color: 'accent' },
  offline: { icon: 'cloud-offline-outline', label: 'Posts when you reconnect', color: 'accent' },
  delayed: { icon: 'time-outline', label: 'Trying again shortly', color: 'accent' },
  rejected: { icon: 'alert-circle-outline', label: 'Not posted', color: 'danger' },
} satisfies Record<string, StatusLabelProps>;

function selectStatus(state: RootState, { rejection }: QueuedPost): keyof typeof STATUS_LABELS {
  if (rejection) {
    return 'rejected';
  }
  if (selectIsOffline(state)) {
    return 'offline';
  }
  return postOutbox.selectIsSending(state) ? 'sending' : 'delayed';
}

/** The member's own post until the server confirms it. */
export function QueuedPostCard({ post }: { post: QueuedPost }) {
  const { id, subject, draft, rejection } = post;
  const navigation = useNavigation();
  const { runSave } = useSave();
  const user = useAppSelector(selectUser);
  const status = useAppSelector((state) => selectStatus(state, post));
  const editPost = () =>
    runSave(withdrawPost(id), (draftSubject) => {
      if (draftSubject) {
        navigation.navigate('NewPost', draftSubject);
      }
    });
  return (
    <Card style={styles.card}>
      <Column role="group" aria-label="Your unsent post" gap={8}>
        <Row>
          <MemberAvatar member={user} size={40} />
          <Column isFlexible>
            <Text variant="label" numberOfLines={1}>
              {user.displayName}
            </Text>
            <StatusLabel {...STATUS_LABELS[status]} />
          </Column>
        </Row>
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
