import type { LocalDate, Streak } from '@/store/api/generated';

import { addLocalDays } from './localDate';

/**
 * Continues the server's last known `streak` with the ascending `doneDates` stored on the phone,
 * and returns it as of `today`.
 */
export function projectStreak(streak: Streak, doneDates: LocalDate[], today: LocalDate): Streak {
  let { current, best, lastDate } = streak;
  for (const doneDate of doneDates) {
    if (lastDate === undefined || doneDate > lastDate) {
      current = lastDate === addLocalDays(doneDate, -1) ? current + 1 : 1;
      best = Math.max(best, current);
      lastDate = doneDate;
    }
  }
  const hasLapsed = lastDate === undefined || lastDate < addLocalDays(today, -1);
  return { ...streak, current: hasLapsed ? 0 : current, best, lastDate };
}
