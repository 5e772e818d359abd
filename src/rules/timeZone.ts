import type { LocalDate, User } from '@/store/api/generated';

import { getLocalDate, getNextMidnight } from './localDate';

type ZoneSchedule = Pick<User, 'timeZone' | 'timeZoneChange'>;

/** When a record was made: its instant, the profile zone then in force and the resulting date. */
export interface LocalTimestamp {
  instant: string;
  timeZone: string;
  localDate: LocalDate;
}

export function getTimeZoneAt({ timeZone, timeZoneChange }: ZoneSchedule, instant: Date): string {
  return timeZoneChange && instant >= new Date(timeZoneChange.effectiveAt)
    ? timeZoneChange.timeZone
    : timeZone;
}

export function createLocalTimestamp(schedule: ZoneSchedule, instant: Date): LocalTimestamp {
  const timeZone = getTimeZoneAt(schedule, instant);
  return { instant: instant.toISOString(), timeZone, localDate: getLocalDate(instant, timeZone) };
}

/** Returns the zone that applies once any scheduled change has taken effect. */
export function getFinalTimeZone({ timeZone, timeZoneChange }: ZoneSchedule): string {
  return timeZoneChange?.timeZone ?? timeZone;
}

/**
 * Schedules `deviceTimeZone` for the next midnight of the zone in force at `observedAt`.
 * Observing the zone in force cancels a scheduled change.
 */
export function scheduleTimeZoneChange(
  schedule: ZoneSchedule,
  deviceTimeZone: string,
  observedAt: Date,
): ZoneSchedule {
  const timeZone = getTimeZoneAt(schedule, observedAt);
  if (timeZone === deviceTimeZone) {
    return { timeZone, timeZoneChange: undefined };
  }
  const effectiveAt = getNextMidnight(observedAt, timeZone).toISOString();
  return { timeZone, timeZoneChange: { timeZone: deviceTimeZone, effectiveAt } };
}
