import { useNavigation } from '@react-navigation/native';

import { SyncMarker } from '@/components/domain/status/SyncMarker';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useDateLabel } from '@/hooks/useDateLabel';

import { describeWorkout, getWorkoutTitle } from './descriptions';
import { MODE_ICONS } from './modeIcons';
import type { WorkoutProps } from './workoutProps';

export function WorkoutRow({ workout, context }: WorkoutProps) {
  const navigation = useNavigation();
  const date = useDateLabel(workout.localDate);
  const icon =
    workout.source === 'watch' ? 'watch-outline' : MODE_ICONS[workout.modes[0] ?? 'strength'];
  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      title={getWorkoutTitle(workout)}
      subtitle={`${date} · ${describeWorkout(workout, context)}`}
      onPress={() => navigation.navigate('WorkoutDetail', { workoutId: workout.id })}
    >
      <SyncMarker collection="workouts" recordId={workout.id} />
    </ListRow>
  );
}
