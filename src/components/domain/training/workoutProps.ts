import type { WorkoutExercise } from '@/rules/training/workoutExercises';
import type { TrainingContext } from '@/rules/training/workoutPlan';
import type { Workout } from '@/store/api/generated';

export interface WorkoutProps {
  workout: Workout;
  context: TrainingContext;
}

export interface ExerciseProps extends WorkoutProps {
  entry: WorkoutExercise;
}
