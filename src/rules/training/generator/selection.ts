import type { Exercise, Mode, MuscleGroup } from '@/store/api/generated';

import { getPrimaryGroup, targetsAnyGroup, targetsGroup } from '../muscles';
import { isResistanceMode, isSteadyCardio, supportsMode } from '../prescription';
import type { Plan, PlanContext } from './plan';
import { CARDIO_TEMPLATE, RESISTANCE_TEMPLATES, type Template } from './templates';

type SelectionCriteria = {
  mode: Mode;
  groups: readonly MuscleGroup[];
  fitsBudget: (exercise: Exercise) => boolean;
};

/** Lists the `options` for the first slot that `planned` leaves open and that has any. */
function listSlotOptions(template: Template, options: Exercise[], planned: Exercise[]): Exercise[] {
  const unassignedPatterns = planned.map(({ movementPattern }) => movementPattern);
  for (const pattern of template) {
    const index = unassignedPatterns.indexOf(pattern);
    if (index >= 0) {
      unassignedPatterns.splice(index, 1);
      continue;
    }
    const matches = options.filter(({ movementPattern }) => movementPattern === pattern);
    if (matches.length > 0) return matches;
  }
  return [];
}

/** Narrows `options` to those that satisfy `predicate`, unless none does. */
function preferMatching(options: Exercise[], predicate: (option: Exercise) => boolean): Exercise[] {
  const matches = options.filter(predicate);
  return matches.length > 0 ? matches : options;
}

function preferPrimaryGroups(options: Exercise[], groups: readonly MuscleGroup[]): Exercise[] {
  return preferMatching(options, (option) =>
    groups.some((group) => group === getPrimaryGroup(option)),
  );
}

/** Steady cardio is whole-body work, so it qualifies for every selection except arms alone. */
function listCardioOptions(
  groups: readonly MuscleGroup[],
  options: Exercise[],
  planned: Exercise[],
): Exercise[] {
  const allowsWholeBody = groups.some((group) => group !== 'arms');
  const isTargeted = (exercise: Exercise) => targetsAnyGroup(exercise, groups);
  const qualified = options.filter(
    (exercise) => isTargeted(exercise) || (allowsWholeBody && isSteadyCardio(exercise)),
  );
  const slotOptions = listSlotOptions(CARDIO_TEMPLATE, qualified, planned);
  return preferPrimaryGroups(preferMatching(slotOptions, isTargeted), groups);
}

/** Prefers drills and stretches for the muscles of `group` that have none yet. */
function listDrillOptions(
  group: MuscleGroup,
  options: Exercise[],
  planned: Exercise[],
): Exercise[] {
  const plannedMuscles = planned.map(({ muscles }) => muscles[0]);
  return preferMatching(
    preferPrimaryGroups(options, [group]),
    ({ muscles }) => !plannedMuscles.includes(muscles[0]),
  );
}

function filterByGroup(exercises: Exercise[], group: MuscleGroup): Exercise[] {
  return exercises.filter((exercise) => targetsGroup(exercise, group));
}

/** Selects the next exercise for `mode`, for whichever of `groups` has the fewest so far. */
export function selectNextExercise(
  plan: Plan,
  context: PlanContext,
  { mode, groups, fitsBudget }: SelectionCriteria,
): Exercise | undefined {
  const usedExercises = plan.map(({ exercise }) => exercise);
  const options = context.candidates.filter(
    (exercise) => supportsMode(exercise, mode) && !usedExercises.includes(exercise),
  );
  // Strength and endurance fill the same templates.
  const exerciseMode = isResistanceMode(mode) ? 'strength' : mode;
  const planned = usedExercises.filter((exercise) => exercise.mode === exerciseMode);
  if (mode === 'cardio') return listCardioOptions(groups, options.filter(fitsBudget), planned)[0];

  const groupsByPriority = [...groups].sort(
    (left, right) => filterByGroup(planned, left).length - filterByGroup(planned, right).length,
  );
  for (const group of groupsByPriority) {
    const groupOptions = filterByGroup(options, group).filter(fitsBudget);
    const [exercise] = isResistanceMode(mode)
      ? listSlotOptions(RESISTANCE_TEMPLATES[group], groupOptions, filterByGroup(planned, group))
      : listDrillOptions(group, groupOptions, planned);
    if (exercise) return exercise;
  }
  return undefined;
}
