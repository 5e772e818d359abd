import type { LocalDate, Streak } from '@/store/api/generated';

import { addLocalDays } from './localDate';

/** Sets `current` to 0 when the last done date is before the day that precedes `today`. */
export function resetLapsedStreak(streak: Streak, today: LocalDate): Streak {
  const hasLapsed = streak.lastDate === undefined || streak.lastDate < addLocalDays(today, -1);
  return hasLapsed ? { ...streak, current: 0 } : streak;
}
