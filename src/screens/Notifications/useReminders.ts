import { useEffect } from 'react';

import { useCurrentWeek } from '@/hooks/useCurrentWeek';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { useStoredValue } from '@/hooks/useStoredValue';
import { isPillarDone } from '@/rules/pillarDay';
import { getFinalTimeZone } from '@/rules/timeZone';
import type { Pillar } from '@/store/api/generated';
import { selectUser } from '@/store/member/selectors';
import { selectNotificationPermission } from '@/store/notifications/permission';
import { getReminderKey, scheduleReminders } from '@/store/notifications/reminders';

/** Keeps the scheduled reminders consistent with the settings and with what is done today. */
export function useReminders(): void {
  usePillarReminders('physical');
  usePillarReminders('mental');
  usePillarReminders('spirit');
}

function usePillarReminders(pillar: Pillar): void {
  const dispatch = useAppDispatch();
  const reminder = useStoredValue(getReminderKey(pillar));
  const isPermitted = useAppSelector(selectNotificationPermission) === 'granted';
  const timeZone = getFinalTimeZone(useAppSelector(selectUser));
  const { today, isLoading } = useCurrentWeek();
  const { localDate } = today;
  const isDone = isPillarDone(today, pillar);

  // Delivery times are instants, so a new `timeZone` needs new ones.
  useEffect(() => {
    if (reminder && isPermitted && !isLoading) {
      dispatch(scheduleReminders(pillar, reminder, isDone ? localDate : null)).catch(
        (error: unknown) => console.error(`scheduleReminders failed for ${pillar}`, error),
      );
    }
  }, [dispatch, pillar, reminder, isPermitted, isLoading, isDone, localDate, timeZone]);
}
