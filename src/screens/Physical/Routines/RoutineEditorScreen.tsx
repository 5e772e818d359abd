import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { useController, useForm } from 'react-hook-form';

import { EditorScreen } from '@/components/domain/layout/EditorScreen';
import { RejectionNotice } from '@/components/domain/status/RejectionNotice';
import { getWorkoutTitle } from '@/components/domain/training/descriptions';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyView } from '@/components/ui/EmptyView';
import { ErrorText } from '@/components/ui/ErrorText';
import { FormTextField } from '@/components/ui/FormTextField';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { useTrainingContext } from '@/hooks/useTrainingContext';
import type { ScreenProps } from '@/navigation/routes';
import { routineSchema } from '@/rules/training/forms';
import { prescribeExercise } from '@/rules/training/prescription';
import { listRoutineGroups } from '@/rules/training/routines';
import type { RoutineInput } from '@/store/api/generated';
import { deleteRoutine, saveRoutine } from '@/store/training/library';

import { PrescriptionList } from './PrescriptionList';
import { RoutineOverview } from './RoutineOverview';

export function RoutineEditorScreen({ navigation, route }: ScreenProps<'RoutineEditor'>) {
  const { routine, addedExerciseId } = route.params;
  const context = useTrainingContext();
  const form = useForm({ resolver: zodResolver(routineSchema), defaultValues: routine });
  const { field, fieldState } = useController({ control: form.control, name: 'prescriptions' });
  const exercises = field.value.map(({ exerciseId }) => context.getExercise(exerciseId));
  const muscles = listRoutineGroups(routine.muscles, exercises);
  const modes = [...new Set(field.value.map(({ mode }) => mode))];

  const appendExercise = useEffectEvent((exerciseId: string) => {
    const prescription = prescribeExercise(context.getExercise(exerciseId), routine.modes, context);
    field.onChange([
      ...field.value.filter((other) => other.exerciseId !== exerciseId),
      prescription,
    ]);
    navigation.setParams({ addedExerciseId: undefined });
  });
  useEffect(() => {
    if (addedExerciseId) {
      appendExercise(addedExerciseId);
    }
  }, [addedExerciseId]);

  function openPicker() {
    const excludedIds = field.value.map(({ exerciseId }) => exerciseId);
    navigation.navigate('RoutineExercisePicker', { routine, excludedIds });
  }

  function createSave({ name, prescriptions }: Pick<RoutineInput, 'name' | 'prescriptions'>) {
    return saveRoutine({ ...routine, name, prescriptions, muscles, modes });
  }

  const removal = routine.id
    ? {
        label: 'Delete routine',
        question: 'Delete this routine?',
        consequence: 'Workouts that you logged with it stay in your history.',
        write: deleteRoutine(routine.id),
      }
    : undefined;

  return (
    <EditorScreen form={form} saveLabel="Save routine" createSave={createSave} removal={removal}>
      <ScreenTitle title={routine.id ? 'Edit routine' : 'New routine'} />
      {routine.id !== undefined && <RejectionNotice collection="routines" recordId={routine.id} />}
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Push day"
        selectTextOnFocus
      />
      {field.value.length > 0 ? (
        <>
          <Card>
            <RoutineOverview
              title={getWorkoutTitle({ muscles, modes })}
              prescriptions={field.value}
              context={context}
            />
          </Card>
          <PrescriptionList
            prescriptions={field.value}
            context={context}
            onChange={field.onChange}
          />
        </>
      ) : (
        <EmptyView title="No exercises yet" message="Add them in the order that you train." />
      )}
      <ErrorText message={fieldState.error?.message} />
      <Button variant="outlined" icon="add" label="Add Exercise" onPress={openPicker} />
    </EditorScreen>
  );
}
