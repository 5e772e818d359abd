import { useEffect } from 'react';

import { Button } from '@/components/ui/Button';
import { CompletionHeader } from '@/components/ui/CompletionHeader';
import { Entrance } from '@/components/ui/Entrance';
import { Screen } from '@/components/ui/Screen';
import { useCurrentWeek } from '@/hooks/useCurrentWeek';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';
import { isPillarDone } from '@/rules/pillarDay';
import { isResistanceMode } from '@/rules/training/prescription';
import { ZoneTimesCard } from '@/components/domain/wearables/ZoneTimesCard';
import { WorkoutBadges } from './WorkoutBadges';
import { ShareWorkoutRow } from '../ShareWorkoutRow';
import { useCountFinishedWorkoutsQuery, useFindWorkoutQuery } from '@/store/training/queries';
import { CONTROL_RADIUS } from '@/theme/metrics';

import { getWorkoutTitle } from '../descriptions';
import { MissingWorkoutScreen } from '../MissingWorkoutScreen';
import { useTrainingContext } from '../useTrainingContext';
import { WorkedMusclesCard } from '../WorkedMusclesCard';
import { WorkoutStats } from '@/components/domain/training/WorkoutStats';
import { NewRecords } from './NewRecords';

const NEXT_STEPS = [
  { pillar: 'spirit', tab: 'Spirit', label: 'Cool down with a few quiet minutes' },
  { pillar: 'mental', tab: 'Mental', label: 'Write a few lines about today' },
] as const;

export function WorkoutSummaryScreen({ navigation, route }: ScreenProps<'WorkoutSummary'>) {
  const { haptics } = useServices();
  const context = useTrainingContext();
  const { today } = useCurrentWeek();
  const query = useFindWorkoutQuery(route.params.workoutId);
  const { data: workoutCount } = useCountFinishedWorkoutsQuery();
  useEffect(() => haptics.playFeedback('success'), [haptics]);

  const workout = query.data;
  if (!workout) {
    return <MissingWorkoutScreen query={query} />;
  }
  const title = getWorkoutTitle(workout);
  const nextStep = NEXT_STEPS.find(({ pillar }) => !isPillarDone(today, pillar));
  const footer = (
    <>
      {nextStep && (
        <Button
          variant="outlined"
          isCompact
          label={nextStep.label}
          onPress={() => navigation.popTo('Tabs', { screen: nextStep.tab })}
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
