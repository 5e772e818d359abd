import { StyleSheet, View } from 'react-native';

import { describeRecord } from '@/components/domain/training/descriptions';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { ScoredSet } from '@/rules/training/records';
import type { TrainingContext } from '@/rules/training/workoutPlan';

import { ProgressChart } from './ProgressChart';
import { useProgressPoints } from './useProgressPoints';

interface RecordCardProps {
  title: string;
  record: ScoredSet;
  context: TrainingContext;
}

/** A record above the chart of the exercise's recent best sets. */
export function RecordCard({ title, record, context }: RecordCardProps) {
  const exercise = context.getExercise(record.exerciseId);
  const points = useProgressPoints(exercise);
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon="trophy" color="achievement" />}
        title={title}
        subtitle={describeRecord(record, context)}
      />
      {points.length > 1 && (
        <View style={styles.chart}>
          <ProgressChart points={points} loadType={exercise.loadType} unit={context.unit} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 4 }, chart: { paddingBottom: 12 } });
