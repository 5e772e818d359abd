import { useTrainingContext } from '@/hooks/useTrainingContext';
import { convertCustomExercise } from '@/rules/training/customExercise';
import type { TrainingContext } from '@/rules/training/workoutPlan';
import type { CustomExercise } from '@/store/api/generated';

/** The coach's own context and weight unit, extended to name a member's `customExercises`. */
export function useMemberTrainingContext(customExercises: CustomExercise[] = []): TrainingContext {
  const context = useTrainingContext();
  return {
    ...context,
    getExercise(exerciseId) {
      const customExercise = customExercises.find(({ id }) => id === exerciseId);
      return customExercise
        ? convertCustomExercise(customExercise)
        : context.getExercise(exerciseId);
    },
  };
}
