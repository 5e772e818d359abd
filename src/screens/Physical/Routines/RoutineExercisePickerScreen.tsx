import { ExerciseBrowser } from '@/components/domain/training/ExerciseBrowser';
import { useTrainingContext } from '@/hooks/useTrainingContext';
import type { ScreenProps } from '@/navigation/routes';
import { listAddableExercises } from '@/rules/training/sessionExercises';

export function RoutineExercisePickerScreen({
  navigation,
  route,
}: ScreenProps<'RoutineExercisePicker'>) {
  const { routine, excludedIds } = route.params;
  const context = useTrainingContext();
  const sets = excludedIds.map((exerciseId) => ({ exerciseId }));
  return (
    <ExerciseBrowser
      title="Add Exercise"
      exercises={listAddableExercises({ muscles: [], modes: routine.modes, sets }, context)}
      actionIcon="add-circle-outline"
      onSelect={({ id }) => navigation.popTo('RoutineEditor', { routine, addedExerciseId: id })}
    />
  );
}
