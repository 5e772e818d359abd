import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { OnlineTopBar } from '@/components/domain/layout/OnlineTopBar';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { FormPasswordField } from '@/components/ui/FormPasswordField';
import { Icon } from '@/components/ui/Icon';
import { LandscapeBanner } from '@/components/ui/LandscapeBanner';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { useShowToast } from '@/components/ui/ToastHost';
import { useServerSubmit } from '@/hooks/useServerSubmit';
import type { ScreenProps } from '@/navigation/routes';
import { passwordChangeSchema } from '@/rules/account/forms';
import { useChangePasswordMutation } from '@/store/account/account';
import { ACCENT_SCENES } from '@/theme/scenes';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const showToast = useShowToast();
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { submitForm, isSubmitting, formError } = useServerSubmit(form, async (passwordChange) => {
    await changePassword({ passwordChange }).unwrap();
    showToast({ message: 'Password changed' });
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <Screen
      header={<OnlineTopBar />}
      footer={
        <>
          <ErrorText message={formError} />
          <Button label="Save password" isBusy={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <LandscapeBanner
        scene={ACCENT_SCENES.mental}
        emblem={<Icon name="lock-closed-outline" size={26} color="accent" />}
      />
      <ScreenTitle
        title="Change password"
        description="You stay signed in here. Your other devices are signed out."
      />
      <FormPasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <FormPasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        hint="At least 8 characters"
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Notice
        icon="key-outline"
        message="If you don’t remember the current one, sign out and choose Forgot password."
      />
    </Screen>
  );
}
