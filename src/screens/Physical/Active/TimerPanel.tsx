import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { useSave } from '@/components/domain/status/useSave';
import type { WorkoutProps } from '@/components/domain/training/workoutProps';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import { formatClock } from '@/rules/format';
import {
  adjustTimer,
  expireTimer,
  stopTimer,
  type WorkoutTimer,
} from '@/rules/training/workoutSession';
import { editSession } from '@/store/training/writeSession';

import { useSecondsUntil } from '../useSecondsUntil';

const ADJUSTMENTS = [
  { offsetSec: -15, label: '−15', accessibilityLabel: '15 seconds less' },
  { offsetSec: 15, label: '+15', accessibilityLabel: '15 seconds more' },
];

/** Counts down a rest or a timed set. */
export function TimerPanel({ workout, context, timer }: WorkoutProps & { timer: WorkoutTimer }) {
  const { haptics } = useServices();
  const { runSave } = useSave();
  const remainingSec = useSecondsUntil(timer.deadlineMs);
  const hasExpired = remainingSec <= 0;
  const workoutId = workout.id;

  useEffect(() => {
    if (hasExpired) {
      haptics.playFeedback('success');
      runSave(editSession(workoutId, expireTimer));
    }
  }, [hasExpired, timer.deadlineMs, workoutId, haptics, runSave]);

  const isRest = timer.kind === 'rest';
  const fraction = remainingSec / timer.durationSec;
  const set = workout.sets.find(({ id }) => id === timer.setId);
  const hasSides = !isRest && set !== undefined && context.getExercise(set.exerciseId).isUnilateral;
  const isFirstSide = hasSides && fraction > 0.5;
  const sideLabel = isFirstSide ? 'First side' : 'Second side';
  const workLabel = hasSides ? sideLabel : 'Go';

  return (
    <Card style={styles.card}>
      <Row gap={6} style={styles.controls}>
        <Column style={styles.clock}>
          <Text variant="overline" aria-live="polite">
            {isRest ? 'Rest' : workLabel}
          </Text>
          <Text variant="screenTitle" role="timer" isTabular>
            {formatClock(isFirstSide ? remainingSec - timer.durationSec / 2 : remainingSec)}
          </Text>
        </Column>
        {isRest &&
          ADJUSTMENTS.map(({ offsetSec, ...labels }) => (
            <Button
              key={offsetSec}
              {...labels}
              variant="outlined"
              isCompact
              onPress={() => runSave(editSession(workoutId, adjustTimer(offsetSec)))}
              style={styles.button}
            />
          ))}
        <Button
          isCompact
          label={isRest ? 'Skip' : 'Stop'}
          accessibilityLabel={isRest ? 'Skip rest' : 'Stop timer'}
          onPress={() => runSave(editSession(workoutId, stopTimer))}
          style={styles.button}
        />
      </Row>
      <ProgressBar label="Time left" fraction={fraction} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingVertical: 12 },
  controls: { flexWrap: 'wrap' },
  clock: { flexGrow: 1 },
  button: { paddingHorizontal: 10 },
});
