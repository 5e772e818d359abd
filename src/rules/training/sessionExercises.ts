import type { BodyPart, Exercise, WorkoutSet } from '@/store/api/generated';

import { isEligible } from './eligibility';
import { targetsAnyGroup } from './muscles';
import { supportsMode } from './prescription';
import { rankSwaps } from './swaps';
import { replaceOpenSets } from './workoutEdits';
import { hasOpenSets, listWorkoutExercises } from './workoutExercises';
import type { TrainingContext, WorkoutHeading } from './workoutPlan';
import { getCurrentExercise, type WorkoutSession } from './workoutSession';

/** Without a `replacement`, the exercise is skipped. */
export type ExerciseSwap = { originalId: string; replacement?: Exercise };

/** Lists the eligible exercises for the workout's muscles, those of its modes first. */
export function listAddableExercises(
  workout: WorkoutHeading & { sets: readonly { exerciseId: string }[] },
  context: TrainingContext,
): Exercise[] {
  const { muscles, sets } = workout;
  const modes = workout.modes.length > 0 ? workout.modes : (['strength'] as const);
  const getRank = (exercise: Exercise) =>
    Number(modes.some((mode) => supportsMode(exercise, mode)));
  return context.exercises
    .filter((exercise) => muscles.length === 0 || targetsAnyGroup(exercise, muscles))
    .filter((exercise) => isEligible(exercise, context))
    .filter(({ id }) => !sets.some((set) => set.exerciseId === id))
    .sort((left, right) => getRank(right) - getRank(left));
}

/** Plans a swap for the current exercise, and for every other open one that loads `part`. */
export function planInjurySwaps(
  session: WorkoutSession,
  part: BodyPart,
  context: TrainingContext,
): ExerciseSwap[] {
  const entries = listWorkoutExercises(session.workout.sets);
  const currentId = getCurrentExercise(session)?.exerciseId;
  const excludedIds = entries.map(({ exerciseId }) => exerciseId);
  return entries
    .filter(hasOpenSets)
    .map(({ exerciseId }) => context.getExercise(exerciseId))
    .filter(({ id, loadsParts }) => id === currentId || loadsParts.includes(part))
    .map((original) => {
      const [replacement] = rankSwaps(original, { ...context, excludedIds, avoidedPart: part });
      if (replacement) excludedIds.push(replacement.id);
      return { originalId: original.id, replacement };
    });
}

/** Puts `newSets` in place of the open sets of `originalId`, also as the current exercise. */
export function swapOpenSets(
  session: WorkoutSession,
  originalId: string,
  newSets: WorkoutSet[],
): WorkoutSession {
  const currentId = getCurrentExercise(session)?.exerciseId;
  return {
    ...session,
    workout: replaceOpenSets(originalId, newSets)(session.workout),
    currentExerciseId: currentId === originalId ? newSets[0]?.exerciseId : currentId,
    timer: session.timer?.kind === 'rest' ? session.timer : undefined,
  };
}
