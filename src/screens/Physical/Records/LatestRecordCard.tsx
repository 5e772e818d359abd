import { StyleSheet } from 'react-native';

import { describeSet } from '@/components/domain/training/descriptions';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { ExerciseRecord } from '@/database/training/personalRecords';
import { useDateLabel } from '@/hooks/useDateLabel';
import type { TrainingContext } from '@/rules/training/workoutPlan';
import { formatRoundedWeight } from '@/rules/units';

import { ProgressChart } from './ProgressChart';
import { RecordGain } from './RecordGain';
import { useProgressPoints } from './useProgressPoints';

interface LatestRecordCardProps {
  record: ExerciseRecord;
  context: TrainingContext;
}

export function LatestRecordCard({ record, context }: LatestRecordCardProps) {
  const exercise = context.getExercise(record.exerciseId);
  const points = useProgressPoints(exercise);
  const dateLabel = useDateLabel(record.localDate);
  return (
    <Card style={styles.card}>
      <Row>
        <IconTile icon="trophy" color="achievement" />
        <Column isFlexible>
          <Text variant="overline">Latest · {dateLabel}</Text>
          <Text variant="row">{exercise.name}</Text>
        </Column>
      </Row>
      <Column gap={2}>
        <Text variant="screenTitle">{describeSet(record, context)}</Text>
        <Row gap={2} style={styles.details}>
          {exercise.loadType === 'external' && (
            <Text variant="caption">
              Estimated max {formatRoundedWeight(record.score, context.unit)}
            </Text>
          )}
          {points[0] && <RecordGain record={record} baseline={points[0]} context={context} />}
        </Row>
      </Column>
      {points.length > 1 ? (
        <ProgressChart points={points} loadType={exercise.loadType} unit={context.unit} />
      ) : (
        <Text variant="caption">Log it once more to see your progress here.</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  details: { flexWrap: 'wrap', columnGap: 12 },
});
