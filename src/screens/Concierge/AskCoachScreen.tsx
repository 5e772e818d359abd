import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { DiscardGuard } from '@/components/domain/layout/DiscardGuard';
import { OnlineTopBar } from '@/components/domain/layout/OnlineTopBar';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useRequestIds } from '@/hooks/useRequestIds';
import { useServerSubmit } from '@/hooks/useServerSubmit';
import type { ScreenProps } from '@/navigation/routes';
import { escalationSchema, MAX_CHAT_MESSAGE_LENGTH } from '@/rules/concierge/thread';
import { useAskCoachMutation, useGetConciergeQuery } from '@/store/concierge/conciergeApi';
import { CARD_PADDING } from '@/theme/metrics';

export function AskCoachScreen({ route }: ScreenProps<'AskCoach'>) {
  const { message } = route.params;
  const concierge = useGetConciergeQuery().data;
  const getRequestId = useRequestIds();
  const [askCoach, { isSuccess }] = useAskCoachMutation();
  const form = useForm({
    resolver: zodResolver(escalationSchema),
    defaultValues: { note: '', isMessageShared: message !== undefined },
  });
  const { control, formState } = form;
  const isMessageShared = useWatch({ control, name: 'isMessageShared' });
  const { submitForm, isSubmitting, formError } = useServerSubmit(form, async ({ note }) => {
    const content = {
      note: note || undefined,
      messageId: isMessageShared ? message?.id : undefined,
    };
    await askCoach({ escalationInput: { id: getRequestId(content), ...content } }).unwrap();
  });

  return (
    <Screen
      header={<OnlineTopBar exit="close" />}
      footer={
        <>
          <ErrorText message={formError} />
          <Button label="Send to coach" isBusy={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <ScreenTitle
        title="Ask your coach"
        description={`${concierge?.coach?.displayName ?? 'Your coach'} sees only what you send from here, until it is resolved. The rest of your chat stays private.`}
      />
      {concierge && !concierge.coach && (
        <Notice
          icon="time-outline"
          message="You don’t have a coach yet. This waits until you do."
        />
      )}
      {message && (
        <RowGroup>
          <SwitchRow
            icon="chatbubble-outline"
            title="Share this message"
            isOn={isMessageShared}
            onChange={(isOn) => form.setValue('isMessageShared', isOn)}
          />
          <Text variant="quote" style={styles.quote}>
            “{message.text}”
          </Text>
        </RowGroup>
      )}
      <FormTextField
        control={control}
        name="note"
        label="Note"
        placeholder="What would you like help with?"
        maxCharacterCount={MAX_CHAT_MESSAGE_LENGTH}
        multiline
      />
      <DiscardGuard hasChanges={Boolean(formState.dirtyFields.note)} isSaved={isSuccess} />
    </Screen>
  );
}

const styles = StyleSheet.create({ quote: { paddingVertical: CARD_PADDING } });
