import { View } from 'react-native';

import { COMMENT_AVATAR_SIZE, commentStyles } from '@/components/domain/community/commentLayout';
import { Text } from '@/components/ui/Text';
import type { Comment } from '@/store/api/generated';
import type { Content } from '@/store/community/moderation';

import { ContentHeader } from './ContentHeader';

interface CommentRowProps {
  comment: Comment;
  onOpenMenu: (content: Content) => void;
}

export function CommentRow({ comment, onOpenMenu }: CommentRowProps) {
  return (
    <View style={commentStyles.row}>
      <ContentHeader content={comment} avatarSize={COMMENT_AVATAR_SIZE} onOpenMenu={onOpenMenu} />
      <Text selectable style={commentStyles.body}>
        {comment.body}
      </Text>
    </View>
  );
}
