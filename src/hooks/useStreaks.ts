import { addLocalDays } from '@/rules/localDate';
import { isPillarDone } from '@/rules/pillarDay';
import { projectStreak } from '@/rules/streak';
import type { Streak } from '@/store/api/generated';
import { useListPillarDaysQuery } from '@/store/days/pillarDays';
import { selectLocalDate, selectServerToday } from '@/store/member/selectors';

import { useAppSelector } from './useStore';

/** The server's three streaks, continued by the days that it has not counted yet. */
export function useStreaks(): Streak[] {
  const today = useAppSelector(selectLocalDate);
  const serverToday = useAppSelector(selectServerToday);
  const { data: recentDays = [] } = useListPillarDaysQuery({
    firstDate: addLocalDays(serverToday.localDate, -1),
    lastDate: today,
  });
  return serverToday.streaks.map((streak) => {
    const doneDays = recentDays.filter((day) => isPillarDone(day, streak.pillar));
    const doneDates = doneDays.map((day) => day.localDate);
    return projectStreak(streak, doneDates, today);
  });
}
