import { useSave } from '@/components/domain/status/useSave';
import { ExerciseBrowser } from '@/components/domain/training/ExerciseBrowser';
import { useTrainingContext } from '@/hooks/useTrainingContext';
import type { ScreenProps } from '@/navigation/routes';
import { formatList } from '@/rules/format';
import { listAddableExercises } from '@/rules/training/sessionExercises';
import { useFindActiveSessionQuery } from '@/store/training/queries';
import { addExercise } from '@/store/training/workouts';

import { MissingWorkoutScreen } from '../MissingWorkoutScreen';

export function AddExerciseScreen({ navigation }: ScreenProps<'AddExercise'>) {
  const context = useTrainingContext();
  const query = useFindActiveSessionQuery();
  const { runSave } = useSave();
  if (!query.data) {
    return <MissingWorkoutScreen query={query} />;
  }
  const { workout } = query.data;
  return (
    <ExerciseBrowser
      title="Add Exercise"
      scope={workout.muscles.length > 0 ? formatList(workout.muscles) : undefined}
      exercises={listAddableExercises(workout, context)}
      actionIcon="add-circle-outline"
      onSelect={(exercise) =>
        runSave(addExercise(workout.id, exercise, context), () => navigation.popTo('ActiveWorkout'))
      }
    />
  );
}
