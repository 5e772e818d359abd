import type { WorkoutTimer } from '@/rules/training/workoutSession';

import type { AppThunk } from '../store';

const NOTIFICATION_ID = 'workoutTimer';

const MESSAGES = {
  rest: { title: 'Rest is over', body: 'Your next set is ready.' },
  work: { title: 'Time is up', body: 'That set is complete.' },
};

/** Schedules the notification for `timer`, or cancels it. A failure does not fail the save. */
export const updateTimerNotification =
  (timer: WorkoutTimer | undefined): AppThunk =>
  async (_dispatch, _getState, { services: { localNotifications } }) => {
    try {
      if (!timer || timer.deadlineMs <= Date.now()) {
        await localNotifications.cancelNotification(NOTIFICATION_ID);
      } else if ((await localNotifications.getPermission()) === 'granted') {
        await localNotifications.scheduleNotification({
          ...MESSAGES[timer.kind],
          id: NOTIFICATION_ID,
          channel: 'restTimer',
          deliveryTimeMs: timer.deadlineMs,
          data: { targetType: 'workoutTimer', targetId: timer.setId },
        });
      }
    } catch (error) {
      console.error('updateTimerNotification failed', error);
    }
  };
