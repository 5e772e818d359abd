import { StyleSheet } from 'react-native';

import { SignedImage } from '@/components/domain/media/SignedImage';
import { useRequestToast } from '@/components/domain/status/useRequestToast';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { formatCount } from '@/rules/format';
import type { Post } from '@/store/api/generated';
import { selectPendingLike, setPostLiked } from '@/store/community/likes';
import type { Content } from '@/store/community/moderation';
import { refreshPost } from '@/store/community/postCache';
import { TOUCH_TARGET } from '@/theme/metrics';

import { ContentHeader } from './ContentHeader';
import { PostPhotoFrame } from './PostPhotoFrame';
import { SharedBadgeCard, SharedWorkoutCard } from './SharedCards';

interface PostCardProps {
  post: Post;
  onOpenComments: () => void;
  onOpenMenu: (content: Content) => void;
}

export function PostCard({ post, onOpenComments, onOpenMenu }: PostCardProps) {
  const dispatch = useAppDispatch();
  const runRequest = useRequestToast();
  const { id, author, body, photo, workout, badge, commentCount } = post;
  const isLiked = useAppSelector((state) => selectPendingLike(state, id)) ?? post.isLiked;
  const likeCount = post.likeCount + Number(isLiked) - Number(post.isLiked);
  const likeColor = isLiked ? 'physical' : 'foregroundMuted';
  return (
    <Card style={styles.card}>
      <Column role="article" gap={8}>
        <ContentHeader content={post} avatarSize={40} onOpenMenu={onOpenMenu} />
        <Text selectable>{body}</Text>
        {photo && (
          <PostPhotoFrame photo={photo} label={`Photo from ${author.displayName}`}>
            <SignedImage image={photo} size="full" onExpired={() => dispatch(refreshPost(id))} />
          </PostPhotoFrame>
        )}
        {workout && <SharedWorkoutCard workout={workout} />}
        {badge && <SharedBadgeCard badge={badge} />}
        <Row style={styles.actions}>
          <Touchable
            aria-label={`${isLiked ? 'Unlike' : 'Like'}, ${formatCount(likeCount, 'like')}`}
            haptic="light"
            onPress={() => runRequest(() => dispatch(setPostLiked(id, !isLiked)))}
            style={styles.action}
          >
            <Icon name={isLiked ? 'heart' : 'heart-outline'} color={likeColor} />
            <Text variant="label" color={likeColor}>
              {likeCount > 0 ? likeCount.toLocaleString() : 'Like'}
            </Text>
          </Touchable>
          <Touchable
            aria-label={`Comment, ${formatCount(commentCount, 'comment')}`}
            onPress={onOpenComments}
            style={styles.action}
          >
            <Icon name="chatbubble-outline" size={20} color="foregroundMuted" />
            <Text variant="label" color="foregroundMuted">
              {commentCount > 0 ? formatCount(commentCount, 'comment') : 'Comment'}
            </Text>
          </Touchable>
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 12, paddingBottom: 6 },
  actions: { flexWrap: 'wrap', rowGap: 0, marginTop: -4 },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    minWidth: 64,
  },
});
