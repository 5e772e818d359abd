import type { Exercise, MuscleGroup, Prescription, WorkoutSet } from '@/store/api/generated';

import { isEligible, type Restrictions } from './eligibility';
import { listPrimaryGroups, targetsAnyGroup, targetsGroup } from './muscles';
import { prescribeExercise, type TrainingProfile } from './prescription';
import { isWorkingSet } from './records';
import { prescribeSwap, rankSwaps } from './swaps';

type RoutineContext = TrainingProfile & { exercises: readonly Exercise[] };

export type AdaptedRoutine = {
  prescriptions: Prescription[];
  replacements: { originalId: string; replacementId: string }[];
  /** Exercises that are unknown, or ineligible with no swap. */
  removedIds: string[];
};

const MAX_PRESCRIPTION_SET_COUNT = 20;

/** Swaps or removes the `prescriptions` that today's injuries and equipment exclude. */
export function adaptPrescriptions(
  prescriptions: readonly Prescription[],
  context: RoutineContext & Restrictions,
): AdaptedRoutine {
  const adapted: AdaptedRoutine = { prescriptions: [], replacements: [], removedIds: [] };
  const excludedIds = prescriptions.map(({ exerciseId }) => exerciseId);

  for (const prescription of prescriptions) {
    const originalId = prescription.exerciseId;
    const exercise = context.exercises.find(({ id }) => id === originalId);
    if (exercise && isEligible(exercise, context)) {
      adapted.prescriptions.push(prescription);
      continue;
    }
    const replacement = exercise && rankSwaps(exercise, { ...context, excludedIds })[0];
    if (!replacement) {
      adapted.removedIds.push(originalId);
      continue;
    }
    excludedIds.push(replacement.id);
    adapted.prescriptions.push(prescribeSwap(prescription, replacement, context));
    adapted.replacements.push({ originalId, replacementId: replacement.id });
  }
  return adapted;
}

/** Derives prescriptions from a workout's done working sets, to repeat it or save a routine. */
export function derivePrescriptions(
  sets: readonly WorkoutSet[],
  context: RoutineContext,
): Prescription[] {
  const workingSets = sets.filter(isWorkingSet).sort((left, right) => left.order - right.order);
  const exerciseIds = new Set(workingSets.map(({ exerciseId }) => exerciseId));

  return [...exerciseIds].flatMap((exerciseId) => {
    const exercise = context.exercises.find(({ id }) => id === exerciseId);
    const exerciseSets = workingSets.filter((set) => set.exerciseId === exerciseId);
    const [firstSet] = exerciseSets;
    if (!exercise || !firstSet) return [];

    const defaults = prescribeExercise(exercise, [firstSet.mode ?? exercise.mode], context);
    const target =
      exercise.loadType === 'timed'
        ? { durationSec: firstSet.durationSec ?? defaults.durationSec }
        : { targetReps: firstSet.targetReps ?? firstSet.reps ?? defaults.targetReps };
    return {
      ...defaults,
      ...target,
      setCount: Math.min(exerciseSets.length, MAX_PRESCRIPTION_SET_COUNT),
      restSec: firstSet.restSec ?? defaults.restSec,
    };
  });
}

/** Keeps the `chosenGroups` that `exercises` still train, and adds those of the other exercises. */
export function listRoutineGroups(
  chosenGroups: readonly MuscleGroup[],
  exercises: readonly Exercise[],
): MuscleGroup[] {
  const keptGroups = chosenGroups.filter((group) =>
    exercises.some((exercise) => targetsGroup(exercise, group)),
  );
  const others = exercises.filter((exercise) => !targetsAnyGroup(exercise, keptGroups));
  return [...keptGroups, ...listPrimaryGroups(others)];
}
