import { OnlineTopBar } from '@/components/domain/layout/OnlineTopBar';
import { RemoteRecordScreen } from '@/components/domain/layout/RemoteRecordScreen';
import { getWorkoutTitle } from '@/components/domain/training/descriptions';
import { SetCards } from '@/components/domain/training/SetCards';
import { WorkoutStats } from '@/components/domain/training/WorkoutStats';
import { ZoneTimesCard } from '@/components/domain/wearables/ZoneTimesCard';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import type { ScreenProps } from '@/navigation/routes';
import { formatDate } from '@/rules/format';
import { REFETCH_ON_MOUNT, useGetCoachedWorkoutQuery } from '@/store/coaching/dashboardApi';

import { useMemberTrainingContext } from './useMemberTrainingContext';

const MISSING = {
  title: 'This workout is gone',
  message: 'The member deleted it, or you no longer coach them.',
};

export function CoachedWorkoutScreen({ route }: ScreenProps<'CoachedWorkout'>) {
  const { member, workoutId } = route.params;
  const query = useGetCoachedWorkoutQuery({ id: member.id, workoutId }, REFETCH_ON_MOUNT);
  const context = useMemberTrainingContext(query.currentData?.customExercises);

  return (
    <RemoteRecordScreen query={query} missing={MISSING}>
      {({ workout }) => (
        <Screen header={<OnlineTopBar />}>
          <ScreenTitle
            overline={`${member.displayName} · ${formatDate(workout.localDate, 'medium')}`}
            title={getWorkoutTitle(workout)}
          />
          <WorkoutStats workout={workout} context={context} />
          <SetCards workout={workout} context={context} />
          <ZoneTimesCard heartRate={workout.heartRate} />
        </Screen>
      )}
    </RemoteRecordScreen>
  );
}
