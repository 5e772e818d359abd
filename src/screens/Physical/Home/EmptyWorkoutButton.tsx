import { useNavigation } from '@react-navigation/native';

import { useSave } from '@/components/domain/status/useSave';
import { Button } from '@/components/ui/Button';
import { useTrainingContext } from '@/hooks/useTrainingContext';
import { EMPTY_PLAN } from '@/rules/training/workoutPlan';
import { useFindActiveSessionQuery } from '@/store/training/queries';
import { startWorkout } from '@/store/training/workouts';

export function EmptyWorkoutButton() {
  const navigation = useNavigation();
  const context = useTrainingContext();
  const { data: session } = useFindActiveSessionQuery();
  const { runSave } = useSave();
  return (
    <Button
      variant="text"
      isCompact
      icon="add"
      label="Empty workout"
      isDisabled={Boolean(session)}
      onPress={() =>
        runSave(startWorkout(EMPTY_PLAN, context), () => navigation.navigate('ActiveWorkout'))
      }
    />
  );
}
