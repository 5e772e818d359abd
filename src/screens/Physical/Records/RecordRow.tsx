import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { describeSet } from '@/components/domain/training/descriptions';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { ExerciseRecord } from '@/database/training/personalRecords';
import { useDateLabel } from '@/hooks/useDateLabel';
import { getRecordValue } from '@/rules/training/progress';
import type { TrainingContext } from '@/rules/training/workoutPlan';

import { RecordGain } from './RecordGain';
import { formatRecordValue, RECORD_VALUE_LABELS } from './recordLabels';
import { Sparkline } from './Sparkline';
import { useProgressPoints } from './useProgressPoints';

interface RecordRowProps {
  record: ExerciseRecord;
  context: TrainingContext;
}

export function RecordRow({ record, context }: RecordRowProps) {
  const navigation = useNavigation();
  const exercise = context.getExercise(record.exerciseId);
  const { loadType } = exercise;
  const points = useProgressPoints(exercise);
  const dateLabel = useDateLabel(record.localDate);
  const figure = (
    <Column style={styles.figure}>
      <Sparkline points={points} />
      <Text variant="row" isTabular>
        {formatRecordValue(getRecordValue(record, loadType), loadType, context.unit)}
      </Text>
      <Text variant="caption">{RECORD_VALUE_LABELS[loadType]}</Text>
    </Column>
  );
  return (
    <ListRow
      title={exercise.name}
      subtitle={`${describeSet(record, context)} · ${dateLabel}`}
      trailing={figure}
      onPress={() => navigation.navigate('Exercise', { exerciseId: exercise.id })}
    >
      {points[0] && <RecordGain record={record} baseline={points[0]} context={context} />}
    </ListRow>
  );
}

const styles = StyleSheet.create({ figure: { alignItems: 'flex-end', maxWidth: '45%' } });
