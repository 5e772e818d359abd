import { PendingScreen } from '@/components/domain/layout/PendingScreen';
import { describeModes, getWorkoutTitle } from '@/components/domain/training/descriptions';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { TopBar } from '@/components/ui/TopBar';
import { useTemporaryInjuriesQuery, useTrainingContext } from '@/hooks/useTrainingContext';
import type { ScreenProps } from '@/navigation/routes';
import { formatQuantity } from '@/rules/format';
import { estimateTotalMinutes } from '@/rules/training/prescription';

import { describeDeviations } from './describeDeviations';
import { PlanExercises } from './PlanExercises';
import { StartActions } from './StartActions';
import { useWorkoutPlan } from './useWorkoutPlan';
import { WarmUpCard } from './WarmUpCard';

export function WorkoutPreviewScreen({ navigation, route }: ScreenProps<'WorkoutPreview'>) {
  const { source } = route.params;
  const context = useTrainingContext();
  const { plan, shufflePlan, swapPrescription } = useWorkoutPlan(source, context);
  const injuriesQuery = useTemporaryInjuriesQuery();
  if (injuriesQuery.value === undefined) {
    return <PendingScreen query={injuriesQuery} />;
  }
  const { muscles, modes, warmUp, main } = plan;
  const title = getWorkoutTitle(plan);
  const deviations = describeDeviations(plan, context);
  const notice = deviations !== '' && <Notice message={deviations} />;

  if (main.length === 0) {
    return (
      <Screen header={<TopBar />}>
        <ScreenTitle title={title} />
        {notice}
        <EmptyView
          title="No exercises left"
          message="Try other muscles or another style."
          action={<Button label="Choose again" onPress={navigation.goBack} />}
        />
      </Screen>
    );
  }

  const totalMinutes = Math.floor(estimateTotalMinutes([...warmUp, ...main], context.exercises));
  const routine = { name: title, muscles, modes, prescriptions: main };
  const actions = (
    <>
      {'targetMinutes' in source && (
        <IconButton
          icon="shuffle"
          label="Shuffle accessory exercises"
          color="accent"
          onPress={shufflePlan}
        />
      )}
      <Button
        variant="text"
        label="Save"
        accessibilityLabel="Save as routine"
        onPress={() => navigation.navigate('RoutineEditor', { routine })}
      />
    </>
  );
  return (
    <Screen
      header={<TopBar actions={actions} />}
      footer={
        <StartActions
          plan={plan}
          context={context}
          onStarted={() => navigation.replace('ActiveWorkout')}
        />
      }
    >
      <ScreenTitle
        overline={`${describeModes(modes)} · about ${formatQuantity(totalMinutes, 'min')}`}
        title={title}
      />
      {notice}
      {warmUp.length > 0 && <WarmUpCard drills={warmUp} context={context} />}
      <PlanExercises plan={plan} context={context} onSwap={swapPrescription} />
    </Screen>
  );
}
