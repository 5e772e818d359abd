import { addDays, set } from 'date-fns';

import type { LocalDate, Pillar } from '@/store/api/generated';

import { toLocalDate } from '../localDate';

/** iOS keeps 64 pending notifications. Three pillars take 60, which leaves room for the rest timer. */
export const SCHEDULED_DAY_COUNT = 20;

/** The time is on the device's clock. */
export interface Reminder {
  isEnabled: boolean;
  hours: number;
  minutes: number;
}

export const DEFAULT_REMINDERS: Record<Pillar, Reminder> = {
  physical: { isEnabled: false, hours: 17, minutes: 30 },
  mental: { isEnabled: false, hours: 20, minutes: 0 },
  spirit: { isEnabled: false, hours: 21, minutes: 30 },
};

export function getReminderTime({ hours, minutes }: Reminder, day: Date): Date {
  return set(day, { hours, minutes, seconds: 0, milliseconds: 0 });
}

/**
 * Returns one entry per day from today: the delivery time, or null when that day has no reminder.
 * A repeating trigger could not skip `doneDate`, the date on which the pillar is already done.
 */
export function planReminders(
  reminder: Reminder,
  doneDate: LocalDate | null,
  now: Date,
): (Date | null)[] {
  return Array.from({ length: SCHEDULED_DAY_COUNT }, (_, dayIndex) => {
    const time = getReminderTime(reminder, addDays(now, dayIndex));
    return reminder.isEnabled && time > now && toLocalDate(time) !== doneDate ? time : null;
  });
}
