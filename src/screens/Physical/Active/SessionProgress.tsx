import { StyleSheet } from 'react-native';

import type { WorkoutProps } from '@/components/domain/training/workoutProps';
import { Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { listOpenSets, splitWarmUp } from '@/rules/training/workoutExercises';
import { GUTTER } from '@/theme/metrics';

const MAX_SEGMENT_COUNT = 14;

/** One bar for the warm-up and one per exercise, or a single bar when they would not fit. */
export function SessionProgress({ workout, context }: WorkoutProps) {
  const { warmUp, main } = splitWarmUp(workout.sets);
  const segments = [
    { label: 'Warm-up', sets: warmUp },
    ...main.map(({ exerciseId, sets }) => ({ label: context.getExercise(exerciseId).name, sets })),
  ].filter(({ sets }) => sets.length > 0);
  const visibleSegments =
    segments.length > MAX_SEGMENT_COUNT ? [{ label: 'Workout', sets: workout.sets }] : segments;
  return (
    <Row gap={4} style={styles.bars}>
      {visibleSegments.map(({ label, sets }, index) => (
        <ProgressBar
          key={index}
          label={label}
          fraction={1 - listOpenSets({ sets }).length / sets.length}
          style={styles.bar}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bars: { paddingHorizontal: GUTTER, paddingBottom: 12 },
  bar: { flex: 1 },
});
