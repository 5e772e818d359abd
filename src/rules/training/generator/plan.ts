import type { Exercise, Mode, MuscleGroup } from '@/store/api/generated';

import { getPrimaryGroup } from '../muscles';
import { estimateMinutes, isResistanceMode, type TrainingProfile } from '../prescription';

export type PlanEntry = { exercise: Exercise; mode: Mode; setCount: number };
/** The main block while it is being built. */
export type Plan = readonly PlanEntry[];

export type PlanContext = TrainingProfile & {
  /** The exercises that the member can do, in catalog order. */
  candidates: readonly Exercise[];
  groups: readonly MuscleGroup[];
  modes: readonly Mode[];
};

/** The allowed difference between a workout's estimate and its target. */
export const TOLERANCE_MINUTES = 5;
export const MODE_ORDER: readonly Mode[] = ['strength', 'endurance', 'cardio', 'mobility', 'flex'];
/** Largest first, so that the most demanding lifts are done with the least fatigue. */
export const GROUP_ORDER: readonly MuscleGroup[] = [
  'legs',
  'glutes',
  'chest',
  'back',
  'shoulders',
  'arms',
  'core',
];

export function sumPlanMinutes(plan: Plan): number {
  return plan.reduce((total, entry) => total + estimateMinutes(entry.exercise, entry.setCount), 0);
}

/** Grip and trunk work go last, because every other lift depends on both. */
function getRankWithinMode({ exercise, mode }: PlanEntry): number {
  if (!isResistanceMode(mode) || !exercise.isolation) return 0;
  return getPrimaryGroup(exercise) === 'core' || exercise.muscles[0] === 'forearms' ? 2 : 1;
}

export function sortPlan(plan: Plan): Plan {
  return [...plan].sort(
    (left, right) =>
      MODE_ORDER.indexOf(left.mode) - MODE_ORDER.indexOf(right.mode) ||
      getRankWithinMode(left) - getRankWithinMode(right),
  );
}
