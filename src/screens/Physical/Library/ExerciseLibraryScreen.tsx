import { useMemo } from 'react';

import { ExerciseBrowser } from '@/components/domain/training/ExerciseBrowser';
import { useTrainingContext } from '@/hooks/useTrainingContext';
import type { ScreenProps } from '@/navigation/routes';

export function ExerciseLibraryScreen({ navigation }: ScreenProps<'ExerciseLibrary'>) {
  const { exercises } = useTrainingContext();
  const sortedExercises = useMemo(() => {
    const collator = new Intl.Collator();
    return [...exercises].sort((left, right) => collator.compare(left.name, right.name));
  }, [exercises]);
  return (
    <ExerciseBrowser
      title="Exercises"
      exercises={sortedExercises}
      onSelect={({ id }) => navigation.navigate('Exercise', { exerciseId: id })}
    />
  );
}
