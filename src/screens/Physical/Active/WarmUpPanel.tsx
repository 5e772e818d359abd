import { View } from 'react-native';

import { useSave } from '@/components/domain/status/useSave';
import { describeSet } from '@/components/domain/training/descriptions';
import type { ExerciseProps } from '@/components/domain/training/workoutProps';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { StepList } from '@/components/ui/StepList';
import { formatCount } from '@/rules/format';
import { listOpenSets, splitWarmUp } from '@/rules/training/workoutExercises';
import { skipExercises } from '@/rules/training/workoutSession';
import { editSession } from '@/store/training/writeSession';

import { HeartRateHeader } from './HeartRateHeader';
import { SetControls } from './SetControls';

/** Every drill of the warm-up, with the cues of the current one. */
export function WarmUpPanel({ workout, context, entry }: ExerciseProps) {
  const { runSave } = useSave();
  const { warmUp } = splitWarmUp(workout.sets);
  const [currentSet] = listOpenSets(entry);
  const skipWarmUp = () =>
    runSave(editSession(workout.id, skipExercises(warmUp.map((set) => set.exerciseId))));

  return (
    <>
      <HeartRateHeader>
        <ScreenTitle
          overline={formatCount(warmUp.length, 'drill')}
          title="Warm-up"
          action={<Button variant="text" isCompact label="Skip warm-up" onPress={skipWarmUp} />}
        />
      </HeartRateHeader>
      <RowGroup>
        {warmUp.map((set) => {
          const exercise = context.getExercise(set.exerciseId);
          return (
            <Column key={set.id}>
              <ListRow
                title={exercise.name}
                subtitle={describeSet(set, context) + (exercise.isUnilateral ? ' each side' : '')}
                trailing={
                  <Row gap={4}>
                    <SetControls
                      workoutId={workout.id}
                      set={set}
                      setName={exercise.name}
                      exercise={exercise}
                    />
                  </Row>
                }
              />
              {set === currentSet && (
                <View style={{ paddingBottom: 16 }}>
                  <StepList steps={exercise.cues} />
                </View>
              )}
            </Column>
          );
        })}
      </RowGroup>
    </>
  );
}
