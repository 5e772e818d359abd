import { StyleSheet, View } from 'react-native';

import { describeRecord } from '@/components/domain/training/descriptions';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { LineChart } from '@/components/ui/LineChart';
import { ListRow } from '@/components/ui/ListRow';
import { formatCount, formatDate } from '@/rules/format';
import { findBestSet, type ScoredSet } from '@/rules/training/records';
import type { TrainingContext } from '@/rules/training/workoutPlan';
import { formatRoundedWeight } from '@/rules/units';
import { useListRecentPerformancesQuery } from '@/store/training/queries';

interface RecordCardProps {
  title: string;
  record: ScoredSet;
  context: TrainingContext;
}

/** A record above the chart of the exercise's recent best sets. */
export function RecordCard({ title, record, context }: RecordCardProps) {
  const { data: performances = [] } = useListRecentPerformancesQuery(record.exerciseId);
  const { loadType } = context.getExercise(record.exerciseId);
  const points = performances
    .flatMap(({ sets, startedAtMs, localDate }) => {
      const bestSet = findBestSet(sets, loadType);
      const value = loadType === 'assisted' ? bestSet?.weightKg : bestSet?.score;
      return value === undefined ? [] : { x: startedAtMs, y: value, localDate };
    })
    .reverse();
  const formatValue = (value: number) =>
    loadType === 'bodyweight'
      ? formatCount(value, 'rep')
      : formatRoundedWeight(value, context.unit);

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile icon="trophy" color="achievement" />}
        title={title}
        subtitle={describeRecord(record, context)}
      />
      {points.length > 1 && (
        <View style={styles.chart}>
          <LineChart
            label={loadType === 'external' ? 'Estimated max' : 'Best set'}
            points={points}
            color="achievement"
            height={104}
            formatX={({ localDate }) => formatDate(localDate, 'short')}
            formatY={formatValue}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 4 }, chart: { paddingBottom: 12 } });
