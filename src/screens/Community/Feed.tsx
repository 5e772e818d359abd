import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createPagingProps } from '@/components/domain/layout/pagingProps';
import { TabHeader } from '@/components/domain/layout/TabHeader';
import { QueryStatus } from '@/components/domain/status/QueryStatus';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyView } from '@/components/ui/EmptyView';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ListScreen } from '@/components/ui/ListScreen';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useCachedPages } from '@/hooks/useCachedResponse';
import { useAppSelector } from '@/hooks/useStore';
import { FIRST_FEED_PAGE_KEY, useListFeedPagesInfiniteQuery } from '@/store/community/communityApi';
import type { Content } from '@/store/community/moderation';
import { postOutbox } from '@/store/community/postOutbox';
import { useTheme } from '@/theme/ThemeScope';

import { ContentMenu } from './ContentMenu';
import { PostCard } from './PostCard';
import { PostDrafts } from './PostDrafts';
import { QueuedPostCard } from './QueuedPostCard';

/** `title` scrolls with the posts. */
export function Feed({ title }: { title: ReactNode }) {
  const navigation = useNavigation();
  const query = useListFeedPagesInfiniteQuery();
  const posts = useCachedPages(FIRST_FEED_PAGE_KEY, query.data?.pages)?.flatMap(
    ({ items }) => items,
  );
  const queuedPosts = useAppSelector(postOutbox.selectItems)
    .filter(({ id }) => !posts?.some((post) => post.id === id))
    .reverse();
  const [menuContent, setMenuContent] = useState<Content | null>(null);
  const openComposer = () => navigation.navigate('NewPost', {});
  return (
    <>
      <ListScreen
        header={<TabHeader />}
        data={posts}
        keyExtractor={({ id }) => id}
        renderItem={({ item: post }) => (
          <View style={styles.post}>
            <PostCard
              post={post}
              onOpenComments={() => navigation.navigate('Post', { post })}
              onOpenMenu={setMenuContent}
            />
          </View>
        )}
        {...createPagingProps(query)}
      >
        {title}
        <ComposerPrompt onPress={openComposer} />
        <PostDrafts />
        {queuedPosts.map((post) => (
          <QueuedPostCard key={post.id} post={post} />
        ))}
        <QueryStatus query={query} hasContent={posts !== undefined} skeleton={<FeedSkeleton />} />
        {posts?.length === 0 && queuedPosts.length === 0 && (
          <EmptyView
            title="It’s quiet here"
            message="Start things off with a small win or a question."
            action={<Button label="Write a post" icon="create-outline" onPress={openComposer} />}
          />
        )}
      </ListScreen>
      {menuContent && <ContentMenu content={menuContent} onClose={() => setMenuContent(null)} />}
    </>
  );
}

function ComposerPrompt({ onPress }: { onPress: () => void }) {
  const { colors } = useTheme();
  return (
    <Card onPress={onPress} style={styles.prompt}>
      <Column isFlexible>
        <Text color="foregroundMuted">Share how today went</Text>
      </Column>
      <View style={[styles.promptIcon, { backgroundColor: colors.accent }]}>
        <Icon name="create-outline" size={20} color="onAccent" />
      </View>
    </Card>
  );
}

function FeedSkeleton() {
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap={12}>
      {[44, 120, 44].map((bodyHeight, index) => (
        <Card key={index} style={styles.skeleton}>
          <Row>
            <SkeletonBlock width={40} height={40} borderRadius={20} />
            <SkeletonBlock width="45%" height={14} />
          </Row>
          <SkeletonBlock height={bodyHeight} />
          <SkeletonBlock width="35%" height={14} />
        </Card>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  post: { paddingVertical: 6 },
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
    paddingRight: 10,
  },
  promptIcon: {
    width: 40,
    height: 40,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
  },
  skeleton: { gap: 12 },
});
