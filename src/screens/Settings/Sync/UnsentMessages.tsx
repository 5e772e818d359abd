import { useNavigation } from '@react-navigation/native';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAppSelector } from '@/hooks/useStore';
import { formatCount } from '@/rules/format';
import { commentOutbox } from '@/store/community/commentOutbox';
import { postOutbox } from '@/store/community/postOutbox';
import { chatOutbox } from '@/store/concierge/outbox';

/** Leads to the screens on which unsent posts, comments and messages can be retried or discarded. */
export function UnsentMessages() {
  const navigation = useNavigation();
  const postCount = useAppSelector(postOutbox.selectItems).length;
  const messageCount = useAppSelector(chatOutbox.selectItems).length;
  const comments = useAppSelector(commentOutbox.selectItems);
  const commentedPosts = [...new Map(comments.map(({ post }) => [post.id, post])).values()];
  const countComments = (postId: string) =>
    comments.filter(({ post }) => post.id === postId).length;
  return (
    postCount + comments.length + messageCount > 0 && (
      <RowGroup label="Not sent yet">
        {postCount > 0 && (
          <ListRow
            leading={<IconTile icon="people-outline" />}
            title={formatCount(postCount, 'post')}
            subtitle="In Community"
            onPress={() => navigation.navigate('Tabs', { screen: 'Community' }, { pop: true })}
          />
        )}
        {commentedPosts.map((post) => (
          <ListRow
            key={post.id}
            leading={<IconTile icon="chatbubble-outline" />}
            title={formatCount(countComments(post.id), 'comment')}
            subtitle={`On ${post.author.displayName}’s post`}
            onPress={() => navigation.navigate('Post', { post })}
          />
        ))}
        {messageCount > 0 && (
          <ListRow
            leading={<IconTile icon="chatbubbles-outline" />}
            title={formatCount(messageCount, 'message')}
            subtitle="To the concierge"
            onPress={() => navigation.navigate('Concierge')}
          />
        )}
      </RowGroup>
    )
  );
}
