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
import { useSessionManager } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';
import { credentialsSchema } from '@/rules/credentials';
import type { CodePurpose } from '@/store/api/generated';
import { useCreateAuthSessionMutation } from '@/store/session/authApi';
import { ACCENT_SCENES } from '@/theme/scenes';

import { CredentialsFields } from './CredentialsFields';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const sessionManager = useSessionManager();
  const [createAuthSession] = useCreateAuthSessionMutation();
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });
  const { submitForm, isSubmitting, formError } = useServerSubmit(form, async (credentials) => {
    await sessionManager.signIn(await createAuthSession({ credentials }).unwrap());
  });
  const openNewCredentials = (purpose: CodePurpose) =>
    navigation.navigate('NewCredentials', { purpose, email: form.getValues('email') });

  return (
    <Screen
      header={
        <TopBar
          actions={
            <Button
              variant="text"
              label="Create account"
              onPress={() => openNewCredentials('signUp')}
            />
          }
        />
      }
      footer={
        <>
          <ErrorText message={formError} />
          <Button label="Sign in" isBusy={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <LandscapeBanner scene={ACCENT_SCENES.brand} emblem={<PillarRing size={34} />} />
      <ScreenTitle
        title="Welcome"
        description="Sign in to your practice, or create an account to begin one."
      />
      <CredentialsFields form={form} onSubmit={submitForm} />
      <Button
        variant="text"
        isCompact
        label="Forgot password"
        onPress={() => openNewCredentials('passwordReset')}
        style={{ alignSelf: 'flex-start', marginTop: -8 }}
      />
    </Screen>
  );
}
