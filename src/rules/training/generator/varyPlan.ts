import type { Exercise } from '@/store/api/generated';

import { targetsGroup } from '../muscles';
import { isResistanceMode, supportsMode } from '../prescription';
import type { Plan, PlanContext, PlanEntry } from './plan';

const MAX_VARIATION_COUNT = 3;

function isMainLift({ exercise, mode }: PlanEntry, basePlan: Plan): boolean {
  const isCompoundLift = isResistanceMode(mode) && !exercise.isolation;
  return isCompoundLift || basePlan.some((entry) => entry.exercise === exercise);
}

/** An equivalent changes neither the duration of the plan nor the groups that it covers. */
function isEquivalent(
  option: Exercise,
  { exercise, mode }: PlanEntry,
  context: PlanContext,
): boolean {
  return (
    option.movementPattern === exercise.movementPattern &&
    option.muscles[0] === exercise.muscles[0] &&
    option.loadType === exercise.loadType &&
    option.isolation === exercise.isolation &&
    option.estMinutesPerSet === exercise.estMinutesPerSet &&
    supportsMode(option, mode) &&
    context.groups.every((group) => targetsGroup(option, group) === targetsGroup(exercise, group))
  );
}

/** Replaces accessory exercises with the equivalents that `seed` selects. */
export function varyPlan(plan: Plan, basePlan: Plan, context: PlanContext, seed: number): Plan {
  const usedExercises = new Set(plan.map(({ exercise }) => exercise));
  return plan.map((entry) => {
    if (isMainLift(entry, basePlan)) return entry;
    const equivalents = context.candidates.filter(
      (option) => !usedExercises.has(option) && isEquivalent(option, entry, context),
    );
    const variations = [entry.exercise, ...equivalents].slice(0, MAX_VARIATION_COUNT);
    const exercise = variations[Math.abs(seed) % variations.length] ?? entry.exercise;
    usedExercises.add(exercise);
    return { ...entry, exercise };
  });
}
