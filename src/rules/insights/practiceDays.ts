import type { DateRange } from '@/database/days/pillarDays';
import type { LocalDate, PillarDay } from '@/store/api/generated';

import { addLocalDays, countDaysBetween } from '../localDate';
import { createEmptyPillarDay, isPillarDone, PILLARS } from '../pillarDay';

const ROLLING_DAY_COUNT = 7;

export function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / Math.max(values.length, 1);
}

/** Replaces each value with the mean of the week that ends on it. */
export function computeRollingMeans(values: readonly number[]): number[] {
  return values.map((_value, index) =>
    computeMean(values.slice(Math.max(0, index + 1 - ROLLING_DAY_COUNT), index + 1)),
  );
}

/** Returns one day per date of `range`. A date without a stored day had no practice. */
export function fillPillarDays(storedDays: readonly PillarDay[], range: DateRange): PillarDay[] {
  const daysByDate = new Map(storedDays.map((day) => [day.localDate, day]));
  const length = countDaysBetween(range.firstDate, range.lastDate) + 1;
  return Array.from({ length }, (_, index) => {
    const localDate = addLocalDays(range.firstDate, index);
    return daysByDate.get(localDate) ?? createEmptyPillarDay(localDate);
  });
}

export function isDayComplete(day: PillarDay): boolean {
  return PILLARS.every((pillar) => isPillarDone(day, pillar));
}

/** Leaves out `today` while a pillar is open, so that each morning does not lower the figures. */
export function listFinishedDays(days: readonly PillarDay[], today: LocalDate): PillarDay[] {
  return days.filter((day) => day.localDate < today || isDayComplete(day));
}
