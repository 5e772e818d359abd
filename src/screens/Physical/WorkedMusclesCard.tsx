import { MuscleMap } from '@/components/domain/training/MuscleMap';
import type { WorkoutProps } from '@/components/domain/training/workoutProps';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { computeMuscleIntensities } from '@/rules/training/muscles';
import { isWorkingSet } from '@/rules/training/records';

export function WorkedMusclesCard({ workout, context }: WorkoutProps) {
  const exercises = workout.sets
    .filter(isWorkingSet)
    .map(({ exerciseId }) => context.getExercise(exerciseId));
  return (
    exercises.length > 0 && (
      <Card>
        <Text variant="overline">Muscles worked</Text>
        <MuscleMap intensities={computeMuscleIntensities(exercises)} />
      </Card>
    )
  );
}
