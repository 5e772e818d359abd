import { useNavigation } from '@react-navigation/native';

import { PendingScreen } from '@/components/domain/layout/PendingScreen';
import { RejectionNotice } from '@/components/domain/status/RejectionNotice';
import { SyncMarker } from '@/components/domain/status/SyncMarker';
import { useSave } from '@/components/domain/status/useSave';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useShowToast } from '@/components/ui/ToastHost';
import { TopBar } from '@/components/ui/TopBar';
import type { ScreenProps } from '@/navigation/routes';
import type { JournalEntry } from '@/store/api/generated';
import { deleteJournalEntry, restoreJournalEntry, toEditTarget } from '@/store/journal/entries';
import { useGetEntryQuery } from '@/store/journal/queries';

import { ConflictNotice } from './ConflictNotice';
import { EntryContent } from './EntryContent';

export function EntryDetailScreen({ navigation, route }: ScreenProps<'EntryDetail'>) {
  const query = useGetEntryQuery(route.params.entryId);
  if (query.data === undefined) {
    return <PendingScreen query={query} />;
  }
  if (query.data === null) {
    return (
      <Screen header={<TopBar />}>
        {navigation.isFocused() && (
          <EmptyView title="This entry is gone" message="It is no longer in your journal." />
        )}
      </Screen>
    );
  }
  return <EntryDetail entry={query.data} />;
}

function EntryDetail({ entry }: { entry: JournalEntry }) {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { runSave, isSaving } = useSave();
  const target = toEditTarget(entry);
  const openEditor = () => navigation.navigate('JournalEditor', target);

  function deleteEntry() {
    runSave(deleteJournalEntry(entry.id), (deleted) => {
      navigation.goBack();
      if (deleted) {
        const action = { label: 'Undo', onPress: () => runSave(restoreJournalEntry(deleted)) };
        showToast({ message: 'Entry deleted', action });
      }
    });
  }

  return (
    <Screen
      header={
        <TopBar
          actions={
            <>
              <IconButton
                icon="trash-outline"
                label="Delete entry"
                color="foregroundSubtle"
                isDisabled={isSaving}
                onPress={deleteEntry}
              />
              <Button
                label="Edit"
                icon="create-outline"
                variant="outlined"
                color="accent"
                isCompact
                onPress={openEditor}
              />
            </>
          }
        />
      }
      footer={
        entry.kind === 'mindset' && (
          <Button
            label="Answer again"
            variant="outlined"
            onPress={() => navigation.navigate('JournalEditor', { topic: target.topic })}
          />
        )
      }
    >
      <RejectionNotice collection="journalEntries" recordId={entry.id} onEdit={openEditor} />
      <ConflictNotice entry={entry} />
      <EntryContent entry={entry} />
      <SyncMarker collection="journalEntries" recordId={entry.id} />
    </Screen>
  );
}
