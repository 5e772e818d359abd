import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import { EditorScreen } from '@/components/domain/layout/EditorScreen';
import { describeMuscles } from '@/components/domain/training/descriptions';
import {
  BODY_PART_LABELS,
  EQUIPMENT_LABELS,
  MUSCLE_LABELS,
} from '@/components/domain/training/trainingLabels';
import { Card } from '@/components/ui/Card';
import { MultipleChoiceChips, SingleChoiceChips } from '@/components/ui/Chips';
import { ErrorText } from '@/components/ui/ErrorText';
import { FormTextField } from '@/components/ui/FormTextField';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { useTrainingContext } from '@/hooks/useTrainingContext';
import type { ScreenProps } from '@/navigation/routes';
import {
  BLANK_CUSTOM_EXERCISE,
  convertCustomExercise,
  getDefaultLoadsParts,
  listPatternsForMuscles,
} from '@/rules/training/customExercise';
import { customExerciseSchema } from '@/rules/training/forms';
import type { MovementPattern } from '@/store/api/generated';
import { saveCustomExercise } from '@/store/training/library';

import { ExerciseSummaryCard } from '../ExerciseCards';
import { EXERCISE_MODE_LABELS, LOAD_TYPE_LABELS, MOVEMENT_LABELS } from './customExerciseLabels';

export function CustomExerciseScreen({ route }: ScreenProps<'CustomExercise'>) {
  const { exercise } = route.params;
  const { exercises } = useTrainingContext();
  const form = useForm({ resolver: zodResolver(customExerciseSchema), defaultValues: exercise });
  const { control } = form;
  const muscles = useController({ control, name: 'muscles' });
  const { field: mode } = useController({ control, name: 'mode' });
  const { field: loadType } = useController({ control, name: 'loadType' });
  const { field: movement } = useController({ control, name: 'movementPattern' });
  const { field: loadsParts } = useController({ control, name: 'loadsParts' });
  const { field: equipment } = useController({ control, name: 'equipment' });
  const name = useWatch({ control, name: 'name' });
  const draft = convertCustomExercise({
    ...exercise,
    id: exercise.id ?? '',
    name: name.trim() || 'Your exercise',
    muscles: muscles.field.value,
  });

  const patterns = [
    ...listPatternsForMuscles(muscles.field.value, exercises),
    movement.value,
    BLANK_CUSTOM_EXERCISE.movementPattern,
  ];
  const movementOptions = Object.fromEntries(
    patterns.map((pattern) => [pattern, MOVEMENT_LABELS[pattern]]),
  ) as typeof MOVEMENT_LABELS;
  function selectMovement(pattern: MovementPattern) {
    movement.onChange(pattern);
    loadsParts.onChange(getDefaultLoadsParts(pattern));
  }
  const removal = {
    label: 'Archive exercise',
    question: 'Archive this exercise?',
    consequence: 'It leaves the library. Your logged sets stay.',
    write: saveCustomExercise({ ...exercise, isArchived: true }),
  };

  return (
    <EditorScreen
      form={form}
      saveLabel="Save exercise"
      createSave={(values) => saveCustomExercise({ ...exercise, ...values, isArchived: false })}
      removal={exercise.id && !exercise.isArchived ? removal : undefined}
    >
      <ScreenTitle title={exercise.id ? 'Edit exercise' : 'New exercise'} />
      <FormTextField control={control} name="name" label="Name" />
      <ExerciseSummaryCard
        exercise={draft}
        overline={EXERCISE_MODE_LABELS[mode.value]}
        caption={describeMuscles(draft.muscles) || 'No muscles chosen yet'}
      />
      <ChoiceCard
        title="Muscles"
        hint="Choose the main one first."
        error={muscles.fieldState.error?.message}
      >
        <MultipleChoiceChips
          label="Muscles"
          options={MUSCLE_LABELS}
          value={muscles.field.value}
          onChange={muscles.field.onChange}
        />
      </ChoiceCard>
      <ChoiceCard title="Style">
        <SingleChoiceChips
          label="Style"
          options={EXERCISE_MODE_LABELS}
          value={mode.value}
          onChange={mode.onChange}
        />
      </ChoiceCard>
      <ChoiceCard title="What you log">
        <SingleChoiceChips
          label="What you log"
          options={LOAD_TYPE_LABELS}
          value={loadType.value}
          onChange={loadType.onChange}
        />
      </ChoiceCard>
      <ChoiceCard title="Movement" hint="The closest one fills in the body parts below.">
        <SingleChoiceChips
          label="Movement"
          options={movementOptions}
          value={movement.value}
          onChange={selectMovement}
        />
      </ChoiceCard>
      <ChoiceCard title="Body parts under load" hint="It is left out while any of these hurts.">
        <MultipleChoiceChips
          label="Body parts under load"
          options={BODY_PART_LABELS}
          value={loadsParts.value}
          onChange={loadsParts.onChange}
        />
      </ChoiceCard>
      <ChoiceCard title="Equipment">
        <MultipleChoiceChips
          label="Equipment"
          options={EQUIPMENT_LABELS}
          value={equipment.value}
          onChange={equipment.onChange}
        />
      </ChoiceCard>
    </EditorScreen>
  );
}

interface ChoiceCardProps {
  title: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

function ChoiceCard({ title, hint, error, children }: ChoiceCardProps) {
  return (
    <Card style={{ gap: 4 }}>
      <Text variant="row">{title}</Text>
      {hint !== undefined && <Text variant="caption">{hint}</Text>}
      <ErrorText message={error} />
      {children}
    </Card>
  );
}
