import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { getWorkingIndex, splitWarmUp } from '@/rules/training/workoutExercises';
import type { WorkoutSet } from '@/store/api/generated';
import { TOUCH_TARGET } from '@/theme/metrics';

import { describeSet } from './descriptions';
import { getSetName } from './setLabels';
import type { WorkoutProps } from './workoutProps';

interface SetCardsProps extends WorkoutProps {
  recordSetIds?: string[];
  onOpenExercise?: (exerciseId: string) => void;
  /** Makes each set a button. */
  onCorrectSet?: (set: WorkoutSet, setName: string) => void;
}

/** A card per exercise with its done sets. */
export function SetCards({
  workout,
  context,
  recordSetIds = [],
  onOpenExercise,
  onCorrectSet,
}: SetCardsProps) {
  const isLargeText = useIsLargeText();
  const isCorrecting = onCorrectSet !== undefined;
  const { warmUp, main } = splitWarmUp(workout.sets.filter(({ done }) => done));

  function renderSet(set: WorkoutSet, setName: string) {
    const values = describeSet(set, context);
    const isRecord = recordSetIds.includes(set.id);
    const line = (
      <Row
        key={set.id}
        accessible
        aria-label={`${setName}: ${values}${isRecord ? ', record' : ''}`}
        gap={8}
        style={[isCorrecting ? styles.target : styles.line, isLargeText && styles.wrapping]}
      >
        <Text color="foregroundMuted" style={isLargeText ? styles.unbrokenName : styles.name}>
          {setName}
        </Text>
        {isRecord && <Icon name="trophy" size={16} color="achievement" />}
        <Text variant="label" isTabular>
          {values}
        </Text>
        {isCorrecting && <Icon name="create-outline" size={18} color="accent" />}
      </Row>
    );
    return isCorrecting ? (
      <Touchable
        key={set.id}
        aria-label={`Correct ${setName}: ${values}`}
        onPress={() => onCorrectSet(set, setName)}
      >
        {line}
      </Touchable>
    ) : (
      line
    );
  }

  return (
    <>
      {main.map((entry, index) => {
        const { exerciseId, sets } = entry;
        return (
          <Card key={exerciseId} style={styles.card}>
            <ListRow
              leading={<IconTile text={String(index + 1)} />}
              title={context.getExercise(exerciseId).name}
              subtitle={workout.exerciseNotes[exerciseId] || undefined}
              onPress={onOpenExercise && (() => onOpenExercise(exerciseId))}
            />
            {sets.map((set) => renderSet(set, getSetName(getWorkingIndex(entry, set))))}
          </Card>
        );
      })}
      {warmUp.length > 0 && (
        <Card style={styles.card}>
          <ListRow leading={<IconTile icon="sunny" color="achievement" />} title="Warm-up" />
          {warmUp.map((set) => renderSet(set, context.getExercise(set.exerciseId).name))}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 4, paddingBottom: 12 },
  line: { paddingVertical: 4 },
  target: { minHeight: TOUCH_TARGET },
  wrapping: { flexWrap: 'wrap', rowGap: 0 },
  name: { flex: 1 },
  unbrokenName: { flexGrow: 1 },
});
