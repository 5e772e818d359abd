import { useNavigation } from '@react-navigation/native';

import { QueuedCommentRow } from '@/components/domain/community/QueuedCommentRow';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAppSelector } from '@/hooks/useStore';
import { formatCount } from '@/rules/format';
import { commentOutbox } from '@/store/community/commentOutbox';
import { postOutbox } from '@/store/community/postOutbox';
import { chatOutbox } from '@/store/concierge/outbox';

/** Links to the screens of unsent posts and messages. Lists the comments, whose posts may be hidden by now. */
export function UnsentMessages() {
  const navigation = useNavigation();
  const postCount = useAppSelector(postOutbox.selectItems).length;
  const messageCount = useAppSelector(chatOutbox.selectItems).length;
  const comments = useAppSelector(commentOutbox.selectItems);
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
        {messageCount > 0 && (
          <ListRow
            leading={<IconTile icon="chatbubbles-outline" />}
            title={formatCount(messageCount, 'message')}
            subtitle="To the concierge"
            onPress={() => navigation.navigate('Concierge')}
          />
        )}
        {comments.map((comment) => (
          <QueuedCommentRow key={comment.id} comment={comment} />
        ))}
      </RowGroup>
    )
  );
}
