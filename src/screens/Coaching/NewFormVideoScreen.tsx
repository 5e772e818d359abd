import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { DiscardGuard } from '@/components/domain/layout/DiscardGuard';
import { useSave } from '@/components/domain/status/useSave';
import { ClipPlayer } from '@/components/domain/video/ClipPlayer';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { useTrainingContext } from '@/hooks/useTrainingContext';
import type { ScreenProps } from '@/navigation/routes';
import { formVideoSchema, MAX_QUESTION_LENGTH } from '@/rules/coaching/formVideo';
import { enqueueUpload } from '@/store/media/uploads';

export function NewFormVideoScreen({ navigation, route }: ScreenProps<'NewFormVideo'>) {
  const { file, exerciseId } = route.params;
  const { getExercise } = useTrainingContext();
  const { runSave, isSaving } = useSave();
  const [isSaved, setIsSaved] = useState(false);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(formVideoSchema),
    defaultValues: { exerciseId: '', question: '' },
  });

  useEffect(() => {
    if (exerciseId) {
      setValue('exerciseId', exerciseId, { shouldValidate: true });
    }
  }, [exerciseId, setValue]);

  const queueVideo = handleSubmit((values) => {
    const details = { ...values, question: values.question || undefined };
    runSave(enqueueUpload('formVideo', file, details), () => setIsSaved(true));
  });

  return (
    <Screen
      header={
        <TopBar exit="close">
          <Text variant="cardTitle" role="heading" style={styles.title}>
            New video
          </Text>
        </TopBar>
      }
      footer={
        <>
          <ErrorText message={formState.errors.exerciseId?.message} />
          <Button label="Send to coach" isBusy={isSaving || isSaved} onPress={queueVideo} />
        </>
      }
    >
      <ClipPlayer uri={file.uri} />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="barbell" color="physical" />}
          title={exerciseId ? getExercise(exerciseId).name : 'Choose exercise'}
          titleColor={formState.errors.exerciseId && 'danger'}
          onPress={() => navigation.navigate('FormVideoExercise', { file })}
        />
      </RowGroup>
      <FormTextField
        control={control}
        name="question"
        label="Question (optional)"
        placeholder="What should your coach look at?"
        maxCharacterCount={MAX_QUESTION_LENGTH}
        multiline
      />
      <DiscardGuard hasChanges isSaved={isSaved} />
    </Screen>
  );
}

const styles = StyleSheet.create({ title: { marginRight: 40 } });
