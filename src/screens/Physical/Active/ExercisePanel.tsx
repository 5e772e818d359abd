import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { computeOverloadHint } from '@/rules/training/overload';
import { getRemainingPrescription, splitWarmUp } from '@/rules/training/workoutExercises';
import { useFindLastPerformancesQuery } from '@/store/training/queries';
import { SECTION_GAP } from '@/theme/metrics';

import type { ExerciseProps } from '../workoutProps';
import { ExerciseMenu } from './ExerciseMenu';
import { SetTable } from './SetTable';

/** The current exercise: its name, hint, note and sets. */
export function ExercisePanel(props: ExerciseProps) {
  const { workout, context, entry } = props;
  const navigation = useNavigation();
  const { exerciseId, mode } = getRemainingPrescription(entry);
  const exercise = context.getExercise(exerciseId);
  const { currentData: performancesById } = useFindLastPerformancesQuery([{ exerciseId, mode }]);
  const lastPerformance = performancesById?.[exerciseId];
  const lastSets = lastPerformance?.sets ?? [];
  const hint = computeOverloadHint({ exercise, mode, lastSets, unit: context.unit });
  const note =
    workout.exerciseNotes[exerciseId] ??
    (lastPerformance?.note && `Last time: ${lastPerformance.note}`);
  const mainIds = splitWarmUp(workout.sets).main.map((other) => other.exerciseId);

  return (
    <>
      <Row gap={4}>
        <Column isFlexible gap={2}>
          <Text variant="overline">
            Exercise {mainIds.indexOf(exerciseId) + 1} of {mainIds.length}
            {exercise.isUnilateral && ' · each side'}
          </Text>
          <Text variant="screenTitle" role="heading">
            {exercise.name}
          </Text>
        </Column>
        <ExerciseMenu {...props} />
      </Row>
      <Row style={styles.hint}>
        <Text variant="captionStrong" color="accent" style={styles.hintText}>
          {performancesById && (hint?.text ?? exercise.cues[0])}
        </Text>
        <Button
          variant="text"
          isCompact
          color="foregroundMuted"
          icon="information-circle-outline"
          label="How to"
          onPress={() => navigation.navigate('Exercise', { exerciseId })}
        />
      </Row>
      {note ? <Notice icon="create-outline" color="achievement" message={note} /> : null}
      <SetTable {...props} lastSets={lastSets} />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: -SECTION_GAP - 6, marginBottom: -10 },
  hintText: { flex: 1 },
});
