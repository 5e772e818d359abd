import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { CheckInRatings } from '@/components/domain/checkIn/CheckInRatings';
import { JournalLockGuard } from '@/components/domain/journal/JournalLockGuard';
import { DiscardGuard } from '@/components/domain/layout/DiscardGuard';
import { PendingScreen } from '@/components/domain/layout/PendingScreen';
import { RejectionNotice } from '@/components/domain/status/RejectionNotice';
import { useSave } from '@/components/domain/status/useSave';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { TopBar } from '@/components/ui/TopBar';
import { useAppSelector } from '@/hooks/useStore';
import { dailyCheckInSchema, MAX_DAILY_NOTE_LENGTH } from '@/rules/checkIn';
import type { CheckIn } from '@/store/api/generated';
import { saveCheckIn, useFindCheckInQuery } from '@/store/days/checkIns';
import { selectLocalDate } from '@/store/member/selectors';

export function DailyCheckInScreen() {
  const query = useFindCheckInQuery({ kind: 'daily', localDate: useAppSelector(selectLocalDate) });
  return query.data === undefined ? (
    <PendingScreen query={query} />
  ) : (
    <GuardedCheckInForm checkIn={query.data} />
  );
}

/** The journal lock covers a note that was stored before the screen opened. */
function GuardedCheckInForm({ checkIn }: { checkIn: CheckIn | null }) {
  const [hadNote] = useState(Boolean(checkIn?.note));
  const form = <CheckInForm checkIn={checkIn} />;
  return hadNote ? <JournalLockGuard>{form}</JournalLockGuard> : form;
}

function CheckInForm({ checkIn }: { checkIn: CheckIn | null }) {
  const { runSave, isSaving } = useSave();
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm({
    resolver: zodResolver(dailyCheckInSchema),
    defaultValues: { note: '', ...checkIn },
  });
  const { control, handleSubmit, formState } = form;
  const submitForm = handleSubmit((answers) =>
    runSave(saveCheckIn({ kind: 'daily', ...answers }), () => setIsSaved(true)),
  );

  return (
    <Screen
      header={<TopBar exit="close" />}
      footer={<Button label="Save check-in" isBusy={isSaving} onPress={submitForm} />}
    >
      <ScreenTitle overline="Daily check-in" title="How are you today?" />
      {checkIn && (
        <RejectionNotice
          collection="checkIns"
          recordId={checkIn.id}
          onDiscarded={() => setIsSaved(true)}
        />
      )}
      <FormProvider {...form}>
        <CheckInRatings />
      </FormProvider>
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="Anything worth remembering"
        hint="Only you can read this."
        maxCharacterCount={MAX_DAILY_NOTE_LENGTH}
        multiline
      />
      <DiscardGuard hasChanges={Object.keys(formState.dirtyFields).length > 0} isSaved={isSaved} />
    </Screen>
  );
}
