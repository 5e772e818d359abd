import { StackActions, useNavigation } from '@react-navigation/native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { JournalEntry } from '@/store/api/generated';
import { useListEntriesOnDateQuery } from '@/store/journal/queries';

/** Explains a conflict on both the copy and its original. Otherwise it renders nothing. */
export function ConflictNotice({ entry }: { entry: JournalEntry }) {
  const navigation = useNavigation();
  const { data: sameDayEntries } = useListEntriesOnDateQuery(entry.localDate);
  const copy = sameDayEntries?.find(({ copyOfId }) => copyOfId === entry.id);
  if (!copy && entry.copyOfId === undefined) {
    return null;
  }
  return (
    <Notice
      icon="copy-outline"
      color="achievement"
      message={`This entry changed on two devices. ${copy ? 'The other' : 'This'} version was kept as a copy.`}
      actions={
        copy && (
          <Button
            variant="text"
            label="Open the copy"
            onPress={() =>
              navigation.dispatch(StackActions.push('EntryDetail', { entryId: copy.id }))
            }
          />
        )
      }
    />
  );
}
