import { describeBodyParts } from '@/components/domain/training/descriptions';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { ExerciseSwap } from '@/rules/training/sessionExercises';
import type { TrainingContext } from '@/rules/training/workoutPlan';
import type { BodyPart } from '@/store/api/generated';

interface SwapPreviewSheetProps {
  part: BodyPart;
  swaps: ExerciseSwap[];
  context: TrainingContext;
  onConfirm: () => void;
  onClose: () => void;
}

/** Shows what reporting `part` changes, before it does. */
export function SwapPreviewSheet({
  part,
  swaps,
  context,
  onConfirm,
  onClose,
}: SwapPreviewSheetProps) {
  const hasReplacement = swaps.some(({ replacement }) => replacement);
  const labelWithoutSwap = swaps.length > 0 ? 'Skip and continue' : 'Continue';
  return (
    <Sheet title={`Rest your ${describeBodyParts([part])}`} onClose={onClose}>
      <Text color="foregroundMuted">
        Logged sets stay. If the pain is sharp or lasts, stop and see a clinician.
      </Text>
      {swaps.length > 0 && (
        <RowGroup>
          {swaps.map(({ originalId, replacement }) => {
            const { name } = context.getExercise(originalId);
            return (
              <ListRow
                key={originalId}
                leading={
                  <IconTile icon={replacement ? 'swap-horizontal' : 'play-skip-forward-outline'} />
                }
                title={replacement?.name ?? name}
                subtitle={replacement ? `In place of ${name}` : 'No safe swap, so it is skipped'}
              />
            );
          })}
        </RowGroup>
      )}
      <Button label={hasReplacement ? 'Swap and continue' : labelWithoutSwap} onPress={onConfirm} />
    </Sheet>
  );
}
