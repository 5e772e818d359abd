import type { StoredValueKey } from '@/database/storedValues';
import type { NotificationLink } from '@/rules/notifications/notificationLink';
import { planReminders, type Reminder } from '@/rules/notifications/reminders';

import type { LocalDate, Pillar } from '../api/generated';
import type { AppThunk } from '../store';

const MESSAGES: Record<Pillar, { title: string; body: string }> = {
  physical: { title: 'Time to move', body: 'A workout or the short daily challenge both count.' },
  mental: { title: 'A moment to write', body: 'A few lines about today are enough.' },
  spirit: { title: 'A moment to be still', body: 'Take a few quiet minutes when you’re ready.' },
};

export const getReminderKey = (pillar: Pillar): StoredValueKey<Reminder> => ({
  scope: 'preference',
  name: `reminder/${pillar}`,
});

/** Replaces every pending reminder of `pillar`. */
export const scheduleReminders =
  (pillar: Pillar, reminder: Reminder, doneDate: LocalDate | null): AppThunk =>
  async (_dispatch, _getState, { services: { localNotifications } }) => {
    const updates = planReminders(reminder, doneDate, new Date()).map((time, dayIndex) => {
      const id = `reminder/${pillar}/${dayIndex}`;
      return time === null
        ? localNotifications.cancelNotification(id)
        : localNotifications.scheduleNotification({
            ...MESSAGES[pillar],
            id,
            channel: 'reminders',
            deliveryTimeMs: time.getTime(),
            data: { targetType: 'pillar', targetId: pillar } satisfies NotificationLink,
          });
    });
    await Promise.all(updates);
  };
