import { useSave } from '@/components/domain/status/useSave';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { TrainingContext, WorkoutPlan } from '@/rules/training/workoutPlan';
import type { Prescription } from '@/store/api/generated';
import { useFindActiveSessionQuery } from '@/store/training/queries';
import { startWorkout } from '@/store/training/workouts';

interface StartActionsProps {
  plan: WorkoutPlan;
  context: TrainingContext;
  onStarted: () => void;
}

export function StartActions({ plan, context, onStarted }: StartActionsProps) {
  const { data: session } = useFindActiveSessionQuery();
  const { runSave, isSaving } = useSave();
  const startPlan = (warmUp: Prescription[]) =>
    runSave(startWorkout({ ...plan, warmUp }, context), onStarted);

  if (session && !isSaving) {
    return (
      <>
        <Text variant="caption" isCentered>
          Finish your current workout before you start this one.
        </Text>
        <Button label="Resume current workout" onPress={onStarted} />
      </>
    );
  }
  return (
    <>
      <Button label="Start" isBusy={isSaving} onPress={() => startPlan(plan.warmUp)} />
      {plan.warmUp.length > 0 && (
        <Button
          variant="text"
          isCompact
          label="Start without warm-up"
          isDisabled={isSaving}
          onPress={() => startPlan([])}
          style={{ marginTop: -4, marginBottom: -12 }}
        />
      )}
    </>
  );
}
