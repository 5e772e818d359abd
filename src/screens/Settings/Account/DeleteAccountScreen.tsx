import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { OnlineTopBar } from '@/components/domain/layout/OnlineTopBar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/ErrorText';
import { FormPasswordField } from '@/components/ui/FormPasswordField';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { useServerSubmit } from '@/hooks/useServerSubmit';
import { useSessionManager } from '@/hooks/useServices';
import { passwordConfirmationSchema } from '@/rules/account/forms';

const DELETED_ITEMS: { icon: IconName; text: string }[] = [
  { icon: 'barbell-outline', text: 'Workouts, journal, sessions and streaks' },
  { icon: 'images-outline', text: 'Photos, videos and health data' },
  { icon: 'people-outline', text: 'Posts, comments and messages' },
  { icon: 'phone-portrait-outline', text: 'Drafts and downloads on this phone' },
];

export function DeleteAccountScreen() {
  const sessionManager = useSessionManager();
  const form = useForm({
    resolver: zodResolver(passwordConfirmationSchema),
    defaultValues: { password: '' },
  });
  const { submitForm, isSubmitting, formError } = useServerSubmit(form, (confirmation) =>
    sessionManager.deleteAccount(confirmation),
  );

  return (
    <Screen
      header={<OnlineTopBar />}
      footer={
        <>
          <ErrorText message={formError} />
          <Button
            label="Delete my account"
            color="danger"
            isBusy={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScreenTitle
        title="Delete account"
        description="This happens at once and cannot be undone. Export first if you want to keep a copy."
      />
      <FormPasswordField
        control={form.control}
        name="password"
        label="Password"
        hint="To confirm that it’s you"
        autoComplete="current-password"
        enterKeyHint="done"
      />
      <Card style={{ gap: 12 }}>
        <Text variant="overline" role="heading">
          What is deleted
        </Text>
        {DELETED_ITEMS.map(({ icon, text }) => (
          <Row key={text}>
            <Icon name={icon} size={20} color="danger" />
            <Text style={{ flex: 1 }}>{text}</Text>
          </Row>
        ))}
      </Card>
    </Screen>
  );
}
