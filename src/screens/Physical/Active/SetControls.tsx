import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { useSave } from '@/components/domain/status/useSave';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import {
  completeSet,
  reopenSet,
  startTimer,
  type SessionEdit,
} from '@/rules/training/workoutSession';
import type { Exercise, WorkoutSet } from '@/store/api/generated';
import { editSession } from '@/store/training/writeSession';
import { toTint } from '@/theme/colors';
import { TOUCH_TARGET } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeScope';

interface SetControlsProps {
  workoutId: string;
  set: WorkoutSet;
  setName: string;
  exercise: Exercise;
  /** Returns false to stop the set from being timed or logged. */
  validateSet?: () => boolean;
}

/** The tick that logs a set, after the button that times it if the exercise is timed. */
export function SetControls({
  workoutId,
  set,
  setName,
  exercise,
  validateSet = () => true,
}: SetControlsProps) {
  const { colors } = useTheme();
  const { runSave, isSaving } = useSave();
  const [isDoneRequested, setIsDoneRequested] = useState(false);
  const isDone = isSaving ? isDoneRequested : set.done;

  function saveEdit(edit: SessionEdit, willBeDone: boolean) {
    Keyboard.dismiss();
    setIsDoneRequested(willBeDone);
    runSave(editSession(workoutId, edit));
  }

  function toggleSet() {
    if (isDone) {
      saveEdit(reopenSet(set.id), false);
    } else if (validateSet()) {
      saveEdit(completeSet(set.id), true);
    }
  }

  function timeSet() {
    if (validateSet()) {
      const sideCount = exercise.isUnilateral ? 2 : 1;
      saveEdit(startTimer('work', set.id, (set.durationSec ?? 0) * sideCount), false);
    }
  }

  return (
    <>
      {exercise.loadType === 'timed' && (
        <IconButton
          icon="play-circle-outline"
          label={`Time ${setName}`}
          color="accent"
          isDisabled={isDone}
          onPress={timeSet}
        />
      )}
      <Touchable
        role="checkbox"
        aria-label={`${setName} done`}
        aria-checked={isDone}
        haptic="medium"
        onPress={toggleSet}
        style={[styles.tick, { backgroundColor: isDone ? colors.accent : toTint(colors.accent) }]}
      >
        <Icon name="checkmark" color={isDone ? 'onAccent' : 'accent'} />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  tick: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
