import type { Exercise, Mode, MuscleGroup, Prescription } from '@/store/api/generated';

import { isEligible, isWithinExperience, type Restrictions } from './eligibility';
import { buildBasePlan, listOmittedGroups, listOmittedModes } from './generator/basePlan';
import { fillPlan } from './generator/fillPlan';
import {
  GROUP_ORDER,
  MODE_ORDER,
  sortPlan,
  sumPlanMinutes,
  TOLERANCE_MINUTES,
  type Plan,
  type PlanContext,
} from './generator/plan';
import { varyPlan } from './generator/varyPlan';
import { listPrimaryGroups, targetsGroup } from './muscles';
import { estimateTotalMinutes, prescribeExercise, type TrainingProfile } from './prescription';
import { buildWarmUpForGroups, MAX_WARM_UP_MINUTES } from './warmUp';

export const TARGET_MINUTES_OPTIONS = [20, 35, 50, 65] as const;
export const DEFAULT_TARGET_MINUTES = 50;

export type WorkoutRequest = Restrictions &
  TrainingProfile & {
    exercises: readonly Exercise[];
    /** Empty means the whole body. */
    muscles: readonly MuscleGroup[];
    /** Empty means strength. */
    modes: readonly Mode[];
    targetMinutes: number;
    /** An integer that varies the accessory work. Zero selects the staples. */
    seed: number;
  };

/** `selection`: the chosen muscles and modes have too few exercises even without restrictions. */
export type ShortfallReason = 'injuries' | 'equipment' | 'selection';

export type GeneratedWorkout = {
  warmUp: Prescription[];
  main: Prescription[];
  /** Whole minutes, the warm-up included. */
  estimatedMinutes: number;
  /** Present when the workout is more than five minutes under `targetMinutes`. */
  shortfallReason?: ShortfallReason;
  /** Chosen groups for which no eligible exercise fits. */
  omittedMuscles: MuscleGroup[];
  /** Chosen modes for which no eligible exercise fits. */
  omittedModes: Mode[];
};

function createPlanContext(request: WorkoutRequest): PlanContext {
  const { exercises, muscles, modes, goals, experience } = request;
  return {
    goals,
    experience,
    candidates: exercises.filter(
      (exercise) => isEligible(exercise, request) && isWithinExperience(exercise, experience),
    ),
    groups: GROUP_ORDER.filter((group) => muscles.length === 0 || muscles.includes(group)),
    modes: modes.length === 0 ? ['strength'] : MODE_ORDER.filter((mode) => modes.includes(mode)),
  };
}

function buildPlanWarmUp(
  plan: Plan,
  context: PlanContext,
  restrictions: Restrictions,
): Prescription[] {
  const planned = plan.map(({ exercise }) => exercise);
  const chosenGroups = context.groups.filter((group) =>
    planned.some((exercise) => targetsGroup(exercise, group)),
  );
  // Steady cardio alone may target none of the chosen groups.
  const groups = chosenGroups.length > 0 ? chosenGroups : listPrimaryGroups(planned);
  const exercises = context.candidates.filter((exercise) => !planned.includes(exercise));
  return buildWarmUpForGroups(groups, { ...restrictions, exercises });
}

function buildWorkout(request: WorkoutRequest): GeneratedWorkout {
  const { targetMinutes, seed } = request;
  const context = createPlanContext(request);
  const basePlan = buildBasePlan(context, targetMinutes + TOLERANCE_MINUTES - MAX_WARM_UP_MINUTES);
  const warmUp = buildPlanWarmUp(basePlan, context, request);
  const warmUpMinutes = estimateTotalMinutes(warmUp, context.candidates);
  const candidates = context.candidates.filter(
    ({ id }) => !warmUp.some(({ exerciseId }) => exerciseId === id),
  );
  const mainContext = { ...context, candidates };
  const staplePlan = fillPlan(basePlan, mainContext, targetMinutes - warmUpMinutes);
  const plan = varyPlan(staplePlan, basePlan, mainContext, seed);
  return {
    warmUp,
    main: sortPlan(plan).map(({ exercise, mode, setCount }) => ({
      ...prescribeExercise(exercise, [mode], context),
      setCount,
    })),
    estimatedMinutes: Math.floor(warmUpMinutes + sumPlanMinutes(plan)),
    omittedMuscles: listOmittedGroups(plan, context).filter((group) =>
      request.muscles.includes(group),
    ),
    omittedModes: listOmittedModes(plan, context),
  };
}

/** Names the restriction whose removal would lengthen the workout most. */
function findShortfallReason(request: WorkoutRequest, actualMinutes: number): ShortfallReason {
  const equipment = [...new Set(request.exercises.flatMap((exercise) => exercise.equipment))];
  const getMinutesWith = (overrides: Partial<Restrictions>) =>
    buildWorkout({ ...request, ...overrides }).estimatedMinutes;

  if (getMinutesWith({ injuries: [], equipment }) <= actualMinutes) return 'selection';
  if (request.injuries.length === 0) return 'equipment';
  return getMinutesWith({ injuries: [] }) >= getMinutesWith({ equipment })
    ? 'injuries'
    : 'equipment';
}

/** Generates a workout. Equal requests give equal workouts. */
export function generateWorkout(request: WorkoutRequest): GeneratedWorkout {
  const workout = buildWorkout(request);
  if (workout.estimatedMinutes >= request.targetMinutes - TOLERANCE_MINUTES) return workout;
  return { ...workout, shortfallReason: findShortfallReason(request, workout.estimatedMinutes) };
}
