import { useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { useSave } from '@/components/domain/status/useSave';
import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import type { AppThunk } from '@/store/store';

import { DiscardGuard } from './DiscardGuard';

interface EditorScreenProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  saveLabel: string;
  createSave: (values: Output) => AppThunk;
  /** Adds a button that runs `write` after a confirmation. */
  removal?: { label: string; question: string; consequence: string; write: AppThunk };
  children: ReactNode;
}

/** A form that saves locally and then closes, and asks before unsaved changes are lost. */
export function EditorScreen<Values extends FieldValues, Output>({
  form,
  saveLabel,
  createSave,
  removal,
  children,
}: EditorScreenProps<Values, Output>) {
  const { runSave, isSaving } = useSave();
  const { isDirty } = useFormState({ control: form.control });
  const [isSaved, setIsSaved] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const saveAndClose = (write: AppThunk) => runSave(write, () => setIsSaved(true));
  const submitForm = form.handleSubmit((values) => saveAndClose(createSave(values)));

  return (
    <Screen
      header={<TopBar exit="close" />}
      footer={<Button label={saveLabel} isBusy={isSaving || isSaved} onPress={submitForm} />}
    >
      {children}
      {removal && (
        <Button
          variant="text"
          color="danger"
          label={removal.label}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {removal && isConfirming && (
        <ConfirmationSheet
          title={removal.question}
          message={removal.consequence}
          confirmLabel={removal.label}
          onConfirm={() => saveAndClose(removal.write)}
          onClose={() => setIsConfirming(false)}
        />
      )}
      <DiscardGuard hasChanges={isDirty} isSaved={isSaved} />
    </Screen>
  );
}
