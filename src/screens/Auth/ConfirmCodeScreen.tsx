import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { FormTextField } from '@/components/ui/FormTextField';
import { Icon } from '@/components/ui/Icon';
import { LandscapeBanner } from '@/components/ui/LandscapeBanner';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { useShowToast } from '@/components/ui/ToastHost';
import { TopBar } from '@/components/ui/TopBar';
import { useServerSubmit } from '@/hooks/useServerSubmit';
import { useSessionManager } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';
import { verificationCodeSchema } from '@/rules/credentials';
import { describeError } from '@/store/api/problems';
import {
  useCreateAccountMutation,
  useResetPasswordMutation,
  useSendVerificationCodeMutation,
} from '@/store/session/authApi';
import { ACCENT_SCENES } from '@/theme/scenes';

export function ConfirmCodeScreen({ route }: ScreenProps<'ConfirmCode'>) {
  const { purpose, credentials } = route.params;
  const sessionManager = useSessionManager();
  const showToast = useShowToast();
  const [createAccount] = useCreateAccountMutation();
  const [resetPassword] = useResetPasswordMutation();
  const [sendVerificationCode, { isLoading: isResending }] = useSendVerificationCodeMutation();
  const form = useForm({
    resolver: zodResolver(verificationCodeSchema),
    defaultValues: { code: '' },
  });

  const { submitForm, isSubmitting, formError } = useServerSubmit(form, async ({ code }) => {
    const redeemCode = purpose === 'signUp' ? createAccount : resetPassword;
    const session = await redeemCode({ credentialsWithCode: { ...credentials, code } }).unwrap();
    await sessionManager.signIn(session);
  });

  async function resendCode() {
    const { error } = await sendVerificationCode({
      verificationCodeRequest: { email: credentials.email, purpose },
    });
    showToast({ message: error ? describeError(error) : 'A new email is on its way.' });
  }

  return (
    <Screen
      header={<TopBar />}
      footer={
        <>
          <ErrorText message={formError} />
          <Button label="Confirm" isBusy={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <LandscapeBanner
        scene={ACCENT_SCENES.mental}
        emblem={<Icon name="mail-unread-outline" size={26} color="accent" />}
      />
      <ScreenTitle
        title="Check your email"
        description={`We wrote to ${credentials.email}. A code works for 15 minutes.`}
      />
      <FormTextField
        control={form.control}
        name="code"
        label="6-digit code"
        variant="code"
        placeholder="······"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submitForm}
      />
      <Button
        variant="text"
        isCompact
        label="Send a new code"
        isBusy={isResending}
        onPress={resendCode}
        style={styles.resend}
      />
      <Notice
        icon="search-outline"
        message="If nothing arrives in a minute, look in your spam folder, or go back and check the address."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  resend: { alignSelf: 'flex-start', marginTop: -8 },
});
