import { useNavigation } from '@react-navigation/native';

import { SyncMarker } from '@/components/domain/status/SyncMarker';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useTrainingContext } from '@/hooks/useTrainingContext';
import type { Routine } from '@/store/api/generated';

interface RoutineRowProps {
  routine: Routine;
  /** Defaults to opening the routine's preview. */
  onPress?: () => void;
}

export function RoutineRow({ routine, onPress }: RoutineRowProps) {
  const navigation = useNavigation();
  const { getExercise } = useTrainingContext();
  const { id, name, muscles, modes, prescriptions } = routine;
  const source = { title: name, muscles, modes, prescriptions };

  return (
    <ListRow
      leading={<IconTile icon="bookmark" color="physical" />}
      title={name}
      subtitle={prescriptions.map(({ exerciseId }) => getExercise(exerciseId).name).join(', ')}
      maxLineCount={2}
      onPress={onPress ?? (() => navigation.navigate('WorkoutPreview', { source }))}
    >
      <SyncMarker collection="routines" recordId={id} />
    </ListRow>
  );
}
