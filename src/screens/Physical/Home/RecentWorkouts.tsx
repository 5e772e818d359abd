import { useNavigation } from '@react-navigation/native';

import { ErrorView } from '@/components/domain/status/ErrorView';
import { WorkoutRow } from '@/components/domain/training/WorkoutRow';
import { EmptyView } from '@/components/ui/EmptyView';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useTrainingContext } from '@/hooks/useTrainingContext';
import { useListRecentWorkoutsQuery } from '@/store/training/queries';

import { ImportButton } from '../ImportButton';

const VISIBLE_WORKOUT_COUNT = 3;

export function RecentWorkouts() {
  const navigation = useNavigation();
  const context = useTrainingContext();
  const { data: workouts, error, refetch } = useListRecentWorkoutsQuery();
  if (!workouts) {
    return error ? <ErrorView error={error} onRetry={refetch} /> : <SkeletonRows />;
  }
  if (workouts.length === 0) {
    return (
      <EmptyView
        title="No workouts yet"
        message="Generate one above, or bring your history from Strong, Hevy or FitNotes."
        action={<ImportButton />}
      />
    );
  }
  return (
    <RowGroup label="History">
      {workouts.slice(0, VISIBLE_WORKOUT_COUNT).map((workout) => (
        <WorkoutRow key={workout.id} workout={workout} context={context} />
      ))}
      <ListRow
        leading={<IconTile icon="calendar-outline" />}
        title="All workouts"
        onPress={() => navigation.navigate('WorkoutHistory')}
      />
    </RowGroup>
  );
}
