import { addLocalDays } from '@/rules/localDate';
import { HISTORY_DAY_COUNT } from '@/rules/recovery/metricSeries';
import { selectLocalDate } from '@/store/member/selectors';
import { useListRecoveryDaysQuery } from '@/store/recovery/recoveryDays';

import { useAppSelector } from './useStore';

/** `days` are those of the last two weeks that have a reading, and undefined while they load. */
export function useRecoveryDays() {
  const localDate = useAppSelector(selectLocalDate);
  const query = useListRecoveryDaysQuery({
    firstDate: addLocalDays(localDate, 1 - HISTORY_DAY_COUNT),
    lastDate: localDate,
  });
  const days = query.data;
  return { query, localDate, days, today: days?.find((day) => day.localDate === localDate) };
}
