import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { describeMuscles, describePrescription } from '@/components/domain/training/descriptions';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Touchable } from '@/components/ui/Touchable';
import { formatMinutes } from '@/rules/format';
import { estimateTotalMinutes } from '@/rules/training/prescription';
import type { TrainingContext } from '@/rules/training/workoutPlan';
import type { Prescription } from '@/store/api/generated';

const NAMED_MUSCLE_COUNT = 2;

export function WarmUpCard({
  drills,
  context,
}: {
  drills: Prescription[];
  context: TrainingContext;
}) {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { getExercise } = context;
  const muscles = new Set(
    drills.flatMap(({ exerciseId }) => getExercise(exerciseId).muscles.slice(0, 1)),
  );
  return (
    <RowGroup>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <ListRow
          leading={<IconTile icon="sunny" color="achievement" />}
          title={`Warm-up · ${formatMinutes(estimateTotalMinutes(drills, context.exercises))}`}
          subtitle={describeMuscles([...muscles].slice(0, NAMED_MUSCLE_COUNT))}
          trailing={
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              size={18}
              color="foregroundSubtle"
            />
          }
        />
      </Touchable>
      {isExpanded &&
        drills.map((drill) => (
          <ListRow
            key={drill.exerciseId}
            title={getExercise(drill.exerciseId).name}
            subtitle={describePrescription(drill, getExercise(drill.exerciseId))}
            onPress={() => navigation.navigate('Exercise', { exerciseId: drill.exerciseId })}
          />
        ))}
    </RowGroup>
  );
}
