import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import type { ExerciseProps } from '@/components/domain/training/workoutProps';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { computeOverloadHint } from '@/rules/training/overload';
import { getRemainingPrescription, splitWarmUp } from '@/rules/training/workoutExercises';
import { useFindLastPerformancesQuery } from '@/store/training/queries';
import { TOUCH_TARGET } from '@/theme/metrics';

import { ExerciseMenu } from './ExerciseMenu';
import { HeartRateHeader } from './HeartRateHeader';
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
      <HeartRateHeader>
        <Row gap={4} style={styles.overlineRow}>
          <Text variant="overline" style={styles.overline}>
            Exercise {mainIds.indexOf(exerciseId) + 1} of {mainIds.length}
            {exercise.isUnilateral && ' · each side'}
          </Text>
          <ExerciseMenu {...props} />
        </Row>
        <Touchable
          aria-label={`How to do ${exercise.name}`}
          onPress={() => navigation.navigate('Exercise', { exerciseId })}
          style={styles.title}
        >
          <Text variant="screenTitle" role="heading" style={styles.name}>
            {exercise.name}
          </Text>
          <Icon name="information-circle-outline" size={20} color="foregroundSubtle" />
        </Touchable>
        <Text variant="captionStrong" color="accent">
          {performancesById ? (hint?.text ?? exercise.cues[0]) : ' '}
        </Text>
      </HeartRateHeader>
      {note ? <Notice icon="create-outline" color="achievement" message={note} /> : null}
      <SetTable {...props} lastSets={lastSets} />
    </>
  );
}

const styles = StyleSheet.create({
  // The menu's touch target is taller than the overline beside it.
  overlineRow: { marginVertical: -10, zIndex: 1 },
  overline: { flex: 1, paddingVertical: 10 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: TOUCH_TARGET },
  name: { flexShrink: 1 },
});
