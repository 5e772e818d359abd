import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useSave } from '@/components/domain/status/useSave';
import { useAutosave } from '@/hooks/useAutosave';
import { useServices } from '@/hooks/useServices';
import { reflectionSchema } from '@/rules/spirit/practice';
import { commitJournalDraft, saveJournalDraft } from '@/store/journal/entries';

/** The answer to a reflection. Until it is saved, it is a journal draft, which Mental lists. */
export function useReflectionAnswer(title: string, onSaved: () => void) {
  const { createUuid } = useServices();
  const { runSave, isSaving } = useSave();
  const [draftId] = useState(createUuid);
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(reflectionSchema),
    defaultValues: { answer: '' },
  });
  const target = { topic: { kind: 'journal', title }, draftId } as const;
  const isBusy = isSaving || isSaved;

  const autosaveStatus = useAutosave({
    subscribe,
    saveDraft: ({ answer }) =>
      saveJournalDraft(target, answer.trim() ? { title, body: answer } : null),
    isEnabled: !isBusy,
  });
  const saveAnswer = handleSubmit(({ answer }) =>
    runSave(commitJournalDraft({ ...target, text: { title, body: answer } }), () => {
      setIsSaved(true);
      onSaved();
    }),
  );
  const hasAnswer = useWatch({ control, name: 'answer' }).trim() !== '';
  return { control, hasAnswer, autosaveStatus, isBusy, saveAnswer };
}
