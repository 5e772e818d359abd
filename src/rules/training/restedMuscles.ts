import type { EnergyState, Exercise, MuscleGroup, Workout } from '@/store/api/generated';

import { DEFAULT_TARGET_MINUTES, TARGET_MINUTES_OPTIONS } from './generateWorkout';
import { listPrimaryGroups, MUSCLE_GROUPS, targetsGroup } from './muscles';
import { isWorkingSet } from './records';
import type { WorkoutFocus } from './workoutPlan';

const SUGGESTED_GROUP_COUNT = 2;
const MIN_RECOVERY_SORENESS = 4;

type LoggedWorkout = Pick<Workout, 'localDate' | 'status' | 'sets'>;

export type RestedMuscle = {
  group: MuscleGroup;
  /** Absent when no workout trained the group. */
  lastTrainedDate?: string;
};

/** Only lifting counts. Squats and hinges train the glutes as well as their primary group. */
function listTrainedGroups({ sets }: LoggedWorkout, exercises: readonly Exercise[]): MuscleGroup[] {
  const exerciseIds = new Set(sets.filter(isWorkingSet).map(({ exerciseId }) => exerciseId));
  const lifts = exercises.filter(({ id, mode }) => mode === 'strength' && exerciseIds.has(id));
  const groups = listPrimaryGroups(lifts);
  return lifts.some((lift) => targetsGroup(lift, 'glutes')) ? [...groups, 'glutes'] : groups;
}

/** Lists every muscle group, longest rested first. Ties keep chip order. */
export function rankRestedMuscles(
  workouts: readonly LoggedWorkout[],
  exercises: readonly Exercise[],
): RestedMuscle[] {
  const lastDates = new Map<MuscleGroup, string>();
  for (const workout of workouts.filter(({ status }) => status === 'done')) {
    for (const group of listTrainedGroups(workout, exercises)) {
      if (workout.localDate > (lastDates.get(group) ?? '')) lastDates.set(group, workout.localDate);
    }
  }
  return MUSCLE_GROUPS.map((group) => ({ group, lastTrainedDate: lastDates.get(group) })).sort(
    (left, right) => (left.lastTrainedDate ?? '').localeCompare(right.lastTrainedDate ?? ''),
  );
}

export function isRecoveryAdvised(soreness = 0, energyState?: EnergyState): boolean {
  return energyState === 'recover' || soreness >= MIN_RECOVERY_SORENESS;
}

/** Suggests strength for the longest rested groups, or short whole-body mobility to recover. */
export function suggestFocus(
  ranking: readonly RestedMuscle[],
  isRecoveryDay: boolean,
): WorkoutFocus {
  if (isRecoveryDay) {
    return { muscles: [], modes: ['mobility'], targetMinutes: TARGET_MINUTES_OPTIONS[0] };
  }
  const muscles = ranking.slice(0, SUGGESTED_GROUP_COUNT).map(({ group }) => group);
  return { muscles, modes: ['strength'], targetMinutes: DEFAULT_TARGET_MINUTES };
}
