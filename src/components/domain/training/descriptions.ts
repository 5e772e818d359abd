import { formatCount, formatList, formatMinutes } from '@/rules/format';
import { MUSCLE_GROUPS } from '@/rules/training/muscles';
import { formatSetDuration, formatSetValues } from '@/rules/training/overload';
import { isResistanceMode } from '@/rules/training/prescription';
import { computeVolumeKg, isWorkingSet, type ScoredSet } from '@/rules/training/records';
import type { TrainingContext, WorkoutHeading } from '@/rules/training/workoutPlan';
import { formatRoundedWeight, formatWeight } from '@/rules/units';
import type {
  BodyPart,
  Equipment,
  Exercise,
  Mode,
  Muscle,
  Prescription,
  Workout,
  WorkoutSet,
} from '@/store/api/generated';

import {
  BODY_PART_LABELS,
  EQUIPMENT_LABELS,
  MODE_LABELS,
  MUSCLE_GROUP_LABELS,
  MUSCLE_LABELS,
} from './trainingLabels';

const MAX_NAMED_GROUP_COUNT = 3;

/** Joins labels into a phrase with one capital: "Chest, back and arms". */
function joinLabels(labels: readonly string[]): string {
  return formatList(labels.map((label, index) => (index === 0 ? label : label.toLowerCase())));
}

export function describeModes(modes: readonly Mode[]): string {
  return joinLabels(modes.map((mode) => MODE_LABELS[mode]));
}

export function describeMuscles(muscles: readonly Muscle[]): string {
  return joinLabels(muscles.map((muscle) => MUSCLE_LABELS[muscle]));
}

export function describeEquipment(equipment: readonly Equipment[]): string {
  return joinLabels(equipment.map((item) => EQUIPMENT_LABELS[item])) || 'No equipment';
}

export function describeBodyParts(parts: readonly BodyPart[]): string {
  return formatList(parts.map((part) => BODY_PART_LABELS[part].toLowerCase()));
}

export function getWorkoutTitle({ title, muscles, modes }: WorkoutHeading): string {
  if (title) {
    return title;
  }
  if (muscles.length === 0 || muscles.length > MAX_NAMED_GROUP_COUNT) {
    const isUpperBody =
      muscles.length > 0 && !muscles.includes('legs') && !muscles.includes('glutes');
    const region = isUpperBody ? 'Upper body' : 'Full body';
    return modes.some(isResistanceMode) ? region : describeModes(modes) || 'Workout';
  }
  const groups = MUSCLE_GROUPS.filter((group) => muscles.includes(group));
  return joinLabels(groups.map((group) => MUSCLE_GROUP_LABELS[group]));
}

/** Formats `4 × 8`, or `2 × 30 s each side`. */
export function describePrescription(
  { setCount, targetReps, durationSec }: Prescription,
  { isUnilateral }: Exercise,
): string {
  const target = targetReps ?? formatSetDuration(durationSec ?? 0);
  const volume =
    (targetReps ?? durationSec) ? `${setCount} × ${target}` : formatCount(setCount, 'set');
  return isUnilateral ? `${volume} each side` : volume;
}

/** Like `formatSetValues`, with the unit: `62.5 kg × 8`. */
export function describeSet(set: WorkoutSet, { getExercise, unit }: TrainingContext): string {
  if (set.weightKg === undefined || set.reps === undefined) {
    return formatSetValues(set, unit);
  }
  const suffix = getExercise(set.exerciseId).loadType === 'assisted' ? ' assistance' : '';
  return `${formatWeight(set.weightKg, unit)}${suffix} × ${set.reps}`;
}

export function describeRecord(record: ScoredSet, context: TrainingContext): string {
  const setText = describeSet(record, context);
  return context.getExercise(record.exerciseId).loadType === 'external'
    ? `${setText} · estimated max ${formatRoundedWeight(record.score, context.unit)}`
    : setText;
}

/**
 * The figures of a finished workout. `volume` is absent when no weight was lifted, and `duration`
 * when an imported file had none.
 */
export function describeTotals(
  { source, startedAt, endedAt = startedAt, sets }: Workout,
  context: TrainingContext,
) {
  const durationMin = (Date.parse(endedAt) - Date.parse(startedAt)) / 60_000;
  const exercises = sets.map(({ exerciseId }) => context.getExercise(exerciseId));
  const volumeKg = computeVolumeKg(sets, exercises);
  const hasDuration = durationMin > 0 || source !== 'import';
  return {
    duration: hasDuration ? formatMinutes(Math.max(durationMin, 1)) : undefined,
    volume: volumeKg > 0 ? formatRoundedWeight(volumeKg, context.unit) : undefined,
    setCount: sets.filter(isWorkingSet).length,
  };
}

/** Formats `51 min · 5,840 kg`, `20 min · 12 sets` without weights, or `34 min · Watch`. */
export function describeWorkout(workout: Workout, context: TrainingContext): string {
  const { duration, volume, setCount } = describeTotals(workout, context);
  const detail = workout.source === 'watch' ? 'Watch' : (volume ?? formatCount(setCount, 'set'));
  return duration ? `${duration} · ${detail}` : detail;
}

export function describeSetProgress({ sets }: Workout): string {
  const totalCount = sets.filter(({ isWarmup }) => !isWarmup).length;
  return totalCount === 0
    ? 'No sets yet'
    : `${sets.filter(isWorkingSet).length} of ${formatCount(totalCount, 'set')}`;
}
