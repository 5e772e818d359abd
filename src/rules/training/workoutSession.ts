import type { Exercise, Workout } from '@/store/api/generated';

import { listPrimaryGroups } from './muscles';
import { isWorkingSet } from './records';
import { markSetDone, replaceOpenSets, replaceSets, updateSet } from './workoutEdits';
import {
  hasOpenSets,
  listOpenSets,
  listWorkoutExercises,
  splitWarmUp,
  type WorkoutExercise,
} from './workoutExercises';

export type WorkoutTimer = {
  /** `work` times the set `setId`, and `rest` follows it. */
  kind: 'work' | 'rest';
  setId: string;
  deadlineMs: number;
  durationSec: number;
};

/** The state of an active workout that stays on this phone. */
export type WorkoutProgress = {
  currentExerciseId?: string;
  timer?: WorkoutTimer;
  lastSetAtMs?: number;
};

export type WorkoutSession = WorkoutProgress & { workout: Workout };
export type SessionEdit = (session: WorkoutSession, nowMs: number) => WorkoutSession;

/** A workout that is finished later than this after its last set ends at that set. */
const IDLE_TIMEOUT_MS = 2 * 60 * 60_000;

export function getCurrentExercise(session: WorkoutSession): WorkoutExercise | undefined {
  const entries = listWorkoutExercises(session.workout.sets);
  const selected = entries.find(({ exerciseId }) => exerciseId === session.currentExerciseId);
  return selected ?? entries.find(hasOpenSets) ?? entries.at(-1);
}

/** Returns the first exercise with open sets from `order` on, or else the first one before it. */
function findOpenExerciseId({ sets }: Workout, order: number): string | undefined {
  const openEntries = listWorkoutExercises(sets).filter(hasOpenSets);
  const laterEntry = openEntries.find((entry) => entry.sets.some((set) => set.order >= order));
  return (laterEntry ?? openEntries[0])?.exerciseId;
}

export const selectExercise =
  (exerciseId: string): SessionEdit =>
  (session) => ({ ...session, currentExerciseId: exerciseId });

export const startTimer =
  (kind: WorkoutTimer['kind'], setId: string, durationSec = 0): SessionEdit =>
  (session, nowMs) => {
    const timer = { kind, setId, durationSec, deadlineMs: nowMs + durationSec * 1000 };
    return { ...session, timer: durationSec > 0 ? timer : undefined };
  };

export const stopTimer: SessionEdit = (session) => ({ ...session, timer: undefined });

function dropOpenDrills(workout: Workout): Workout {
  const openDrills = listOpenSets({ sets: splitWarmUp(workout.sets).warmUp });
  return replaceSets(
    workout,
    workout.sets.filter((set) => !openDrills.includes(set)),
  );
}

/**
 * Logs a set, starts its rest and moves on when its exercise has no open set left. A working set
 * ends the warm-up.
 */
export const completeSet =
  (setId: string): SessionEdit =>
  (session, nowMs) => {
    const set = session.workout.sets.find(({ id }) => id === setId);
    if (!set || set.done) return session;
    const logged = markSetDone(setId)(session.workout);
    const workout = set.isWarmup ? logged : dropOpenDrills(logged);
    const currentExerciseId = findOpenExerciseId(logged, set.order) ?? set.exerciseId;
    const startRest = startTimer('rest', setId, set.restSec);
    return startRest({ workout, currentExerciseId, lastSetAtMs: nowMs }, nowMs);
  };

export const reopenSet =
  (setId: string): SessionEdit =>
  (session) => ({
    ...session,
    workout: updateSet(setId, { done: false })(session.workout),
    timer: session.timer?.setId === setId ? undefined : session.timer,
  });

/** Ends a timer whose deadline has passed. A timed set is logged as of that deadline. */
export const expireTimer: SessionEdit = (session, nowMs) => {
  const { timer } = session;
  if (!timer || timer.deadlineMs > nowMs) return session;
  const stopped = stopTimer(session, nowMs);
  return timer.kind === 'work' ? completeSet(timer.setId)(stopped, timer.deadlineMs) : stopped;
};

/** Lists the running timer and, when that times a set, the rest that will follow it. */
export function listUpcomingTimers(session: WorkoutSession): WorkoutTimer[] {
  const { timer } = session;
  if (!timer) return [];
  const nextTimer = expireTimer(session, timer.deadlineMs).timer;
  return nextTimer ? [timer, nextTimer] : [timer];
}

export const adjustTimer =
  (offsetSec: number): SessionEdit =>
  (session, nowMs) => {
    if (!session.timer) return session;
    const deadlineMs = session.timer.deadlineMs + offsetSec * 1000;
    const durationSec = session.timer.durationSec + offsetSec;
    return expireTimer({ ...session, timer: { ...session.timer, deadlineMs, durationSec } }, nowMs);
  };

/** Drops the open sets of `exerciseIds` and moves to the next exercise that has some. */
export const skipExercises =
  (exerciseIds: readonly string[]): SessionEdit =>
  (session) => {
    const firstSet = session.workout.sets.find((set) => exerciseIds.includes(set.exerciseId));
    const workout = exerciseIds.reduce(
      (edited, exerciseId) => replaceOpenSets(exerciseId, [])(edited),
      session.workout,
    );
    const hasTimedSet = workout.sets.some(({ id }) => id === session.timer?.setId);
    return {
      ...session,
      workout,
      currentExerciseId: findOpenExerciseId(workout, firstSet?.order ?? 0),
      timer: hasTimedSet ? session.timer : undefined,
    };
  };

/** Keeps the done sets only. A workout that began empty takes its muscles and modes from them. */
export const finishSession =
  (exercises: readonly Exercise[]): SessionEdit =>
  ({ workout, lastSetAtMs }, nowMs) => {
    const isIdle = lastSetAtMs !== undefined && nowMs - lastSetAtMs > IDLE_TIMEOUT_MS;
    const endedAtMs = Math.max(isIdle ? lastSetAtMs : nowMs, Date.parse(workout.startedAt));
    const trainedIds = new Set(workout.sets.filter(isWorkingSet).map((set) => set.exerciseId));
    const trained = exercises.filter(({ id }) => trainedIds.has(id));
    return {
      workout: {
        ...replaceSets(
          workout,
          workout.sets.filter(({ done }) => done),
        ),
        ...(workout.modes.length === 0 && {
          muscles: listPrimaryGroups(trained),
          modes: [...new Set(trained.map(({ mode }) => mode))],
        }),
        status: 'done',
        endedAt: new Date(endedAtMs).toISOString(),
      },
    };
  };
