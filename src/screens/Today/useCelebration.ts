import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useCurrentWeek } from '@/hooks/useCurrentWeek';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { isCelebrationDue } from '@/rules/pillarDay';
import { markDayCelebrated } from '@/store/days/pillarDays';
import { selectIsInForeground } from '@/store/member/deviceSlice';

/** Opens the celebration once a day, when the member is back on the tabs to see it. */
export function useCelebration(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isInForeground = useAppSelector(selectIsInForeground);
  const { today } = useCurrentWeek();
  const { localDate, score } = today;
  const isDue = isInForeground && isCelebrationDue(today);

  useFocusEffect(
    useCallback(() => {
      if (isDue) {
        void dispatch(markDayCelebrated(localDate));
        navigation.navigate('Celebration', { score });
      }
    }, [isDue, localDate, score, dispatch, navigation]),
  );
}
