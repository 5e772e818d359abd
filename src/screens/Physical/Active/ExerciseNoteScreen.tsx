import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { EditorScreen } from '@/components/domain/layout/EditorScreen';
import { describeMuscles } from '@/components/domain/training/descriptions';
import { MODE_LABELS } from '@/components/domain/training/trainingLabels';
import { FormTextField } from '@/components/ui/FormTextField';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { useTrainingContext } from '@/hooks/useTrainingContext';
import type { ScreenProps } from '@/navigation/routes';
import { exerciseNoteSchema, MAX_NOTE_LENGTH } from '@/rules/training/forms';
import { setExerciseNote } from '@/rules/training/workoutEdits';
import { editWorkout } from '@/store/training/writeSession';

import { ExerciseCuesCard, ExerciseSummaryCard } from '../ExerciseCards';

export function ExerciseNoteScreen({ route }: ScreenProps<'ExerciseNote'>) {
  const { workoutId, exerciseId, note } = route.params;
  const exercise = useTrainingContext().getExercise(exerciseId);
  const form = useForm({ resolver: zodResolver(exerciseNoteSchema), defaultValues: { note } });
  return (
    <EditorScreen
      form={form}
      saveLabel="Save note"
      createSave={(values) => editWorkout(workoutId, setExerciseNote(exerciseId, values.note))}
    >
      <ScreenTitle title="Exercise note" />
      <ExerciseSummaryCard
        exercise={exercise}
        overline={MODE_LABELS[exercise.mode]}
        caption={describeMuscles(exercise.muscles)}
      />
      <FormTextField
        control={form.control}
        name="note"
        label="Note"
        placeholder="Seat height, grip, how it felt"
        hint="You’ll see it next time you do this exercise."
        maxCharacterCount={MAX_NOTE_LENGTH}
        multiline
        autoFocus
      />
      <ExerciseCuesCard exercise={exercise} />
    </EditorScreen>
  );
}
