import { useEffect, useState } from 'react';

import { RejectionNotice } from '@/components/domain/status/RejectionNotice';
import { useSave } from '@/components/domain/status/useSave';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { useAppDispatch } from '@/hooks/useStore';
import { useTrainingContext } from '@/hooks/useTrainingContext';
import type { ScreenProps } from '@/navigation/routes';
import { isWorkingSet } from '@/rules/training/records';
import { hasOpenSets } from '@/rules/training/workoutExercises';
import { getCurrentExercise, type WorkoutSession } from '@/rules/training/workoutSession';
import { requestNotificationPermission } from '@/store/notifications/permission';
import { useFindActiveSessionQuery } from '@/store/training/queries';
import { deleteWorkout, finishWorkout } from '@/store/training/workouts';

import { ElapsedTime } from '../ElapsedTime';
import { MissingWorkoutScreen } from '../MissingWorkoutScreen';
import { EndWorkoutSheet, type EndAction } from './EndWorkoutSheet';
import { ExactAlarmNotice } from './ExactAlarmNotice';
import { ExercisePanel } from './ExercisePanel';
import { ExerciseQueue } from './ExerciseQueue';
import { NotificationPermissionNotice } from './NotificationPermissionNotice';
import { SessionActions } from './SessionActions';
import { SessionProgress } from './SessionProgress';
import { TimerPanel } from './TimerPanel';
import { WarmUpPanel } from './WarmUpPanel';

export function ActiveWorkoutScreen({ navigation }: ScreenProps<'ActiveWorkout'>) {
  const dispatch = useAppDispatch();
  const context = useTrainingContext();
  const query = useFindActiveSessionQuery();
  const { runSave, isSaving } = useSave();
  const [confirmation, setConfirmation] = useState<EndAction | null>(null);
  // Keeps the content on screen while the finished or discarded workout animates out.
  const [endedSession, setEndedSession] = useState<WorkoutSession | null>(null);
  useKeepAwake();
  // The prompt comes before the first rest, so that it never interrupts a set.
  useEffect(() => void dispatch(requestNotificationPermission()), [dispatch]);

  const session = query.data ?? endedSession;
  if (!session) {
    return <MissingWorkoutScreen query={query} />;
  }
  const { workout, timer } = session;
  const entry = getCurrentExercise(session);
  const hasLoggedSets = workout.sets.some(isWorkingSet);
  const isComplete = hasLoggedSets && !hasOpenSets(workout);

  function endWorkout(action: EndAction) {
    const workoutId = workout.id;
    setEndedSession(session);
    if (action === 'finish') {
      runSave(finishWorkout(workoutId, context), () =>
        navigation.replace('WorkoutSummary', { workoutId }),
      );
    } else {
      runSave(deleteWorkout(workoutId), navigation.popToTop);
    }
  }
  const requestFinish = () =>
    isComplete ? endWorkout('finish') : setConfirmation(hasLoggedSets ? 'finish' : 'discard');

  const header = (
    <>
      <TopBar
        exit="minimize"
        onExit={navigation.popToTop}
        actions={
          <Button variant="text" label="Finish" isDisabled={isSaving} onPress={requestFinish} />
        }
      >
        <Text variant="row" role="timer" isTabular>
          <ElapsedTime startedAtMs={Date.parse(workout.startedAt)} />
        </Text>
      </TopBar>
      <SessionProgress workout={workout} context={context} />
    </>
  );
  const Panel = entry?.isWarmUpDrill ? WarmUpPanel : ExercisePanel;
  return (
    // The key scrolls back to the top for each exercise.
    <Screen
      key={entry?.isWarmUpDrill ? 'warmUp' : entry?.exerciseId}
      header={header}
      footer={timer && <TimerPanel workout={workout} context={context} timer={timer} />}
    >
      <RejectionNotice collection="workouts" recordId={workout.id} />
      {entry ? (
        <Panel workout={workout} context={context} entry={entry} />
      ) : (
        <EmptyView title="An empty workout" message="Add your first exercise to begin." />
      )}
      <SessionActions workout={workout} />
      {isComplete && <Button label="Finish workout" isBusy={isSaving} onPress={requestFinish} />}
      {entry && <ExerciseQueue workout={workout} context={context} entry={entry} />}
      <NotificationPermissionNotice />
      <ExactAlarmNotice />
      <Button
        variant="text"
        isCompact
        color="danger"
        label="Discard workout"
        onPress={() => setConfirmation('discard')}
      />
      {confirmation && (
        <EndWorkoutSheet
          action={confirmation}
          workout={workout}
          onConfirm={() => endWorkout(confirmation)}
          onClose={() => setConfirmation(null)}
        />
      )}
    </Screen>
  );
}
