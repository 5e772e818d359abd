import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { EditorScreen } from '@/components/domain/layout/EditorScreen';
import { describeSet } from '@/components/domain/training/descriptions';
import { SET_FIELDS } from '@/components/domain/training/setLabels';
import { Column, Row } from '@/components/ui/Layout';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { TextField } from '@/components/ui/TextField';
import { useTrainingContext } from '@/hooks/useTrainingContext';
import type { ScreenProps } from '@/navigation/routes';
import { createSetSchema } from '@/rules/training/forms';
import type { SetValues } from '@/rules/training/overload';
import { FIELDS_BY_LOAD_TYPE, formatSetField } from '@/rules/training/setFields';
import { removeSet, updateSet } from '@/rules/training/workoutEdits';
import { editWorkout } from '@/store/training/writeSession';

import { ExerciseSummaryCard } from '../ExerciseCards';

export function SetCorrectionScreen({ route }: ScreenProps<'SetCorrection'>) {
  const { workoutId, set, setName } = route.params;
  const context = useTrainingContext();
  const { unit } = context;
  const exercise = context.getExercise(set.exerciseId);
  const fields = FIELDS_BY_LOAD_TYPE[exercise.loadType];
  const form = useForm({
    resolver: zodResolver(createSetSchema(unit)),
    defaultValues: Object.fromEntries(
      fields.map((field) => [field, formatSetField(field, set, unit)]),
    ),
  });

  /** An unedited weight keeps its stored value, which the field shows rounded. */
  function createCorrection(values: SetValues) {
    const weightKg = form.getFieldState('weightKg').isDirty ? values.weightKg : set.weightKg;
    return editWorkout(workoutId, updateSet(set.id, { ...values, weightKg }));
  }

  return (
    <EditorScreen
      form={form}
      saveLabel="Save correction"
      createSave={createCorrection}
      removal={{
        label: 'Remove set',
        question: 'Remove this set?',
        consequence: 'It leaves this workout, your records and your hints.',
        write: editWorkout(workoutId, removeSet(set.id)),
      }}
    >
      <ScreenTitle title="Correct a set" description="Records and hints follow the correction." />
      <ExerciseSummaryCard
        exercise={exercise}
        overline={setName}
        caption={`Was ${describeSet(set, context)}`}
      />
      <Row style={styles.fields}>
        {fields.map((name) => (
          <Column key={name} isFlexible>
            <Controller
              control={form.control}
              name={name}
              render={({ field, fieldState }) => (
                <TextField
                  ref={field.ref}
                  variant="figure"
                  label={name === 'weightKg' ? `Weight in ${unit}` : SET_FIELDS[name].label}
                  inputMode={SET_FIELDS[name].inputMode}
                  value={field.value ?? ''}
                  onChangeText={field.onChange}
                  error={fieldState.error?.message}
                  selectTextOnFocus
                  style={styles.input}
                />
              )}
            />
          </Column>
        ))}
      </Row>
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  input: { minHeight: 88, paddingHorizontal: 4, textAlign: 'center' },
});
