import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { DiscardGuard } from '@/components/domain/layout/DiscardGuard';
import { ProfileQuestion } from '@/components/domain/profile/ProfileQuestion';
import { useSave } from '@/components/domain/status/useSave';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { profileSchema, type ProfileAnswers } from '@/rules/profile';
import { updateProfile } from '@/store/member/profile';
import { selectUser } from '@/store/member/selectors';

export function ProfileEditorScreen({ route }: ScreenProps<'ProfileEditor'>) {
  const { field } = route.params;
  const user = useAppSelector(selectUser);
  const { runSave, isSaving } = useSave();
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit, formState } = useForm<ProfileAnswers>({
    resolver: zodResolver(profileSchema),
    defaultValues: user,
  });
  const submitForm = handleSubmit((answers) =>
    runSave(updateProfile({ [field]: answers[field] }), () => setIsSaved(true)),
  );

  return (
    <Screen
      header={<TopBar />}
      footer={<Button label="Save" isBusy={isSaving} onPress={submitForm} />}
    >
      <ProfileQuestion field={field} control={control} onSubmit={submitForm} />
      <DiscardGuard hasChanges={formState.isDirty} isSaved={isSaved} />
    </Screen>
  );
}
