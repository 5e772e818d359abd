import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { DiscardGuard } from '@/components/domain/DiscardGuard';
import { PendingScreen } from '@/components/domain/PendingScreen';
import { RATING_SCALES, RatingField } from '@/components/domain/RatingField';
import { RejectionNotice } from '@/components/domain/RejectionNotice';
import { useSave } from '@/components/domain/useSave';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { listOptions } from '@/components/ui/Chips';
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
    <CheckInForm checkIn={query.data} />
  );
}

function CheckInForm({ checkIn }: { checkIn: CheckIn | null }) {
  const { runSave, isSaving } = useSave();
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(dailyCheckInSchema),
    defaultValues: { note: '', ...checkIn },
  });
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
      <Card style={{ gap: 20 }}>
        {listOptions(RATING_SCALES).map((scale) => (
          <Controller
            key={scale}
            control={control}
            name={scale}
            render={({ field, fieldState }) => (
              <RatingField
                scale={scale}
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        ))}
      </Card>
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
