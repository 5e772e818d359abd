import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useSave } from '@/components/domain/status/useSave';
import type { ExerciseProps } from '@/components/domain/training/workoutProps';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { formatCount } from '@/rules/format';
import { setRestDuration } from '@/rules/training/workoutEdits';
import { getRemainingPrescription } from '@/rules/training/workoutExercises';
import { skipExercises } from '@/rules/training/workoutSession';
import { swapExercise } from '@/store/training/workouts';
import { editSession, editWorkout } from '@/store/training/writeSession';

import { RestChips } from '../RestChips';
import { SwapSheet } from '../SwapSheet';
import { ReorderSheet } from './ReorderSheet';

/** The button that opens the current exercise's options, with the sheets that they lead to. */
export function ExerciseMenu({ workout, context, entry }: ExerciseProps) {
  const navigation = useNavigation();
  const { runSave } = useSave();
  const [openSheet, setOpenSheet] = useState<'menu' | 'swap' | 'reorder' | 'skip' | null>(null);
  const { exerciseId, restSec, setCount } = getRemainingPrescription(entry);
  const exercise = context.getExercise(exerciseId);
  const workoutId = workout.id;
  const closeSheet = () => setOpenSheet(null);
  const skipExercise = () => runSave(editSession(workoutId, skipExercises([exerciseId])));

  function openNote() {
    closeSheet();
    navigation.navigate('ExerciseNote', {
      workoutId,
      exerciseId,
      note: workout.exerciseNotes[exerciseId] ?? '',
    });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Exercise options"
        onPress={() => setOpenSheet('menu')}
        style={{ marginRight: -8 }}
      />
      {openSheet === 'menu' && (
        <Sheet title={exercise.name} onClose={closeSheet}>
          <RowGroup>
            {setCount > 0 && (
              <ListRow
                leading={<IconTile icon="swap-horizontal" />}
                title="Swap exercise"
                onPress={() => setOpenSheet('swap')}
              />
            )}
            <ListRow leading={<IconTile icon="create-outline" />} title="Note" onPress={openNote} />
            <ListRow
              leading={<IconTile icon="swap-vertical" />}
              title="Reorder exercises"
              onPress={() => setOpenSheet('reorder')}
            />
            {setCount > 0 && (
              <ListRow
                leading={<IconTile icon="play-skip-forward-outline" />}
                title="Skip exercise"
                onPress={() => setOpenSheet('skip')}
              />
            )}
          </RowGroup>
          <RestChips
            restSec={restSec}
            onChange={(value) =>
              runSave(editWorkout(workoutId, setRestDuration(exerciseId, value)))
            }
          />
        </Sheet>
      )}
      {openSheet === 'swap' && (
        <SwapSheet
          exercise={exercise}
          workoutItems={workout.sets}
          context={context}
          onSwap={(replacement) =>
            replacement
              ? runSave(swapExercise(workoutId, { originalId: exerciseId, replacement }, context))
              : skipExercise()
          }
          onClose={closeSheet}
        />
      )}
      {openSheet === 'reorder' && (
        <ReorderSheet workout={workout} context={context} onClose={closeSheet} />
      )}
      {openSheet === 'skip' && (
        <ConfirmationSheet
          title="Skip this exercise?"
          message={`This leaves out ${formatCount(setCount, 'open set')}. Logged sets stay.`}
          confirmLabel="Skip it"
          isDestructive={false}
          onConfirm={skipExercise}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
