import { shallowEqual } from 'react-redux';

import { readRecord } from '@/database/records';
import { writeStoredValue } from '@/database/storedValues';
import { getProgressKey, readSession } from '@/database/training/workouts';
import type { WorkoutEdit } from '@/rules/training/workoutEdits';
import {
  getCurrentExercise,
  listUpcomingTimers,
  type SessionEdit,
  type WorkoutSession,
  type WorkoutTimer,
} from '@/rules/training/workoutSession';

import type { Workout, WorkoutInput } from '../api/generated';
import type { AppThunk } from '../store';
import { writeLocally, type LocalWrite } from '../sync/localWrite';
import { trainingApi } from './queries';
import { updateTimerNotifications } from './timerNotification';

const getDeadlineMs = ({ deadlineMs }: WorkoutTimer) => deadlineMs;

export function saveWorkout(write: LocalWrite, workout: Workout): Promise<void> {
  const body: WorkoutInput = workout;
  return write.saveRecord('workouts', workout, { method: 'POST', url: '/workouts', body });
}

/** Resolves once the cached active session matches the stored one. */
export const refreshActiveSession = (): AppThunk => async (dispatch) => {
  const options = { subscribe: false, forceRefetch: true };
  await dispatch(trainingApi.endpoints.findActiveSession.initiate(undefined, options));
};

/**
 * Runs every change to a stored workout. `change` receives what is on disk, not what a screen last
 * rendered, so that edits in quick succession all apply.
 */
export const writeSession =
  (
    workoutId: string,
    change: (
      session: WorkoutSession,
      write: LocalWrite,
    ) => WorkoutSession | Promise<WorkoutSession>,
  ): AppThunk =>
  async (dispatch) => {
    const { previousTimers, timers } = await dispatch(
      writeLocally(async (write) => {
        const storedWorkout = await readRecord(write.sql, 'workouts', workoutId);
        if (storedWorkout === null) {
          throw new Error(`workoutId ${workoutId} is not stored`);
        }
        const previous = await readSession(write.sql, storedWorkout);
        const { workout, ...progress } = await change(previous, write);
        if (workout !== storedWorkout) {
          await saveWorkout(write, workout);
        }
        const isActive = workout.status === 'active';
        await writeStoredValue(write.sql, getProgressKey(workoutId), isActive ? progress : null);
        return {
          previousTimers: listUpcomingTimers(previous),
          timers: listUpcomingTimers({ ...progress, workout }),
        };
      }),
    );
    await dispatch(refreshActiveSession());
    if (!shallowEqual(timers.map(getDeadlineMs), previousTimers.map(getDeadlineMs))) {
      await dispatch(updateTimerNotifications(timers));
    }
  };

export const editSession = (workoutId: string, edit: SessionEdit) =>
  writeSession(workoutId, (session) => edit(session, Date.now()));

/** The current exercise stays current wherever `edit` moves it. */
export const editWorkout = (workoutId: string, edit: WorkoutEdit) =>
  writeSession(workoutId, (session, write) => ({
    ...session,
    currentExerciseId: getCurrentExercise(session)?.exerciseId,
    workout: edit(session.workout, write.createUuid),
  }));
