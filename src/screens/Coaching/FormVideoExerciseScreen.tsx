import { useMemo } from 'react';

import { ExerciseBrowser } from '@/components/domain/training/ExerciseBrowser';
import { useTrainingContext } from '@/hooks/useTrainingContext';
import type { ScreenProps } from '@/navigation/routes';
import { sortByName } from '@/rules/training/search';

export function FormVideoExerciseScreen({ navigation, route }: ScreenProps<'FormVideoExercise'>) {
  const { exercises } = useTrainingContext();
  const sortedExercises = useMemo(() => sortByName(exercises), [exercises]);
  return (
    <ExerciseBrowser
      title="Which exercise?"
      exercises={sortedExercises}
      onSelect={({ id }) => navigation.popTo('NewFormVideo', { ...route.params, exerciseId: id })}
    />
  );
}
