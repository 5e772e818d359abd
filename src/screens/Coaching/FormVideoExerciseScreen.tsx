import { ExerciseBrowser } from '@/components/domain/training/ExerciseBrowser';
import { useTrainingContext } from '@/hooks/useTrainingContext';
import type { ScreenProps } from '@/navigation/routes';

export function FormVideoExerciseScreen({ navigation, route }: ScreenProps<'FormVideoExercise'>) {
  const { exercises } = useTrainingContext();
  return (
    <ExerciseBrowser
      title="Which exercise?"
      exercises={exercises}
      onSelect={({ id }) => navigation.popTo('NewFormVideo', { ...route.params, exerciseId: id })}
    />
  );
}
