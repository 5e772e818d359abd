import { useMemo } from 'react';

import { useAppSelector } from '@/hooks/useStore';
import { fillPillarDays } from '@/rules/insights/practiceDays';
import { addLocalDays, countDaysBetween, getLocalDate } from '@/rules/localDate';
import { useListPillarDaysQuery } from '@/store/days/pillarDays';
import { selectLocalDate, selectUser } from '@/store/member/selectors';

/** The last `dayCount` days up to today, without those before sign-up. */
export function usePracticeDays(dayCount: number) {
  const today = useAppSelector(selectLocalDate);
  const { createdAt, timeZone } = useAppSelector(selectUser);
  const range = useMemo(() => {
    const daysSinceSignUp = countDaysBetween(getLocalDate(new Date(createdAt), timeZone), today);
    const earlierDayCount = Math.max(0, Math.min(daysSinceSignUp, dayCount - 1));
    return { firstDate: addLocalDays(today, -earlierDayCount), lastDate: today };
  }, [createdAt, timeZone, today, dayCount]);
  const query = useListPillarDaysQuery(range);
  const days = useMemo(() => query.data && fillPillarDays(query.data, range), [query.data, range]);
  return { query, days, today };
}
