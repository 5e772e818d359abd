import { formatList } from '@/rules/format';
import type { ShortfallReason } from '@/rules/training/generateWorkout';
import type { PlanDeviations, TrainingContext } from '@/rules/training/workoutPlan';

const SHORTFALL_MESSAGES: Record<ShortfallReason, string> = {
  injuries: 'Few exercises for this focus avoid your injuries, so it runs short.',
  equipment: 'Few exercises for this focus suit your equipment, so it runs short.',
  selection: 'This focus has few exercises, so it runs short. Add a muscle or a style for more.',
};

/** Says how and why a plan differs from what was asked for. The text is empty when it does not. */
export function describeDeviations(
  {
    shortfallReason,
    omittedMuscles = [],
    omittedModes = [],
    replacements = [],
    removedIds = [],
  }: PlanDeviations,
  { getExercise }: TrainingContext,
): string {
  const getName = (exerciseId: string) => getExercise(exerciseId).name;
  const omissions = [...omittedMuscles, ...omittedModes];
  const changes = [
    ...replacements.map(
      (swap) => `${getName(swap.replacementId)} replaces ${getName(swap.originalId)}`,
    ),
    ...removedIds.map((exerciseId) => `${getName(exerciseId)} is left out`),
  ];
  return [
    shortfallReason && SHORTFALL_MESSAGES[shortfallReason],
    omissions.length > 0 && `Nothing fits for ${formatList(omissions)} today.`,
    changes.length > 0 && `To suit your injuries and equipment, ${formatList(changes)}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
