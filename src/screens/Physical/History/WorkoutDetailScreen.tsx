import { useState } from 'react';

import { RejectionNotice } from '@/components/domain/status/RejectionNotice';
import { SyncMarker } from '@/components/domain/status/SyncMarker';
import { useSave } from '@/components/domain/status/useSave';
import { getWorkoutTitle } from '@/components/domain/training/descriptions';
import { WorkoutStats } from '@/components/domain/training/WorkoutStats';
import { ZoneTimesCard } from '@/components/domain/wearables/ZoneTimesCard';
import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { TopBar } from '@/components/ui/TopBar';
import { useTrainingContext } from '@/hooks/useTrainingContext';
import type { ScreenProps } from '@/navigation/routes';
import { formatDate, formatTime } from '@/rules/format';
import { derivePrescriptions } from '@/rules/training/routines';
import { useFindWorkoutQuery } from '@/store/training/queries';
import { deleteWorkout } from '@/store/training/workouts';

import { MissingWorkoutScreen } from '../MissingWorkoutScreen';
import { WorkedMusclesCard } from '../WorkedMusclesCard';
import { LoggedSets } from './LoggedSets';
import { WatchNote } from './WatchNote';

const MISSING = {
  title: 'Not on this phone',
  message: 'A workout from another device appears here once it has synced, unless it was deleted.',
};

export function WorkoutDetailScreen({ navigation, route }: ScreenProps<'WorkoutDetail'>) {
  const { workoutId } = route.params;
  const context = useTrainingContext();
  const query = useFindWorkoutQuery(workoutId);
  const { runSave } = useSave();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const workout = query.data;
  if (!workout) {
    return <MissingWorkoutScreen query={query} missing={MISSING} />;
  }

  const { muscles, modes } = workout;
  const title = getWorkoutTitle(workout);
  // Some apps export a date without a time.
  const origin =
    workout.source === 'import' ? 'Imported' : formatTime(workout.startedAt, workout.timeZone);
  const plan = { muscles, modes, prescriptions: derivePrescriptions(workout.sets, context) };
  const isRepeatable = plan.prescriptions.length > 0;
  const actions = (
    <>
      {isRepeatable && (
        <IconButton
          icon="bookmark-outline"
          label="Save as routine"
          onPress={() =>
            navigation.navigate('RoutineEditor', { routine: { ...plan, name: title } })
          }
        />
      )}
      <IconButton icon="trash-outline" label="Delete" onPress={() => setIsConfirming(true)} />
      {workout.sets.length > 0 && (
        <Button
          variant="text"
          label={isCorrecting ? 'Done' : 'Correct'}
          onPress={() => setIsCorrecting(!isCorrecting)}
        />
      )}
    </>
  );
  const repeatWorkout = () =>
    navigation.navigate('WorkoutPreview', { source: { ...plan, title: workout.title } });

  return (
    <Screen
      header={<TopBar actions={actions} />}
      footer={isRepeatable && !isCorrecting && <Button label="Repeat" onPress={repeatWorkout} />}
    >
      <ScreenTitle
        overline={`${formatDate(workout.localDate, 'medium')} · ${origin}`}
        title={title}
      />
      <SyncMarker collection="workouts" recordId={workoutId} />
      <RejectionNotice
        collection="workouts"
        recordId={workoutId}
        onEdit={() => setIsCorrecting(true)}
        onDiscarded={navigation.goBack}
      />
      {isCorrecting ? (
        <Notice icon="create-outline" message="Choose the set to correct." />
      ) : (
        <WorkoutStats workout={workout} context={context} />
      )}
      <LoggedSets workout={workout} context={context} isCorrecting={isCorrecting} />
      <ZoneTimesCard heartRate={workout.heartRate} />
      <WorkedMusclesCard workout={workout} context={context} />
      <WatchNote workout={workout} />
      {isConfirming && (
        <ConfirmationSheet
          title="Delete this workout?"
          message={
            workout.source === 'watch'
              ? 'It leaves your history and won’t sync again. Your streak stays.'
              : 'Its sets leave your history, records and hints. Your streak stays.'
          }
          confirmLabel="Delete workout"
          onConfirm={() => runSave(deleteWorkout(workoutId), navigation.goBack)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
