import { resetLapsedStreak } from '@/rules/streak';
import type { Streak } from '@/store/api/generated';
import { useListStreaksQuery } from '@/store/days/pillarDays';
import { selectLocalDate, selectServerToday } from '@/store/member/selectors';

import { useAppSelector } from './useStore';

/**
 * The three streaks of the days on this phone, which include those that the server has not received.
 * The server's last known streaks fill in until those days are read.
 */
export function useStreaks(): Streak[] {
  const today = useAppSelector(selectLocalDate);
  const serverToday = useAppSelector(selectServerToday);
  const { data: streaks = serverToday.streaks } = useListStreaksQuery();
  return streaks.map((streak) => resetLapsedStreak(streak, today));
}
