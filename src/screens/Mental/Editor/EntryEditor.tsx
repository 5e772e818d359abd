import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { shallowEqual } from 'react-redux';

import { DraftStatus } from '@/components/domain/status/DraftStatus';
import { useSave } from '@/components/domain/status/useSave';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import type { DraftTarget } from '@/database/journal/journalDrafts';
import { useAutosave } from '@/hooks/useAutosave';
import { useAppSelector } from '@/hooks/useStore';
import { formatDate } from '@/rules/format';
import { entryTextSchema, type EntryText } from '@/rules/journal';
import { commitJournalDraft, saveJournalDraft } from '@/store/journal/entries';
import { selectLocalDate } from '@/store/member/selectors';
import type { AppThunk } from '@/store/store';

import { EditorFooter } from './EditorFooter';
import { EntryFields } from './EntryFields';
import { GratitudeFields } from './GratitudeFields';
import { useFinishEntry } from './useFinishEntry';

/** Edits any kind of entry. `text` is that of a stored draft. */
export function EntryEditor({ text: draftText, ...target }: DraftTarget & { text?: EntryText }) {
  const { topic, original } = target;
  const navigation = useNavigation();
  const today = useAppSelector(selectLocalDate);
  const finishEntry = useFinishEntry();
  const { runSave, isSaving } = useSave();
  const [hasDraft, setHasDraft] = useState(draftText !== undefined);
  const [isClosing, setIsClosing] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const unchangedText = { title: topic.title ?? '', body: original?.body ?? '' };
  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(entryTextSchema),
    defaultValues: draftText ?? unchangedText,
  });

  function saveDraft(text: EntryText) {
    const hasChanged = !shallowEqual(text, unchangedText);
    setHasDraft(hasChanged);
    return saveJournalDraft(target, hasChanged ? text : null);
  }
  const autosaveStatus = useAutosave({ subscribe, saveDraft, isEnabled: !isSaving && !isClosing });

  function runFinalWrite(write: AppThunk, closeEditor: () => void) {
    runSave(write, () => {
      setIsClosing(true);
      closeEditor();
    });
  }
  const submitForm = handleSubmit((text) => {
    const draft = { ...target, text };
    runFinalWrite(commitJournalDraft(draft), () => finishEntry(draft));
  });

  return (
    <Screen
      header={
        <TopBar
          exit="close"
          actions={
            hasDraft && (
              <IconButton
                icon="trash-outline"
                label="Discard draft"
                color="foregroundSubtle"
                onPress={() => setIsConfirmingDiscard(true)}
                style={{ marginRight: -12 }}
              />
            )
          }
        >
          {hasDraft && <DraftStatus status={autosaveStatus} />}
        </TopBar>
      }
      footer={
        <EditorFooter control={control} isSaving={isSaving || isClosing} onSave={submitForm} />
      }
    >
      <Text variant="overline">{formatDate(original?.localDate ?? today, 'long')}</Text>
      {topic.kind === 'gratitude' ? (
        <GratitudeFields control={control} />
      ) : (
        <EntryFields control={control} topic={topic} />
      )}
      {isConfirmingDiscard && (
        <ConfirmationSheet
          title="Discard this draft?"
          message={
            original
              ? 'The entry stays as you last saved it.'
              : 'What you wrote here will not be kept.'
          }
          confirmLabel="Discard"
          onConfirm={() => runFinalWrite(saveJournalDraft(target, null), navigation.goBack)}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Screen>
  );
}
