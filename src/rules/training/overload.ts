import type { Exercise, LoadType, Mode, WeightUnit, WorkoutSet } from '@/store/api/generated';

import { formatClock, formatCount, formatQuantity } from '../format';
import { convertFromKg, convertToKg, formatWeightValue } from '../units';
import { getPrimaryGroup } from './muscles';
import { isResistanceMode } from './prescription';
import { MAX_DURATION_SEC, MAX_REPS, MAX_WEIGHT_KG } from './setInput';

export type SetValues = Pick<WorkoutSet, 'weightKg' | 'reps' | 'durationSec'>;

/** `last` and `suggested` are absent when the exercise has no history. */
export type OverloadHint = { text: string; last?: SetValues; suggested?: SetValues };

type HintRequest = {
  exercise: Exercise;
  mode: Mode;
  /** The done working sets of the latest finished workout with this exercise and mode. */
  lastSets: readonly WorkoutSet[];
  unit: WeightUnit;
};
type Progression = { last: SetValues; suggested: SetValues };

const UPPER_BODY_STEP: Record<WeightUnit, number> = { kg: 2.5, lb: 5 };
const LOWER_BODY_STEP: Record<WeightUnit, number> = { kg: 5, lb: 10 };
const LOADABLE_INCREMENT = 2.5;
const CONVERSION_TOLERANCE_KG = 1e-6;
const HOLD_STEP_SEC = 5;

const NO_HISTORY_TEXT: Record<LoadType, string> = {
  external: 'Choose a starting weight',
  assisted: 'Choose a starting weight',
  bodyweight: 'Stop while your form is good',
  timed: 'Stop while your form is good',
};

/** Returns one step more load or less assistance, or undefined at the limit of the range. */
function getNextWeightKg(weightKg: number, { exercise, unit }: HintRequest): number | undefined {
  const isAssisted = exercise.loadType === 'assisted';
  if (isAssisted && weightKg === 0) return undefined;

  const group = getPrimaryGroup(exercise);
  const step = (group === 'legs' || group === 'glutes' ? LOWER_BODY_STEP : UPPER_BODY_STEP)[unit];
  const weight = convertFromKg(weightKg, unit);
  const steppedWeight = Math.max(0, weight + (isAssisted ? -step : step));

  // A weight logged in the other unit, such as 60 kg read as 132.28 lb, matches no plates.
  const isConverted = Math.abs(convertToKg(weight, unit) - weightKg) > CONVERSION_TOLERANCE_KG;
  const rounded = Math.round(steppedWeight / LOADABLE_INCREMENT) * LOADABLE_INCREMENT;
  const nextWeightKg = convertToKg(isConverted ? rounded : steppedWeight, unit);
  return nextWeightKg <= MAX_WEIGHT_KG ? nextWeightKg : undefined;
}

function computeRepProgression(request: HintRequest): Progression | undefined {
  const sets = request.lastSets.flatMap(({ weightKg = 0, reps, targetReps }) =>
    reps ? { weightKg, reps, targetReps } : [],
  );
  const [firstSet] = sets;
  if (!firstSet) return undefined;

  const weightKg = Math.max(...sets.map((set) => set.weightKg));
  const heaviestSets = sets
    .filter((set) => set.weightKg === weightKg)
    .map(({ reps, targetReps = firstSet.reps }) => ({ reps, targetReps }));
  const reps = Math.min(...heaviestSets.map((set) => set.reps));
  const nextReps = Math.min(reps + 1, MAX_REPS);
  if (request.exercise.loadType === 'bodyweight') {
    return { last: { reps }, suggested: { reps: nextReps } };
  }

  const last = { weightKg, reps };
  const isTargetReached = heaviestSets.every((set) => set.reps >= set.targetReps);
  const nextWeightKg = isTargetReached ? getNextWeightKg(weightKg, request) : undefined;
  if (nextWeightKg === undefined) return { last, suggested: { weightKg, reps: nextReps } };
  const targetReps = Math.min(...heaviestSets.map((set) => set.targetReps));
  return { last, suggested: { weightKg: nextWeightKg, reps: targetReps } };
}

function computeHoldProgression({ lastSets }: HintRequest): Progression | undefined {
  const durationsSec = lastSets.flatMap((set) => set.durationSec ?? []);
  if (durationsSec.length === 0) return undefined;
  const durationSec = Math.min(...durationsSec);
  return {
    last: { durationSec },
    suggested: { durationSec: Math.min(durationSec + HOLD_STEP_SEC, MAX_DURATION_SEC) },
  };
}

/** Formats `40 s`, or `5:00` from two minutes up. */
export function formatSetDuration(durationSec: number): string {
  return durationSec < 120 ? formatQuantity(durationSec, 's') : formatClock(durationSec);
}

/** Formats `60 × 8`, `12 reps` or a duration. */
export function formatSetValues(
  { weightKg, reps, durationSec = 0 }: SetValues,
  unit: WeightUnit,
): string {
  if (reps === undefined) return formatSetDuration(durationSec);
  if (weightKg === undefined) return formatCount(reps, 'rep');
  return `${formatWeightValue(weightKg, unit)} × ${reps}`;
}

/** Returns undefined for cardio, mobility and flex, which have no progression. */
export function computeOverloadHint(request: HintRequest): OverloadHint | undefined {
  const { exercise, mode, unit } = request;
  if (!isResistanceMode(mode)) return undefined;
  const progression =
    exercise.loadType === 'timed'
      ? computeHoldProgression(request)
      : computeRepProgression(request);
  if (!progression) return { text: NO_HISTORY_TEXT[exercise.loadType] };

  const lastText = formatSetValues(progression.last, unit);
  const suggestedText = formatSetValues(progression.suggested, unit);
  return { ...progression, text: `Last: ${lastText} → Today try: ${suggestedText}` };
}
