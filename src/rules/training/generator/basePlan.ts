import type { Exercise, Mode, MuscleGroup } from '@/store/api/generated';

import { targetsGroup } from '../muscles';
import { ENDURANCE_SET_COUNT } from '../prescription';
import { sumPlanMinutes, type Plan, type PlanContext, type PlanEntry } from './plan';
import { selectNextExercise } from './selection';

/** Multiples of an equal share of the time, tried in order until an exercise fits. */
const SHARE_FACTORS = [1, 1.25, 1.5, Infinity];

export function listOmittedGroups(plan: Plan, { groups }: PlanContext): MuscleGroup[] {
  return groups.filter((group) => !plan.some(({ exercise }) => targetsGroup(exercise, group)));
}

export function listOmittedModes(plan: Plan, { modes }: PlanContext): Mode[] {
  return modes.filter((mode) => !plan.some((entry) => entry.mode === mode));
}

/**
 * Adds one exercise with its minimum set count. It prefers one that leaves an equal share of
 * `budgetMinutes` for every group and mode that is still omitted.
 */
function addBaseEntry(
  plan: Plan,
  context: PlanContext,
  criteria: { mode: Mode; groups: readonly MuscleGroup[]; budgetMinutes: number },
): Plan {
  const { mode, groups, budgetMinutes } = criteria;
  const remainingMinutes = budgetMinutes - sumPlanMinutes(plan);
  const setCount = mode === 'endurance' ? ENDURANCE_SET_COUNT : 1;
  const createEntry = (exercise: Exercise): PlanEntry => ({ exercise, mode, setCount });

  for (const shareFactor of SHARE_FACTORS) {
    const fitsBudget = (option: Exercise) => {
      const entry = createEntry(option);
      const nextPlan = [...plan, entry];
      const omittedCount =
        listOmittedGroups(nextPlan, context).length + listOmittedModes(nextPlan, context).length;
      const share = Math.min(shareFactor / (omittedCount + 1), 1);
      return sumPlanMinutes([entry]) <= remainingMinutes * share;
    };
    const exercise = selectNextExercise(plan, context, { mode, groups, fitsBudget });
    if (exercise) return [...plan, createEntry(exercise)];
  }
  return plan;
}

/** Selects the main exercise of every group, then of every mode. */
export function buildBasePlan(context: PlanContext, budgetMinutes: number): Plan {
  const groupModes = context.modes.filter((mode) => mode !== 'cardio');
  let plan: Plan = [];
  for (const group of context.groups) {
    for (const mode of groupModes) {
      if (!listOmittedGroups(plan, context).includes(group)) break;
      plan = addBaseEntry(plan, context, { mode, groups: [group], budgetMinutes });
    }
  }
  for (const mode of listOmittedModes(plan, context)) {
    plan = addBaseEntry(plan, context, { mode, groups: context.groups, budgetMinutes });
  }
  return plan;
}
