import { addDays, differenceInCalendarDays, lightFormat, parseISO, startOfWeek } from 'date-fns';

import type { LocalDate } from '@/store/api/generated';

/** Every UTC offset and daylight saving shift is a multiple of 15 minutes. */
const OFFSET_STEP_MS = 15 * 60_000;

/** Returns the calendar date of `instant` in the IANA zone `timeZone`. */
export function getLocalDate(instant: Date, timeZone: string): LocalDate {
  const [month, day, year] = instant
    .toLocaleDateString('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' })
    .split('/');
  return `${year}-${month}-${day}`;
}

/** Returns the first instant after `instant` that has a later date in `timeZone`. */
export function getNextMidnight(instant: Date, timeZone: string): Date {
  const localDate = getLocalDate(instant, timeZone);
  let timeMs = Math.ceil(instant.getTime() / OFFSET_STEP_MS) * OFFSET_STEP_MS;
  while (getLocalDate(new Date(timeMs), timeZone) <= localDate) {
    timeMs += OFFSET_STEP_MS;
  }
  return new Date(timeMs);
}

/** Returns the date of a date-fns value, which is in the device's zone. */
export function toLocalDate(date: Date): LocalDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function addLocalDays(localDate: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(localDate), dayCount));
}

export function countDaysBetween(earlierDate: LocalDate, laterDate: LocalDate): number {
  return differenceInCalendarDays(parseISO(laterDate), parseISO(earlierDate));
}

/** Returns the number of days since 1970-01-01. */
export function getDayNumber(localDate: LocalDate): number {
  return countDaysBetween('1970-01-01', localDate);
}

/** Returns the item of a rotating catalog list that belongs to `localDate`. */
export function getDailyItem<Item>(items: readonly Item[], localDate: LocalDate): Item | undefined {
  return items[getDayNumber(localDate) % items.length];
}

/** Returns Monday to Sunday of the week that holds `localDate`. */
export function listWeekDates(localDate: LocalDate): LocalDate[] {
  const monday = startOfWeek(parseISO(localDate), { weekStartsOn: 1 });
  return Array.from({ length: 7 }, (_, index) => toLocalDate(addDays(monday, index)));
}
