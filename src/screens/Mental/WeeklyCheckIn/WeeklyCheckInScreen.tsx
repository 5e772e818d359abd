import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { CheckInRatings } from '@/components/domain/checkIn/CheckInRatings';
import { PendingScreen } from '@/components/domain/layout/PendingScreen';
import { DraftStatus } from '@/components/domain/status/DraftStatus';
import { RejectionNotice } from '@/components/domain/status/RejectionNotice';
import { useSave } from '@/components/domain/status/useSave';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { useShowToast } from '@/components/ui/ToastHost';
import { TopBar } from '@/components/ui/TopBar';
import { useAutosave } from '@/hooks/useAutosave';
import { useInitialDraftQuery } from '@/hooks/useStoredValue';
import { useWeeklyCheckIn } from '@/hooks/useWeeklyCheckIn';
import {
  MAX_INTENTION_LENGTH,
  MAX_REFLECTION_LENGTH,
  weeklyCheckInSchema,
  type WeeklyAnswers,
} from '@/rules/checkIn';
import { formatDate } from '@/rules/format';
import { addLocalDays } from '@/rules/localDate';
import type { CheckIn, LocalDate } from '@/store/api/generated';
import { saveWeeklyCheckIn, WEEKLY_DRAFT_KEY } from '@/store/days/checkIns';
import { saveStoredValue } from '@/store/storedValues';

import { WeekReview } from './WeekReview';

const saveDraft = (answers: Partial<WeeklyAnswers>) => saveStoredValue(WEEKLY_DRAFT_KEY, answers);

export function WeeklyCheckInScreen() {
  const { sunday, query } = useWeeklyCheckIn();
  const draftQuery = useInitialDraftQuery(WEEKLY_DRAFT_KEY);
  const { draft } = draftQuery;
  return query.data === undefined || draft === undefined ? (
    <PendingScreen query={query.error ? query : draftQuery} />
  ) : (
    <WeeklyForm sunday={sunday} checkIn={query.data} draft={draft} />
  );
}

interface WeeklyFormProps {
  sunday: LocalDate;
  checkIn: CheckIn | null;
  draft: Partial<WeeklyAnswers> | null;
}

function WeeklyForm({ sunday, checkIn, draft }: WeeklyFormProps) {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { runSave, isSaving } = useSave();
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm({
    resolver: zodResolver(weeklyCheckInSchema),
    defaultValues: { note: '', intention: '', ...checkIn, ...draft },
  });
  const { control, subscribe, handleSubmit, formState } = form;
  const { mood, energy, soreness } = formState.errors;
  const autosaveStatus = useAutosave({ subscribe, saveDraft, isEnabled: !isSaving && !isSaved });
  const submitForm = handleSubmit((answers) =>
    runSave(saveWeeklyCheckIn(answers), () => {
      setIsSaved(true);
      navigation.goBack();
      showToast({ message: 'Saved. Your intention is on Today.' });
    }),
  );

  return (
    <Screen
      header={<TopBar exit="close" actions={<DraftStatus status={autosaveStatus} />} />}
      footer={
        <>
          <ErrorText message={(mood ?? energy ?? soreness) && 'Choose all three ratings above'} />
          <Button label="Save check-in" isBusy={isSaving || isSaved} onPress={submitForm} />
        </>
      }
    >
      <ScreenTitle
        overline={`${formatDate(addLocalDays(sunday, -6), 'short')} – ${formatDate(sunday, 'short')}`}
        title="How was your week?"
      />
      {checkIn && (
        <RejectionNotice
          collection="checkIns"
          recordId={checkIn.id}
          onDiscarded={navigation.goBack}
        />
      )}
      <WeekReview sunday={sunday} />
      <FormProvider {...form}>
        <CheckInRatings />
      </FormProvider>
      <FormTextField
        control={control}
        name="note"
        label="Reflection"
        placeholder="What went well, and what got in the way?"
        hint="Only you can read this."
        maxCharacterCount={MAX_REFLECTION_LENGTH}
        multiline
      />
      <FormTextField
        control={control}
        name="intention"
        label="Intention"
        placeholder="One thing to hold on to"
        hint="It shows on Today until next Sunday."
        maxCharacterCount={MAX_INTENTION_LENGTH}
        enterKeyHint="done"
      />
    </Screen>
  );
}
