import { useNavigation } from '@react-navigation/native';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { getPostDraftKey, useListPostDraftsQuery } from '@/store/community/postDrafts';

/** Every post that was begun and not sent, those that share a workout or a badge included. */
export function PostDrafts() {
  const navigation = useNavigation();
  const { data = [] } = useListPostDraftsQuery();
  const drafts = data.filter(({ body, photo }) => body.trim() || photo);
  return (
    drafts.length > 0 && (
      <RowGroup label="Drafts">
        {drafts.map(({ subject, body }) => (
          <ListRow
            key={getPostDraftKey(subject).name}
            leading={<IconTile icon="document-text-outline" />}
            title="Your draft"
            subtitle={body.trim() || 'A photo'}
            maxLineCount={1}
            onPress={() => navigation.navigate('NewPost', subject)}
          />
        ))}
      </RowGroup>
    )
  );
}
