import type { Exercise, Mode } from '@/store/api/generated';

import {
  ENDURANCE_SET_COUNT,
  estimateMinutes,
  isSteadyCardio,
  prescribeExercise,
} from '../prescription';
import {
  sumPlanMinutes,
  TOLERANCE_MINUTES,
  type Plan,
  type PlanContext,
  type PlanEntry,
} from './plan';
import { selectNextExercise } from './selection';

/** Returns `plan` with more work in `mode`, or undefined when nothing more fits. */
type PlanExtension = (plan: Plan, mode: Mode, remainingMinutes: number) => Plan | undefined;

/** Relative shares of the time in a workout that mixes modes. */
const MODE_WEIGHTS: Record<Mode, number> = {
  strength: 5,
  endurance: 4,
  cardio: 2.5,
  mobility: 1,
  flex: 1,
};
const MAX_UNDERRUN_MINUTES = 2;
const MAX_SET_COUNT = 5;
const MAX_DRILL_SET_COUNT = 4;
const MAX_STEADY_CARDIO_SET_COUNT = 10;

function getInitialSetCount(exercise: Exercise, mode: Mode): number {
  if (mode === 'endurance') return ENDURANCE_SET_COUNT;
  return isSteadyCardio(exercise) ? 1 : 2;
}

function getStandardSetCount({ exercise, mode }: PlanEntry, context: PlanContext): number {
  return prescribeExercise(exercise, [mode], context).setCount;
}

function getMaxSetCount(entry: PlanEntry, context: PlanContext): number {
  if (entry.mode === 'endurance') return ENDURANCE_SET_COUNT;
  if (entry.mode === 'mobility' || entry.mode === 'flex') return MAX_DRILL_SET_COUNT;
  if (isSteadyCardio(entry.exercise)) return MAX_STEADY_CARDIO_SET_COUNT;
  return Math.min(getStandardSetCount(entry, context) + 1, MAX_SET_COUNT);
}

/** Creates an extension that adds a set to the entry with the fewest, up to its limit. */
function createSetExtension(getSetLimit: (entry: PlanEntry) => number): PlanExtension {
  return (plan, mode, remainingMinutes) => {
    const [selected] = plan
      .filter((entry) => entry.mode === mode && entry.setCount < getSetLimit(entry))
      .filter(({ exercise }) => exercise.estMinutesPerSet <= remainingMinutes)
      .sort((left, right) => left.setCount - right.setCount);
    if (!selected) return undefined;
    return plan.map((entry) =>
      entry === selected ? { ...entry, setCount: entry.setCount + 1 } : entry,
    );
  };
}

function createExerciseExtension(context: PlanContext): PlanExtension {
  return (plan, mode, remainingMinutes) => {
    const fitsBudget = (option: Exercise) =>
      estimateMinutes(option, getInitialSetCount(option, mode)) <= remainingMinutes;
    const exercise = selectNextExercise(plan, context, {
      mode,
      groups: context.groups,
      fitsBudget,
    });
    return exercise && [...plan, { exercise, mode, setCount: getInitialSetCount(exercise, mode) }];
  };
}

/** Repeatedly extends the mode that is furthest below its share, until none can be extended. */
function extendUntilFull(
  initialPlan: Plan,
  modes: readonly Mode[],
  budgetMinutes: number,
  extendPlan: PlanExtension,
): Plan {
  const openModes = new Set(modes);
  let plan = initialPlan;
  const getUsedShare = (mode: Mode) =>
    sumPlanMinutes(plan.filter((entry) => entry.mode === mode)) / MODE_WEIGHTS[mode];

  while (sumPlanMinutes(plan) < budgetMinutes - MAX_UNDERRUN_MINUTES) {
    const [mode] = [...openModes].sort((left, right) => getUsedShare(left) - getUsedShare(right));
    if (!mode) break;
    const remainingMinutes = budgetMinutes + TOLERANCE_MINUTES - sumPlanMinutes(plan);
    const extendedPlan = extendPlan(plan, mode, remainingMinutes);
    if (extendedPlan) plan = extendedPlan;
    else openModes.delete(mode);
  }
  return plan;
}

/**
 * Fills `budgetMinutes`. Each exercise reaches its standard set count before another is added,
 * and extra sets are added only after the templates are exhausted.
 */
export function fillPlan(basePlan: Plan, context: PlanContext, budgetMinutes: number): Plan {
  const addStandardSet = createSetExtension((entry) => getStandardSetCount(entry, context));
  const addExtraSet = createSetExtension((entry) => getMaxSetCount(entry, context));
  const addExercise = createExerciseExtension(context);
  const addStandardWork: PlanExtension = (...args) =>
    addStandardSet(...args) ?? addExercise(...args);

  const standardPlan = extendUntilFull(basePlan, context.modes, budgetMinutes, addStandardWork);
  return extendUntilFull(standardPlan, context.modes, budgetMinutes, addExtraSet);
}
