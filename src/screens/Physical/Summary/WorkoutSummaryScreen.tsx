import { useEffect } from 'react';

import { useNextStep } from '@/components/domain/pillars/useNextStep';
import { getWorkoutTitle } from '@/components/domain/training/descriptions';
import { WorkoutStats } from '@/components/domain/training/WorkoutStats';
import { ZoneTimesCard } from '@/components/domain/wearables/ZoneTimesCard';
import { Button } from '@/components/ui/Button';
import { CompletionHeader } from '@/components/ui/CompletionHeader';
import { Entrance } from '@/components/ui/Entrance';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/hooks/useServices';
import { useTrainingContext } from '@/hooks/useTrainingContext';
import type { ScreenProps } from '@/navigation/routes';
import { isResistanceMode } from '@/rules/training/prescription';
import { useCountFinishedWorkoutsQuery, useFindWorkoutQuery } from '@/store/training/queries';
import { CONTROL_RADIUS } from '@/theme/metrics';

import { MissingWorkoutScreen } from '../MissingWorkoutScreen';
import { ShareWorkoutRow } from '../ShareWorkoutRow';
import { WorkedMusclesCard } from '../WorkedMusclesCard';
import { NewRecords } from './NewRecords';
import { WorkoutBadges } from './WorkoutBadges';

const NEXT_STEPS = [
  { pillar: 'spirit', title: 'Cool down with a few quiet minutes' },
  { pillar: 'mental', title: 'Write a few lines about today' },
] as const;

export function WorkoutSummaryScreen({ navigation, route }: ScreenProps<'WorkoutSummary'>) {
  const { haptics } = useServices();
  const context = useTrainingContext();
  const nextStep = useNextStep(NEXT_STEPS);
  const query = useFindWorkoutQuery(route.params.workoutId);
  const { data: workoutCount } = useCountFinishedWorkoutsQuery();
  useEffect(() => haptics.playFeedback('success'), [haptics]);

  const workout = query.data;
  if (!workout) {
    return <MissingWorkoutScreen query={query} />;
  }
  const title = getWorkoutTitle(workout);
  const footer = (
    <>
      {nextStep && (
        <Button
          variant="outlined"
          isCompact
          label={nextStep.title}
          onPress={nextStep.openTab}
          style={{ borderRadius: CONTROL_RADIUS }}
        />
      )}
      <Button label="Done" onPress={navigation.popToTop} />
    </>
  );
  return (
    <Screen footer={footer}>
      <CompletionHeader
        title={workout.modes.some(isResistanceMode) ? 'Strong work' : 'Well moved'}
        subtitle={workoutCount ? `${title} · workout ${workoutCount.toLocaleString()}` : title}
      />
      <Entrance index={1}>
        <WorkoutStats workout={workout} context={context} />
      </Entrance>
      <WorkoutBadges workoutId={workout.id} />
      <NewRecords workout={workout} context={context} />
      <ShareWorkoutRow workoutId={workout.id} />
      <ZoneTimesCard heartRate={workout.heartRate} />
      <Entrance index={3}>
        <WorkedMusclesCard workout={workout} context={context} />
      </Entrance>
    </Screen>
  );
}
