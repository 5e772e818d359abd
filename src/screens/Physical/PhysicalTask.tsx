import { useNavigation } from '@react-navigation/native';

import { PillarTaskRow, type PillarTaskProps } from '@/components/domain/pillars/PillarTaskRow';
import {
  describeSetProgress,
  describeWorkout,
  getWorkoutTitle,
} from '@/components/domain/training/descriptions';
import { SkeletonRow } from '@/components/ui/Skeleton';
import { useAppSelector } from '@/hooks/useStore';
import { useSuggestedFocus } from '@/hooks/useSuggestedFocus';
import { useTrainingContext } from '@/hooks/useTrainingContext';
import { formatQuantity } from '@/rules/format';
import { selectLocalDate } from '@/store/member/selectors';
import { useFindActiveSessionQuery, useListRecentWorkoutsQuery } from '@/store/training/queries';

export function PhysicalTask(props: PillarTaskProps) {
  const navigation = useNavigation();
  const context = useTrainingContext();
  const localDate = useAppSelector(selectLocalDate);
  const focus = useSuggestedFocus()?.focus;
  const { data: session } = useFindActiveSessionQuery();
  const { data: recentWorkouts } = useListRecentWorkoutsQuery();

  if (!focus) {
    return <SkeletonRow />;
  }

  const describeTask = () => {
    if (session) {
      return {
        title: getWorkoutTitle(session.workout),
        subtitle: describeSetProgress(session.workout),
        onPress: () => navigation.navigate('ActiveWorkout'),
      };
    }
    if (!props.isDone) {
      return {
        title: getWorkoutTitle(focus),
        subtitle: `About ${formatQuantity(focus.targetMinutes, 'min')}`,
        onPress: () => navigation.navigate('WorkoutPreview', { source: focus }),
      };
    }
    const workout = recentWorkouts?.find(
      (recent) => recent.localDate === localDate && recent.source !== 'import',
    );
    return {
      title: workout ? getWorkoutTitle(workout) : 'Movement',
      subtitle: workout ? describeWorkout(workout, context) : 'Today’s physical practice',
      onPress: () => navigation.navigate('Tabs', { screen: 'Physical' }),
    };
  };

  return (
    <PillarTaskRow
      {...props}
      {...describeTask()}
      pillar="physical"
      actionLabel={session ? 'Resume' : 'Begin'}
    />
  );
}
