import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { PillarRing } from '@/components/domain/pillars/PillarRing';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { LandscapeBanner } from '@/components/ui/LandscapeBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { TopBar } from '@/components/ui/TopBar';
import { useServerSubmit } from '@/hooks/useServerSubmit';
import type { ScreenProps } from '@/navigation/routes';
import { credentialsSchema } from '@/rules/credentials';
import { useSendVerificationCodeMutation } from '@/store/session/authApi';
import { ACCENT_SCENES } from '@/theme/scenes';

import { CredentialsFields } from './CredentialsFields';

const TITLES = { signUp: 'Create your account', passwordReset: 'Reset your password' };

/** The first step of both sign-up and password reset. */
export function NewCredentialsScreen({ navigation, route }: ScreenProps<'NewCredentials'>) {
  const { purpose, email } = route.params;
  const [sendVerificationCode] = useSendVerificationCodeMutation();
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email, password: '' },
  });
  const { submitForm, isSubmitting, formError } = useServerSubmit(form, async (credentials) => {
    await sendVerificationCode({
      verificationCodeRequest: { email: credentials.email, purpose },
    }).unwrap();
    navigation.navigate('ConfirmCode', { purpose, credentials });
  });

  return (
    <Screen
      header={<TopBar />}
      footer={
        <>
          <ErrorText message={formError} />
          <Button label="Send code" isBusy={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <LandscapeBanner scene={ACCENT_SCENES.physical} emblem={<PillarRing size={34} />} />
      <ScreenTitle
        title={TITLES[purpose]}
        description="We’ll email you a code to confirm the address is yours."
      />
      <CredentialsFields form={form} isNewPassword onSubmit={submitForm} />
    </Screen>
  );
}
