import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type TextStyle,
} from 'react-native';

import { useSave } from '@/components/domain/status/useSave';
import { SET_FIELDS } from '@/components/domain/training/setLabels';
import type { ExerciseProps } from '@/components/domain/training/workoutProps';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatQuantity } from '@/rules/format';
import { computePlateLoad } from '@/rules/training/plates';
import { FIELDS_BY_LOAD_TYPE } from '@/rules/training/setFields';
import { addSet, canAddSets } from '@/rules/training/workoutEdits';
import { getWorkingIndex, listOpenSets } from '@/rules/training/workoutExercises';
import type { WeightUnit, WorkoutSet } from '@/store/api/generated';
import { editWorkout } from '@/store/training/writeSession';

import { COLUMN_GAP, MAX_TABLE_FONT_SCALE, setColumns } from './setColumns';
import { SetRow } from './SetRow';

const MIN_WIDTH_FOR_LAST_COLUMN = 350;

function describePlates(weightKg: number, unit: WeightUnit): string | undefined {
  const load = computePlateLoad(weightKg, unit);
  if (!load) {
    return undefined;
  }
  const plates =
    load.platesPerSide.length > 0 ? `Each side: ${load.platesPerSide.join(' + ')}` : 'Bar only';
  return load.remainder > 0 ? `${plates}, ${formatQuantity(load.remainder, unit)} short` : plates;
}

export function SetTable({
  workout,
  context,
  entry,
  lastSets,
}: ExerciseProps & { lastSets: WorkoutSet[] }) {
  const { runSave } = useSave();
  const { width, fontScale } = useWindowDimensions();
  const hasLastColumn = width / fontScale >= MIN_WIDTH_FOR_LAST_COLUMN;
  const { unit } = context;
  const exercise = context.getExercise(entry.exerciseId);
  const { loadType } = exercise;
  const weightHeading = loadType === 'assisted' ? `Assist ${unit}` : unit;
  const nextWeightKg = listOpenSets(entry)[0]?.weightKg ?? 0;

  const renderHeading = (label: string, style: StyleProp<TextStyle> = setColumns.value) => (
    <Text
      key={label}
      variant="overline"
      isCentered
      maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
      style={style}
    >
      {label}
    </Text>
  );

  return (
    <Card style={styles.card}>
      <Row gap={COLUMN_GAP} aria-hidden>
        {renderHeading('Set', setColumns.button)}
        {hasLastColumn && renderHeading('Last')}
        {FIELDS_BY_LOAD_TYPE[loadType].map((field) =>
          renderHeading(field === 'weightKg' ? weightHeading : SET_FIELDS[field].label),
        )}
        {loadType === 'timed' && <View style={setColumns.button} />}
        <View style={setColumns.button} />
      </Row>
      {entry.sets.map((set) => {
        const workingIndex = getWorkingIndex(entry, set);
        return (
          <SetRow
            key={set.id}
            workoutId={workout.id}
            set={set}
            workingIndex={workingIndex}
            exercise={exercise}
            unit={unit}
            hasLastColumn={hasLastColumn}
            lastSet={lastSets[workingIndex]}
          />
        );
      })}
      <Row style={styles.footer}>
        <Button
          variant="text"
          isCompact
          icon="add"
          label="Add set"
          isDisabled={!canAddSets(workout)}
          onPress={() => runSave(editWorkout(workout.id, addSet(entry.exerciseId)))}
        />
        {exercise.equipment.includes('barbell') && (
          <Text variant="caption">{describePlates(nextWeightKg, unit)}</Text>
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: COLUMN_GAP, paddingLeft: 4, paddingRight: 14, paddingBottom: 4 },
  footer: { flexWrap: 'wrap', rowGap: 0, justifyContent: 'space-between', paddingLeft: 12 },
});
