import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { ProfileQuestion } from '@/components/domain/profile/ProfileQuestion';
import { SignOutSheet } from '@/components/domain/profile/SignOutSheet';
import { useSave } from '@/components/domain/status/useSave';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { PROFILE_FIELDS, profileSchema, type ProfileAnswers } from '@/rules/profile';
import { updateProfile } from '@/store/member/profile';
import { selectUser } from '@/store/member/selectors';

import { PracticeIntroduction } from './PracticeIntroduction';

/** One step per question, then the introduction. */
const STEP_COUNT = PROFILE_FIELDS.length + 1;

export function OnboardingFlow() {
  const { localization, operatingSystem } = useServices();
  const user = useAppSelector(selectUser);
  const { runSave, isSaving } = useSave();
  const [stepIndex, setStepIndex] = useState(0);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const { control, handleSubmit, getValues } = useForm<ProfileAnswers>({
    resolver: zodResolver(profileSchema),
    defaultValues: { ...user, weightUnit: localization.getDefaultWeightUnit() },
  });
  const field = PROFILE_FIELDS[stepIndex];
  const timeZone = localization.getTimeZone() ?? user.timeZone;

  useEffect(() => {
    if (stepIndex > 0) {
      return operatingSystem.subscribeToBackButton(() => setStepIndex(stepIndex - 1));
    }
  }, [operatingSystem, stepIndex]);

  const handleBack = () =>
    stepIndex > 0 ? setStepIndex(stepIndex - 1) : setIsConfirmingSignOut(true);

  const submitStep = handleSubmit((answers) => {
    if (field) {
      setStepIndex(stepIndex + 1);
    } else {
      runSave(updateProfile({ ...answers, timeZone, isOnboarded: true }));
    }
  });

  return (
    <Screen
      // Each step starts scrolled to the top.
      key={stepIndex}
      header={
        <TopBar onExit={handleBack}>
          <ProgressBar label="Set-up" fraction={(stepIndex + 1) / STEP_COUNT} style={{ flex: 1 }} />
          <Text variant="caption" isTabular>
            {stepIndex + 1} of {STEP_COUNT}
          </Text>
        </TopBar>
      }
      footer={
        <Button label={field ? 'Continue' : 'Begin'} isBusy={isSaving} onPress={submitStep} />
      }
    >
      {field ? (
        <ProfileQuestion field={field} control={control} onSubmit={submitStep} />
      ) : (
        <PracticeIntroduction name={getValues('displayName').trim()} timeZone={timeZone} />
      )}
      {isConfirmingSignOut && <SignOutSheet onClose={() => setIsConfirmingSignOut(false)} />}
    </Screen>
  );
}
