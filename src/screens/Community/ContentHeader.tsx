import { StyleSheet } from 'react-native';

import { AgeText } from '@/components/domain/community/AgeText';
import { MemberAvatar } from '@/components/domain/community/MemberAvatar';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { getContentKind, type Content } from '@/store/community/moderation';

interface ContentHeaderProps {
  content: Content;
  avatarSize: number;
  onOpenMenu: (content: Content) => void;
}

/** The author, age and menu button of a post or comment. */
export function ContentHeader({ content, avatarSize, onOpenMenu }: ContentHeaderProps) {
  const { author, createdAt } = content;
  return (
    <Row>
      <MemberAvatar member={author} size={avatarSize} />
      <Column isFlexible>
        <Text variant="label" numberOfLines={1}>
          {author.displayName}
        </Text>
        <AgeText instant={createdAt} />
      </Column>
      <IconButton
        icon="ellipsis-horizontal"
        color="foregroundSubtle"
        label={`Options for ${author.displayName}’s ${getContentKind(content)}`}
        onPress={() => onOpenMenu(content)}
        style={styles.menu}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ menu: { marginRight: -8 } });
