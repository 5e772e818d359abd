import { useMemo } from 'react';

import { ExerciseBrowser } from '@/components/domain/training/ExerciseBrowser';
import { useTrainingContext } from '@/hooks/useTrainingContext';
import type { ScreenProps } from '@/navigation/routes';
import { sortByName } from '@/rules/training/search';

export function ExerciseLibraryScreen({ navigation }: ScreenProps<'ExerciseLibrary'>) {
  const { exercises } = useTrainingContext();
  const sortedExercises = useMemo(() => sortByName(exercises), [exercises]);
  return (
    <ExerciseBrowser
      title="Exercises"
      exercises={sortedExercises}
      onSelect={({ id }) => navigation.navigate('Exercise', { exerciseId: id })}
    />
  );
}
