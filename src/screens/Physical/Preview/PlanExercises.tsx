import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { describePrescription } from '@/components/domain/training/descriptions';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { formatMinutes } from '@/rules/format';
import { computeOverloadHint } from '@/rules/training/overload';
import { estimateMinutes } from '@/rules/training/prescription';
import type { ExerciseSwap } from '@/rules/training/sessionExercises';
import type { TrainingContext, WorkoutPlan } from '@/rules/training/workoutPlan';
import type { Exercise, Prescription } from '@/store/api/generated';
import { useFindLastPerformancesQuery } from '@/store/training/queries';

import { SwapSheet } from '../SwapSheet';

interface PlanExercisesProps {
  plan: WorkoutPlan;
  context: TrainingContext;
  onSwap: (swap: ExerciseSwap) => void;
}

export function PlanExercises({ plan, context, onSwap }: PlanExercisesProps) {
  const navigation = useNavigation();
  const { data: performancesById } = useFindLastPerformancesQuery(plan.main);
  const [swappedExercise, setSwappedExercise] = useState<Exercise | null>(null);

  function renderRow(prescription: Prescription, index: number) {
    const { exerciseId, mode, setCount } = prescription;
    const exercise = context.getExercise(exerciseId);
    const performance = performancesById?.[exerciseId];
    const lastSets = performance?.sets ?? [];
    const hint = computeOverloadHint({ exercise, mode, lastSets, unit: context.unit });
    const duration = formatMinutes(estimateMinutes(exercise, setCount));
    return (
      <Row key={exerciseId} gap={0}>
        <Column isFlexible>
          <ListRow
            leading={<IconTile text={String(index + 1)} />}
            title={exercise.name}
            subtitle={`${describePrescription(prescription, exercise)} · ${duration}`}
            trailing={null}
            onPress={() => navigation.navigate('Exercise', { exerciseId })}
          >
            {hint && performance !== undefined && (
              <Text variant="captionStrong" color="accent">
                {hint.text}
              </Text>
            )}
          </ListRow>
        </Column>
        <IconButton
          icon="swap-horizontal"
          label={`Swap ${exercise.name}`}
          color="foregroundSubtle"
          onPress={() => setSwappedExercise(exercise)}
          style={{ marginRight: -12 }}
        />
      </Row>
    );
  }

  return (
    <>
      <RowGroup>{plan.main.map(renderRow)}</RowGroup>
      {swappedExercise && (
        <SwapSheet
          exercise={swappedExercise}
          workoutItems={[...plan.warmUp, ...plan.main]}
          context={context}
          onSwap={(replacement) => onSwap({ originalId: swappedExercise.id, replacement })}
          onClose={() => setSwappedExercise(null)}
        />
      )}
    </>
  );
}
