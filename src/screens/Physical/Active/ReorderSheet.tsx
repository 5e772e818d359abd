import { StyleSheet } from 'react-native';

import { useSave } from '@/components/domain/status/useSave';
import type { WorkoutProps } from '@/components/domain/training/workoutProps';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { moveExercise } from '@/rules/training/workoutEdits';
import { splitWarmUp } from '@/rules/training/workoutExercises';
import { editWorkout } from '@/store/training/writeSession';

const MOVES = [
  { direction: 'up', offset: -1 },
  { direction: 'down', offset: 1 },
] as const;

export function ReorderSheet({
  workout,
  context,
  onClose,
}: WorkoutProps & { onClose: () => void }) {
  const { runSave } = useSave();
  const exercises = splitWarmUp(workout.sets).main.map((entry) =>
    context.getExercise(entry.exerciseId),
  );
  return (
    <Sheet title="Reorder exercises" onClose={onClose}>
      <RowGroup>
        {exercises.map(({ id, name }, index) => (
          <Row key={id} gap={0} style={styles.row}>
            <Text variant="row" style={styles.name}>
              {name}
            </Text>
            {MOVES.map(({ direction, offset }) => (
              <IconButton
                key={direction}
                icon={`arrow-${direction}`}
                label={`Move ${name} ${direction}`}
                color="accent"
                isDisabled={!exercises[index + offset]}
                onPress={() => runSave(editWorkout(workout.id, moveExercise(id, offset)))}
              />
            ))}
          </Row>
        ))}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6, marginRight: -8 },
  name: { flex: 1 },
});
