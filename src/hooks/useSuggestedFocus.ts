import { useMemo } from 'react';

import { countDaysBetween } from '@/rules/localDate';
import {
  isRecoveryAdvised,
  rankRestedMuscles,
  suggestFocus,
  type RestedMuscle,
} from '@/rules/training/restedMuscles';
import type { WorkoutFocus } from '@/rules/training/workoutPlan';
import type { LocalDate } from '@/store/api/generated';
import { useFindCheckInQuery } from '@/store/days/checkIns';
import { selectLocalDate } from '@/store/member/selectors';
import { useListRecentWorkoutsQuery } from '@/store/training/queries';

import { useRecoveryDays } from './useRecoveryDays';
import { useAppSelector } from './useStore';
import { useTrainingContext } from './useTrainingContext';

function describeRest({ group, lastTrainedDate }: RestedMuscle, today: LocalDate): string {
  if (lastTrainedDate === undefined) {
    return `You haven’t trained ${group} lately.`;
  }
  const dayCount = Math.max(countDaysBetween(lastTrainedDate, today), 0);
  return `You last trained ${group} ${['today', 'yesterday'][dayCount] ?? `${dayCount} days ago`}.`;
}

/** Today's suggested workout, with the reason for it. Undefined while the history loads. */
export function useSuggestedFocus(): { focus: WorkoutFocus; reason: string } | undefined {
  const localDate = useAppSelector(selectLocalDate);
  const { exercises } = useTrainingContext();
  const { data: workouts, isLoading: isHistoryLoading } = useListRecentWorkoutsQuery();
  const { currentData: checkIn } = useFindCheckInQuery({ kind: 'daily', localDate });
  const recovery = useRecoveryDays();
  const energyState = recovery.today?.energy?.state;
  const isRecoveryDay = isRecoveryAdvised(checkIn?.soreness, energyState);
  const isLoading = isHistoryLoading || recovery.query.isLoading;

  return useMemo(() => {
    if (isLoading) {
      return undefined;
    }
    const ranking = rankRestedMuscles(workouts ?? [], exercises);
    const focus = suggestFocus(ranking, isRecoveryDay);
    if (isRecoveryDay) {
      const cause = energyState === 'recover' ? 'Your energy is low' : 'You’re sore';
      return { focus, reason: `${cause} today, so mobility comes first.` };
    }
    const longestRested = workouts?.length ? ranking[0] : undefined;
    return {
      focus,
      reason: longestRested
        ? describeRest(longestRested, localDate)
        : 'Choose what to train, or start with this.',
    };
  }, [isLoading, workouts, exercises, isRecoveryDay, energyState, localDate]);
}
