import { SyncMarker } from '@/components/domain/status/SyncMarker';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { Exercise } from '@/store/api/generated';

import { describeMuscles } from './descriptions';
import { MODE_ICONS } from './modeIcons';
import { MuscleThumbnail } from './MuscleThumbnail';
import { EQUIPMENT_LABELS } from './trainingLabels';

interface ExerciseRowProps {
  exercise: Exercise;
  /** Replaces the chevron when pressing does something other than opening the exercise. */
  actionIcon?: IconName;
  onPress: () => void;
}

export function ExerciseRow({ exercise, actionIcon, onPress }: ExerciseRowProps) {
  const [mainEquipment] = exercise.equipment;
  return (
    <ListRow
      leading={
        exercise.mode !== 'cardio' && exercise.muscles.length > 0 ? (
          <MuscleThumbnail muscles={exercise.muscles} />
        ) : (
          <IconTile icon={MODE_ICONS[exercise.mode]} />
        )
      }
      title={exercise.name}
      subtitle={[
        describeMuscles(exercise.muscles),
        mainEquipment && EQUIPMENT_LABELS[mainEquipment],
      ]
        .filter(Boolean)
        .join(' · ')}
      trailing={actionIcon && <Icon name={actionIcon} color="accent" />}
      onPress={onPress}
    >
      <SyncMarker collection="customExercises" recordId={exercise.id} />
    </ListRow>
  );
}
