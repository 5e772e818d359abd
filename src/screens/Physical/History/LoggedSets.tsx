import { useNavigation } from '@react-navigation/native';

import { SetCards } from '@/components/domain/training/SetCards';
import type { WorkoutProps } from '@/components/domain/training/workoutProps';
import type { WorkoutSet } from '@/store/api/generated';
import { useListWorkoutRecordsQuery } from '@/store/training/queries';

/** The member's own sets and records. While `isCorrecting`, each set opens its correction. */
export function LoggedSets({
  workout,
  context,
  isCorrecting,
}: WorkoutProps & { isCorrecting: boolean }) {
  const navigation = useNavigation();
  const { data: records = [] } = useListWorkoutRecordsQuery(workout);
  const openCorrection = (set: WorkoutSet, setName: string) =>
    navigation.navigate('SetCorrection', { workoutId: workout.id, set, setName });

  return (
    <SetCards
      workout={workout}
      context={context}
      recordSetIds={records.filter(({ isFirst }) => !isFirst).map(({ id }) => id)}
      onOpenExercise={(exerciseId) => navigation.navigate('Exercise', { exerciseId })}
      onCorrectSet={isCorrecting ? openCorrection : undefined}
    />
  );
}
