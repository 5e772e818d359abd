import type { Prescription, WorkoutSet } from '@/store/api/generated';

import type { OverloadHint } from './overload';

type SetOptions = {
  createId: () => string;
  /** The `order` of the first set. */
  startOrder: number;
};

/** Builds sets that hold the prescription but no weight, reps or duration. */
export function buildEmptySets(
  { exerciseId, mode, setCount, targetReps, restSec }: Prescription,
  { createId, startOrder }: SetOptions,
): WorkoutSet[] {
  return Array.from({ length: setCount }, (_, index) => ({
    id: createId(),
    exerciseId,
    order: startOrder + index,
    done: false,
    isWarmup: false,
    mode,
    targetReps,
    restSec,
  }));
}

/** Prefills the hint's suggestion, or the prescription without one. `targetReps` is unchanged. */
export function buildPrefilledSets(
  prescription: Prescription,
  hint: OverloadHint | undefined,
  options: SetOptions,
): WorkoutSet[] {
  const values = hint?.suggested ?? {
    reps: prescription.targetReps,
    durationSec: prescription.durationSec,
  };
  return buildEmptySets(prescription, options).map((set) => ({ ...set, ...values }));
}

/** Builds every prefilled set of a workout, warm-up first. */
export function buildWorkoutSets(
  { warmUp, main }: { warmUp: readonly Prescription[]; main: readonly Prescription[] },
  getHint: (prescription: Prescription) => OverloadHint | undefined,
  createId: () => string,
): WorkoutSet[] {
  const options = { createId, startOrder: 0 };
  const warmUpSets = warmUp
    .flatMap((prescription) => buildPrefilledSets(prescription, undefined, options))
    .map((set) => ({ ...set, isWarmup: true }));
  const mainSets = main.flatMap((prescription) =>
    buildPrefilledSets(prescription, getHint(prescription), options),
  );
  return [...warmUpSets, ...mainSets].map((set, order) => ({ ...set, order }));
}
