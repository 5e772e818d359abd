import type { Exercise, Experience, Goal, Mode, Prescription } from '@/store/api/generated';

export type TrainingProfile = { goals: readonly Goal[]; experience: Experience };

type LiftCategory = 'barbell' | 'compound' | 'isolation';

const REPS_BY_GOAL = {
  muscle: { barbell: 8, compound: 10, isolation: 12 },
  strength: { barbell: 5, compound: 8, isolation: 10 },
  endurance: { barbell: 12, compound: 12, isolation: 15 },
};
const GOAL_PRECEDENCE = ['muscle', 'strength', 'endurance'] as const;
const MIN_BEGINNER_REPS = 8;
/** Bodyweight is a fixed load, so experience raises the reps instead. */
const MIN_BODYWEIGHT_REPS = { intermediate: 12, advanced: 15 };

export const ENDURANCE_SET_COUNT = 4;
const MIN_ENDURANCE_REPS = 15;
const MAX_ENDURANCE_REPS = 20;
const MAX_ENDURANCE_REST_SEC = 60;

const MIN_STEADY_CARDIO_SEC = 180;
const REP_DURATION_SEC = 3;
const COMPOUND_SETUP_SEC = 15;
const MIN_LIFTING_REST_SEC = 30;
const REST_OPTIONS_SEC = [180, 150, 120, 90, 60, 45, 30, 15, 10];

export function isResistanceMode(mode: Mode): boolean {
  return mode === 'strength' || mode === 'endurance';
}

export function isSteadyCardio({ mode, durationSec = 0 }: Exercise): boolean {
  return mode === 'cardio' && durationSec >= MIN_STEADY_CARDIO_SEC;
}

/** Endurance uses the strength exercises that are counted in reps and suit long sets. */
export function supportsMode(exercise: Exercise, mode: Mode): boolean {
  if (mode !== 'endurance') return exercise.mode === mode;
  const { loadType, maxReps = Infinity } = exercise;
  return exercise.mode === 'strength' && loadType !== 'timed' && maxReps >= MIN_ENDURANCE_REPS;
}

function getLiftCategory(exercise: Exercise): LiftCategory {
  if (exercise.isolation) return 'isolation';
  return exercise.equipment.includes('barbell') ? 'barbell' : 'compound';
}

function getTargetReps(exercise: Exercise, mode: Mode, profile: TrainingProfile): number {
  if (mode === 'endurance') {
    return exercise.isolation && !exercise.isUnilateral ? MAX_ENDURANCE_REPS : MIN_ENDURANCE_REPS;
  }
  const goal = GOAL_PRECEDENCE.find((candidate) => profile.goals.includes(candidate)) ?? 'muscle';
  const reps = REPS_BY_GOAL[goal][getLiftCategory(exercise)];
  if (profile.experience === 'beginner') return Math.max(reps, MIN_BEGINNER_REPS);
  const isFixedLoad = exercise.loadType === 'bodyweight' && !exercise.isUnilateral;
  return isFixedLoad ? Math.max(reps, MIN_BODYWEIGHT_REPS[profile.experience]) : reps;
}

function getSetCount(exercise: Exercise, mode: Mode, experience: Experience): number {
  if (mode === 'endurance') return ENDURANCE_SET_COUNT;
  if (mode === 'mobility' || mode === 'flex' || isSteadyCardio(exercise)) return 2;
  if (experience === 'beginner' || exercise.isUnilateral) return 3;
  return experience === 'advanced' && getLiftCategory(exercise) === 'barbell' ? 5 : 4;
}

/** Returns the longest standard rest that fits in `estMinutesPerSet` after the work. */
function getRestSec(exercise: Exercise, mode: Mode, workSecPerSide: number): number {
  const workSec = workSecPerSide * (exercise.isUnilateral ? 2 : 1);
  const setupSec = isResistanceMode(mode) && !exercise.isolation ? COMPOUND_SETUP_SEC : 0;
  const remainingSec = exercise.estMinutesPerSet * 60 - workSec - setupSec;
  const restSec = REST_OPTIONS_SEC.find((option) => option <= remainingSec) ?? 0;
  if (!isResistanceMode(mode)) return restSec;
  const maxRestSec = mode === 'endurance' ? MAX_ENDURANCE_REST_SEC : Infinity;
  return Math.min(Math.max(restSec, MIN_LIFTING_REST_SEC), maxRestSec);
}

/**
 * Prescribes `exercise` for a workout in `modes`. A lift takes the endurance scheme when `modes`
 * has endurance without strength and the lift supports it.
 */
export function prescribeExercise(
  exercise: Exercise,
  modes: readonly Mode[],
  profile: TrainingProfile,
): Prescription {
  const isEndurance =
    modes.includes('endurance') &&
    !modes.includes('strength') &&
    supportsMode(exercise, 'endurance');
  const mode: Mode = isEndurance ? 'endurance' : exercise.mode;
  const { id: exerciseId, durationSec, maxReps = Infinity } = exercise;
  const base = { exerciseId, mode, setCount: getSetCount(exercise, mode, profile.experience) };
  if (durationSec !== undefined) {
    return { ...base, durationSec, restSec: getRestSec(exercise, mode, durationSec) };
  }
  const targetReps = Math.min(getTargetReps(exercise, mode, profile), maxReps);
  return {
    ...base,
    targetReps,
    restSec: getRestSec(exercise, mode, targetReps * REP_DURATION_SEC),
  };
}

export function estimateMinutes(exercise: Exercise, setCount: number): number {
  return exercise.estMinutesPerSet * setCount;
}

/** Sums the minutes of `prescriptions`. An id that is not in `exercises` counts as zero. */
export function estimateTotalMinutes(
  prescriptions: readonly Prescription[],
  exercises: readonly Exercise[],
): number {
  return prescriptions.reduce((total, { exerciseId, setCount }) => {
    const exercise = exercises.find(({ id }) => id === exerciseId);
    return total + (exercise ? estimateMinutes(exercise, setCount) : 0);
  }, 0);
}
