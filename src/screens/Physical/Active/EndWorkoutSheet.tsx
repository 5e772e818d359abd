import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { formatCount } from '@/rules/format';
import { isWorkingSet } from '@/rules/training/records';
import type { Workout } from '@/store/api/generated';

export type EndAction = 'finish' | 'discard';

interface EndWorkoutSheetProps {
  action: EndAction;
  workout: Workout;
  onConfirm: () => void;
  onClose: () => void;
}

export function EndWorkoutSheet({ action, workout, ...handlers }: EndWorkoutSheetProps) {
  const loggedCount = workout.sets.filter(isWorkingSet).length;
  const loggedSets = formatCount(loggedCount, 'logged set');
  return action === 'finish' ? (
    <ConfirmationSheet
      title="Finish here?"
      message={`Your ${loggedSets} will be kept. Sets without a tick are left out.`}
      confirmLabel="Finish workout"
      isDestructive={false}
      {...handlers}
    />
  ) : (
    <ConfirmationSheet
      title="Discard this workout?"
      message={
        loggedCount > 0
          ? `Your ${loggedSets} will be deleted.`
          : 'No working set is logged yet, so there is nothing to keep.'
      }
      confirmLabel="Discard workout"
      {...handlers}
    />
  );
}
