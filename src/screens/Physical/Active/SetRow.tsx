import { memo } from 'react';
import { View } from 'react-native';

import { getSetName } from '@/components/domain/training/setLabels';
import { ErrorText } from '@/components/ui/ErrorText';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatSetValues } from '@/rules/training/overload';
import type { Exercise, WeightUnit, WorkoutSet } from '@/store/api/generated';

import { COLUMN_GAP, setColumns } from './setColumns';
import { SetControls } from './SetControls';
import { SetInput } from './SetInput';
import { SetMenu } from './SetMenu';
import { useSetFields } from './useSetFields';

interface SetRowProps {
  workoutId: string;
  set: WorkoutSet;
  workingIndex: number;
  exercise: Exercise;
  unit: WeightUnit;
  hasLastColumn: boolean;
  /** The matching set of the previous workout. */
  lastSet?: WorkoutSet;
}

/** Every prop keeps its identity while other sets change, so a row renders for its own set only. */
export const SetRow = memo(function SetRow({
  workoutId,
  set,
  workingIndex,
  exercise,
  unit,
  hasLastColumn,
  lastSet,
}: SetRowProps) {
  const { fields, validateFields } = useSetFields(workoutId, set, exercise.loadType, unit);
  const setName = getSetName(workingIndex);
  const controlProps = { workoutId, set, setName };
  const error = fields.find((field) => field.error)?.error;
  return (
    <Column gap={4}>
      <Row gap={COLUMN_GAP}>
        <SetMenu {...controlProps} symbol={set.isWarmup ? 'W' : String(workingIndex + 1)} />
        {hasLastColumn && (
          <Text variant="caption" isCentered style={setColumns.value}>
            {lastSet ? formatSetValues(lastSet, unit) : '–'}
          </Text>
        )}
        {fields.map((field) => (
          <SetInput key={field.name} field={field} setName={setName} isDone={set.done} />
        ))}
        <SetControls {...controlProps} exercise={exercise} validateSet={validateFields} />
      </Row>
      {error !== undefined && (
        <View style={{ paddingLeft: 12 }}>
          <ErrorText message={error} />
        </View>
      )}
    </Column>
  );
});
