import { getCheckInPeriod } from '@/rules/checkIn';
import { useFindCheckInQuery } from '@/store/days/checkIns';
import { selectLocalDate } from '@/store/member/selectors';

import { useAppSelector } from './useStore';

/** The latest Sunday, and the query for the check-in that opened on it. */
export function useWeeklyCheckIn() {
  const period = getCheckInPeriod('weekly', useAppSelector(selectLocalDate));
  return { sunday: period.localDate, query: useFindCheckInQuery(period) };
}
