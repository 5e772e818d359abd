import type { Workout, WorkoutSet } from '@/store/api/generated';

import type { SetFieldName } from './setFields';
import { listWorkoutExercises } from './workoutExercises';

export type WorkoutEdit = (workout: Workout, createId: () => string) => Workout;

const MAX_WORKOUT_SET_COUNT = 500;
const MAX_ADDED_SET_COUNT = 5;

/** Reports whether another set or exercise stays within the server's limit. */
export function canAddSets({ sets }: Workout): boolean {
  return sets.length + MAX_ADDED_SET_COUNT <= MAX_WORKOUT_SET_COUNT;
}

/** Numbers `sets` in their array order, and adds the ids of dropped sets to `removedSetIds`. */
export function replaceSets(workout: Workout, sets: readonly WorkoutSet[]): Workout {
  const keptIds = new Set(sets.map(({ id }) => id));
  const droppedIds = workout.sets.map(({ id }) => id).filter((id) => !keptIds.has(id));
  return {
    ...workout,
    sets: sets.map((set, order) => ({ ...set, order })),
    removedSetIds: [...workout.removedSetIds, ...droppedIds],
  };
}

function mapExerciseSets(
  workout: Workout,
  exerciseId: string,
  mapSets: (sets: WorkoutSet[]) => WorkoutSet[],
): Workout {
  const sets = listWorkoutExercises(workout.sets).flatMap((entry) =>
    entry.exerciseId === exerciseId ? mapSets(entry.sets) : entry.sets,
  );
  return replaceSets(workout, sets);
}

/**
 * Applies `changes` to one set, and `getCarriedChanges` to each later open set of its exercise.
 * `source` is the changed set as it was before.
 */
export const updateSet =
  (
    setId: string,
    changes: Partial<WorkoutSet>,
    getCarriedChanges?: (laterSet: WorkoutSet, source: WorkoutSet) => Partial<WorkoutSet>,
  ) =>
  (workout: Workout): Workout => {
    const source = workout.sets.find(({ id }) => id === setId);
    if (!source) return workout;
    const sets = workout.sets.map((set) => {
      if (set === source) return { ...set, ...changes };
      const isLater = set.exerciseId === source.exerciseId && set.order > source.order;
      return isLater && !set.done ? { ...set, ...getCarriedChanges?.(set, source) } : set;
    });
    return { ...workout, sets };
  };

export type SetValueEntry = (value: number | undefined) => (workout: Workout) => Workout;

/**
 * Returns the edit for each keystroke in one field. A weight carries to the later open sets, except
 * those that were given a different one, even when a keystroke passes through that weight.
 */
export function beginSetEntry(setId: string, field: SetFieldName): SetValueEntry {
  const separateSetIds = new Set<string>();
  return (value) =>
    updateSet(setId, { [field]: value }, ({ id, weightKg }, source) => {
      if (weightKg !== undefined && weightKg !== source.weightKg) {
        separateSetIds.add(id);
      }
      return field === 'weightKg' && !separateSetIds.has(id) ? { weightKg: value } : {};
    });
}

/** The set's values fill the empty fields of the later open sets. */
export const markSetDone = (setId: string) =>
  updateSet(setId, { done: true }, (laterSet, source) => ({
    weightKg: laterSet.weightKg ?? source.weightKg,
    reps: laterSet.reps ?? source.reps,
    durationSec: laterSet.durationSec ?? source.durationSec,
  }));

/** Appends an open copy of the exercise's last set. */
export const addSet =
  (exerciseId: string): WorkoutEdit =>
  (workout, createId) =>
    mapExerciseSets(workout, exerciseId, (sets) => [
      ...sets,
      ...sets.slice(-1).map((set) => ({ ...set, id: createId(), done: false, isWarmup: false })),
    ]);

export const removeSet = (setId: string) => (workout: Workout) =>
  replaceSets(
    workout,
    workout.sets.filter(({ id }) => id !== setId),
  );

/** Puts `newSets` in place of the exercise's open sets. Its done sets stay. */
export const replaceOpenSets = (exerciseId: string, newSets: WorkoutSet[]) => (workout: Workout) =>
  mapExerciseSets(workout, exerciseId, (sets) => [...sets.filter(({ done }) => done), ...newSets]);

export const setRestDuration = (exerciseId: string, restSec: number) => (workout: Workout) =>
  mapExerciseSets(workout, exerciseId, (sets) => sets.map((set) => ({ ...set, restSec })));

export const moveExercise = (exerciseId: string, offset: -1 | 1) => (workout: Workout) => {
  const entries = listWorkoutExercises(workout.sets);
  const index = entries.findIndex((entry) => entry.exerciseId === exerciseId);
  if (!entries[index] || !entries[index + offset]) return workout;
  entries.splice(index + offset, 0, ...entries.splice(index, 1));
  return replaceSets(
    workout,
    entries.flatMap(({ sets }) => sets),
  );
};

export const setExerciseNote =
  (exerciseId: string, note: string) =>
  (workout: Workout): Workout => ({
    ...workout,
    exerciseNotes: { ...workout.exerciseNotes, [exerciseId]: note },
  });
