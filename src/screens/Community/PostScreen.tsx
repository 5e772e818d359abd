import { useEffect, useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QueuedCommentRow } from '@/components/domain/community/QueuedCommentRow';
import { OnlineTopBar } from '@/components/domain/layout/OnlineTopBar';
import { createPagingProps } from '@/components/domain/layout/pagingProps';
import { RowListScreen } from '@/components/domain/layout/RowListScreen';
import { QueryStatus } from '@/components/domain/status/QueryStatus';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { getProblem } from '@/store/api/problems';
import { commentOutbox } from '@/store/community/commentOutbox';
import { useGetPostQuery, useListCommentPagesInfiniteQuery } from '@/store/community/communityApi';
import type { Content } from '@/store/community/moderation';
import { refreshPost } from '@/store/community/postCache';

import { CommentRow } from './CommentRow';
import { CommentBar } from './Composer/CommentBar';
import { ContentMenu } from './ContentMenu';
import { PostCard } from './PostCard';

export function PostScreen({ navigation, route }: ScreenProps<'Post'>) {
  const postId = route.params.post.id;
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const inputRef = useRef<TextInput>(null);
  const { data: post = route.params.post, error } = useGetPostQuery({ id: postId });
  const query = useListCommentPagesInfiniteQuery(postId, { refetchOnMountOrArgChange: true });
  const comments = query.data?.pages.flatMap(({ items }) => items);
  const queuedComments = useAppSelector(commentOutbox.selectItems)
    .filter((queued) => queued.postId === postId && !comments?.some(({ id }) => id === queued.id))
    .reverse();
  const rows = [...queuedComments, ...(comments ?? [])];
  const [menuContent, setMenuContent] = useState<Content | null>(null);

  // Keeps the comment count, here and in the feed, equal to the list below it.
  useEffect(() => void dispatch(refreshPost(postId)), [dispatch, postId, query.data]);

  if (getProblem(error)?.code === 'notFound') {
    return (
      <Screen header={<TopBar />}>
        <EmptyView
          title="This post is gone"
          message="It was deleted, or it is hidden from you."
          action={<Button label="Back to the feed" onPress={navigation.goBack} />}
        />
        {queuedComments.length > 0 && (
          <RowGroup label="Not sent">
            {queuedComments.map((comment) => (
              <QueuedCommentRow key={comment.id} comment={comment} />
            ))}
          </RowGroup>
        )}
      </Screen>
    );
  }
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <RowListScreen
        header={<OnlineTopBar />}
        data={rows}
        renderRow={(comment) =>
          'author' in comment ? (
            <CommentRow comment={comment} onOpenMenu={setMenuContent} />
          ) : (
            <QueuedCommentRow comment={comment} />
          )
        }
        {...createPagingProps(query)}
      >
        <PostCard
          post={post}
          onOpenComments={() => inputRef.current?.focus()}
          onOpenMenu={setMenuContent}
        />
        <Text variant="overline" role="heading">
          Comments
        </Text>
        <QueryStatus
          query={query}
          hasContent={comments !== undefined}
          sectionName={queuedComments.length > 0 ? 'Comments' : undefined}
        />
        {comments && rows.length === 0 && (
          <EmptyView title="No comments yet" message="A kind word goes a long way." />
        )}
      </RowListScreen>
      <CommentBar postId={postId} inputRef={inputRef} />
      {menuContent && <ContentMenu content={menuContent} onClose={() => setMenuContent(null)} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
