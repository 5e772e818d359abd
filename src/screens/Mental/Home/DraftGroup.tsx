import { useNavigation } from '@react-navigation/native';

import { useJournalAccess } from '@/components/domain/journal/useJournalLock';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { getDraftKey } from '@/database/journal/journalDrafts';
import { useAppSelector } from '@/hooks/useStore';
import { createPreview, getEntryTitle } from '@/rules/journal';
import { useListDraftsQuery } from '@/store/journal/queries';
import { selectCatalog } from '@/store/member/selectors';

export function DraftGroup() {
  const navigation = useNavigation();
  const catalog = useAppSelector(selectCatalog);
  const access = useJournalAccess();
  const { data: drafts = [] } = useListDraftsQuery();
  if (access !== 'open' || drafts.length === 0) {
    return null;
  }
  return (
    <RowGroup label={drafts.length === 1 ? 'Unfinished draft' : 'Unfinished drafts'}>
      {drafts.map(({ text, ...target }) => (
        <ListRow
          key={getDraftKey(target).name}
          leading={<IconTile icon="document-text-outline" />}
          title={getEntryTitle({ ...target.topic, title: text.title }, catalog)}
          subtitle={createPreview(target.topic.kind, text.body) || 'No text yet'}
          maxLineCount={1}
          onPress={() => navigation.navigate('JournalEditor', target)}
        />
      ))}
    </RowGroup>
  );
}
