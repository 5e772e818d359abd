import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';

import { RejectionNotice } from '@/components/domain/RejectionNotice';
import { ErrorText } from '@/components/ui/ErrorText';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import type { ScreenProps } from '@/navigation/routes';
import { formatCount } from '@/rules/format';
import { routineSchema } from '@/rules/training/forms';
import { deleteRoutine, saveRoutine } from '@/store/training/library';

import { describePrescription } from '../descriptions';
import { EditorScreen } from '../EditorScreen';
import { useTrainingContext } from '../useTrainingContext';

export function RoutineEditorScreen({ route }: ScreenProps<'RoutineEditor'>) {
  const { routine } = route.params;
  const { getExercise } = useTrainingContext();
  const form = useForm({ resolver: zodResolver(routineSchema), defaultValues: routine });
  const { field, fieldState } = useController({ control: form.control, name: 'prescriptions' });
  const removeExercise = (removedIndex: number) =>
    field.onChange(field.value.filter((_, index) => index !== removedIndex));
  const removal = routine.id
    ? {
        label: 'Delete routine',
        question: 'Delete this routine?',
        consequence: 'Workouts that you logged with it stay in your history.',
        write: deleteRoutine(routine.id),
      }
    : undefined;

  return (
    <EditorScreen
      form={form}
      saveLabel="Save routine"
      createSave={(values) => saveRoutine({ ...routine, ...values })}
      removal={removal}
    >
      <ScreenTitle title={routine.id ? 'Edit routine' : 'New routine'} />
      {routine.id !== undefined && <RejectionNotice collection="routines" recordId={routine.id} />}
      <FormTextField control={form.control} name="name" label="Name" selectTextOnFocus />
      <RowGroup label={formatCount(field.value.length, 'exercise')}>
        {field.value.map((prescription, index) => {
          const exercise = getExercise(prescription.exerciseId);
          return (
            <ListRow
              key={exercise.id}
              leading={<IconTile text={String(index + 1)} />}
              title={exercise.name}
              subtitle={describePrescription(prescription, exercise)}
              trailing={
                <IconButton
                  icon="remove-circle-outline"
                  label={`Remove ${exercise.name}`}
                  color="foregroundSubtle"
                  isDisabled={field.value.length === 1}
                  onPress={() => removeExercise(index)}
                />
              }
            />
          );
        })}
      </RowGroup>
      <ErrorText message={fieldState.error?.message} />
    </EditorScreen>
  );
}
