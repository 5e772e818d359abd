import { differenceInMinutes, isSameYear } from 'date-fns';

import { formatCount, formatDate, formatQuantity } from '../format';
import { toLocalDate } from '../localDate';

const HOUR_MIN = 60;
const DAY_MIN = 24 * HOUR_MIN;
const WEEK_MIN = 7 * DAY_MIN;

/** Formats how long ago `instant` was: Just now, 5 min ago, 3 h ago, 2 days ago, and then its date. */
export function formatAge(instant: string, nowMs: number): string {
  const ageMin = differenceInMinutes(nowMs, instant);
  if (ageMin < 1) {
    return 'Just now';
  }
  if (ageMin < HOUR_MIN) {
    return `${formatQuantity(ageMin, 'min')} ago`;
  }
  if (ageMin < DAY_MIN) {
    return `${formatQuantity(Math.floor(ageMin / HOUR_MIN), 'h')} ago`;
  }
  if (ageMin < WEEK_MIN) {
    return `${formatCount(Math.floor(ageMin / DAY_MIN), 'day')} ago`;
  }
  return formatDate(
    toLocalDate(new Date(instant)),
    isSameYear(instant, nowMs) ? 'short' : 'medium',
  );
}
