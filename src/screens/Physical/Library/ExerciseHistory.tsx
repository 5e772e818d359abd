import { useNavigation } from '@react-navigation/native';

import { ErrorView } from '@/components/domain/status/ErrorView';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { formatDate } from '@/rules/format';
import { formatSetValues } from '@/rules/training/overload';
import type { WeightUnit } from '@/store/api/generated';
import { useListRecentPerformancesQuery } from '@/store/training/queries';

const VISIBLE_PERFORMANCE_COUNT = 12;

export function ExerciseHistory({ exerciseId, unit }: { exerciseId: string; unit: WeightUnit }) {
  const navigation = useNavigation();
  const { data: performances, error, refetch } = useListRecentPerformancesQuery(exerciseId);
  if (!performances) {
    return error ? <ErrorView error={error} onRetry={refetch} /> : <SkeletonRows />;
  }
  return (
    <RowGroup label="Recent history">
      {performances.length === 0 && (
        <ListRow
          leading={<IconTile icon="time-outline" />}
          title="Not logged yet"
          subtitle="Your sets and progress will appear here."
        />
      )}
      {performances.slice(0, VISIBLE_PERFORMANCE_COUNT).map(({ workoutId, localDate, sets }) => (
        <ListRow
          key={sets[0]?.id}
          title={formatDate(localDate, 'medium')}
          subtitle={sets.map((set) => formatSetValues(set, unit)).join(', ')}
          onPress={() => navigation.navigate('WorkoutDetail', { workoutId })}
        />
      ))}
    </RowGroup>
  );
}
