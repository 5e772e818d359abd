import { skipToken } from '@reduxjs/toolkit/query';

import { useTrainingContext } from '@/hooks/useTrainingContext';
import { computeVolumeKg, isWorkingSet } from '@/rules/training/records';
import { useFindWorkoutQuery, useListWorkoutRecordsQuery } from '@/store/training/queries';

import { SharedWorkoutCard } from '../SharedCards';

/** The card that sharing one of the member's own workouts adds to a post. */
export function WorkoutPreview({ workoutId }: { workoutId: string }) {
  const { data: workout } = useFindWorkoutQuery(workoutId);
  const { data: records = [] } = useListWorkoutRecordsQuery(workout ?? skipToken);
  const { getExercise } = useTrainingContext();
  if (!workout) {
    return null;
  }
  const { sets, startedAt, endedAt = startedAt } = workout;
  const totals = {
    durationSec: (Date.parse(endedAt) - Date.parse(startedAt)) / 1000,
    volumeKg: computeVolumeKg(
      sets,
      sets.map(({ exerciseId }) => getExercise(exerciseId)),
    ),
    setCount: sets.filter(isWorkingSet).length,
    recordCount: records.filter(({ isFirst }) => !isFirst).length,
  };
  return <SharedWorkoutCard workout={{ ...workout, ...totals }} />;
}
