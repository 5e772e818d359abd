import { useNavigation } from '@react-navigation/native';
import { parseISO } from 'date-fns';
import { StyleSheet } from 'react-native';

import { SyncMarker } from '@/components/domain/status/SyncMarker';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import { formatDate } from '@/rules/format';
import { createPreview, getEntryTitle } from '@/rules/journal';
import type { JournalEntry } from '@/store/api/generated';
import { selectCatalog } from '@/store/member/selectors';

export function EntryRow({ entry, searchTerms }: { entry: JournalEntry; searchTerms: string[] }) {
  const navigation = useNavigation();
  const catalog = useAppSelector(selectCatalog);
  return (
    <ListRow
      leading={
        <Column style={styles.date}>
          <Text variant="cardTitle" color="accent">
            {parseISO(entry.localDate).getDate()}
          </Text>
          <Text variant="overline" maxFontSizeMultiplier={1.4}>
            {formatDate(entry.localDate, 'weekday')}
          </Text>
        </Column>
      }
      title={getEntryTitle(entry, catalog)}
      subtitle={createPreview(entry.kind, entry.body, searchTerms)}
      maxLineCount={1}
      trailing={null}
      onPress={() => navigation.navigate('EntryDetail', { entryId: entry.id })}
    >
      {entry.copyOfId !== undefined && (
        <Text variant="captionStrong" color="achievement">
          Copy · edited on two devices
        </Text>
      )}
      <SyncMarker collection="journalEntries" recordId={entry.id} />
    </ListRow>
  );
}

const styles = StyleSheet.create({ date: { minWidth: 36, alignItems: 'center' } });
