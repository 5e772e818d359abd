import type { WorkoutTimer } from '@/rules/training/workoutSession';

import type { AppThunk } from '../store';

const NOTIFICATIONS = [
  { kind: 'work', id: 'timedSet', title: 'Time is up', body: 'That set is complete.' },
  { kind: 'rest', id: 'workoutTimer', title: 'Rest is over', body: 'Your next set is ready.' },
] as const;

/** Schedules a notification for each of `timers` and cancels the others. A failure does not fail the save. */
export const updateTimerNotifications =
  (timers: readonly WorkoutTimer[]): AppThunk =>
  async (_dispatch, _getState, { services: { localNotifications } }) => {
    try {
      for (const { kind, ...notification } of NOTIFICATIONS) {
        const timer = timers.find((candidate) => candidate.kind === kind);
        if (!timer || timer.deadlineMs <= Date.now()) {
          await localNotifications.cancelNotification(notification.id);
        } else if ((await localNotifications.getPermission()) === 'granted') {
          await localNotifications.scheduleNotification({
            ...notification,
            channel: 'restTimer',
            deliveryTimeMs: timer.deadlineMs,
            data: { targetType: 'workoutTimer', targetId: timer.setId },
          });
        }
      }
    } catch (error) {
      console.error('updateTimerNotifications failed', error);
    }
  };
