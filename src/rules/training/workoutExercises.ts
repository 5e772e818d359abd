import type { Prescription, WorkoutSet } from '@/store/api/generated';

/** The sets of one exercise within a workout. */
export type WorkoutExercise = {
  exerciseId: string;
  sets: [WorkoutSet, ...WorkoutSet[]];
  /** True for a drill of the opening warm-up, but not for a lift that has warm-up sets. */
  isWarmUpDrill: boolean;
};

/** Groups `sets` by exercise, in the order of each exercise's first set. */
export function listWorkoutExercises(sets: readonly WorkoutSet[]): WorkoutExercise[] {
  const entriesById = new Map<string, WorkoutExercise>();
  for (const set of [...sets].sort((left, right) => left.order - right.order)) {
    const { exerciseId } = set;
    const entry = entriesById.get(exerciseId);
    if (entry) {
      entry.sets.push(set);
    } else {
      const isWarmUpDrill = set.isWarmup && set.mode === 'mobility';
      entriesById.set(exerciseId, { exerciseId, sets: [set], isWarmUpDrill });
    }
  }
  return [...entriesById.values()];
}

export function listOpenSets({ sets }: { sets: readonly WorkoutSet[] }): WorkoutSet[] {
  return sets.filter((set) => !set.done);
}

export function hasOpenSets(owner: { sets: readonly WorkoutSet[] }): boolean {
  return listOpenSets(owner).length > 0;
}

/** Returns the index of `set` among the sets that are not warm-ups, or -1 for a warm-up set. */
export function getWorkingIndex({ sets }: WorkoutExercise, set: WorkoutSet): number {
  return sets.filter(({ isWarmup }) => !isWarmup).indexOf(set);
}

/** Describes the sets of `entry` that are still open. */
export function getRemainingPrescription(entry: WorkoutExercise): Prescription {
  const { exerciseId, mode = 'strength', targetReps, durationSec, restSec = 0 } = entry.sets[0];
  const setCount = listOpenSets(entry).length;
  return { exerciseId, mode, setCount, targetReps, durationSec, restSec };
}

/** Separates the sets of the opening warm-up from the main exercises. */
export function splitWarmUp(sets: readonly WorkoutSet[]) {
  const entries = listWorkoutExercises(sets);
  return {
    warmUp: entries.filter((entry) => entry.isWarmUpDrill).flatMap((entry) => entry.sets),
    main: entries.filter((entry) => !entry.isWarmUpDrill),
  };
}
