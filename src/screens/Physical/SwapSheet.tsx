import { ExerciseRow } from '@/components/domain/training/ExerciseRow';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { rankSwaps } from '@/rules/training/swaps';
import type { TrainingContext } from '@/rules/training/workoutPlan';
import type { Exercise } from '@/store/api/generated';

const MAX_SWAP_COUNT = 12;

interface SwapSheetProps {
  exercise: Exercise;
  /** The sets or prescriptions of the workout, whose exercises are not offered again. */
  workoutItems: readonly { exerciseId: string }[];
  context: TrainingContext;
  /** Without a `replacement`, the member chose to skip the exercise. */
  onSwap: (replacement?: Exercise) => void;
  onClose: () => void;
}

export function SwapSheet({ exercise, workoutItems, context, onSwap, onClose }: SwapSheetProps) {
  const excludedIds = workoutItems.map(({ exerciseId }) => exerciseId);
  const candidates = rankSwaps(exercise, { ...context, excludedIds }).slice(0, MAX_SWAP_COUNT);
  function handleSwap(replacement?: Exercise) {
    onClose();
    onSwap(replacement);
  }
  return (
    <Sheet title="Swap exercise" onClose={onClose}>
      <Text color="foregroundMuted">
        {candidates.length > 0
          ? `In place of ${exercise.name}, closest first.`
          : `Nothing like ${exercise.name} suits your injuries and equipment.`}
      </Text>
      <Button variant="outlined" label="Skip it instead" onPress={() => handleSwap()} />
      {candidates.length > 0 && (
        <RowGroup>
          {candidates.map((candidate) => (
            <ExerciseRow
              key={candidate.id}
              exercise={candidate}
              actionIcon="swap-horizontal"
              onPress={() => handleSwap(candidate)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
