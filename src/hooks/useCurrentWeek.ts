import { addLocalDays, listWeekDates } from '@/rules/localDate';
import { createEmptyPillarDay } from '@/rules/pillarDay';
import type { LocalDate } from '@/store/api/generated';
import { useListPillarDaysQuery } from '@/store/days/pillarDays';
import { selectLocalDate } from '@/store/member/selectors';

import { useAppSelector } from './useStore';

/** Today's pillar day and the seven of this week, pending changes included. */
export function useCurrentWeek() {
  const localDate = useAppSelector(selectLocalDate);
  const query = useListPillarDaysQuery({
    firstDate: addLocalDays(localDate, -6),
    lastDate: addLocalDays(localDate, 6),
  });
  const getDay = (date: LocalDate) =>
    query.data?.find((day) => day.localDate === date) ?? createEmptyPillarDay(date);
  return {
    today: getDay(localDate),
    days: listWeekDates(localDate).map(getDay),
    isLoading: query.isLoading,
    query,
  };
}
