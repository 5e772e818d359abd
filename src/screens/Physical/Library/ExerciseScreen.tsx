import { StyleSheet } from 'react-native';

import { RejectionNotice } from '@/components/domain/status/RejectionNotice';
import {
  describeBodyParts,
  describeEquipment,
  describeMuscles,
} from '@/components/domain/training/descriptions';
import { MuscleMap } from '@/components/domain/training/MuscleMap';
import { MODE_LABELS } from '@/components/domain/training/trainingLabels';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { useTrainingContext } from '@/hooks/useTrainingContext';
import type { ScreenProps } from '@/navigation/routes';
import { formatDate } from '@/rules/format';
import { computeMuscleIntensities } from '@/rules/training/muscles';
import { useListCustomExercisesQuery, useListExerciseRecordsQuery } from '@/store/training/queries';

import { ExerciseCuesCard } from '../ExerciseCards';
import { RecordCard } from '../Records/RecordCard';
import { ExerciseHistory } from './ExerciseHistory';

export function ExerciseScreen({ navigation, route }: ScreenProps<'Exercise'>) {
  const { exerciseId } = route.params;
  const context = useTrainingContext();
  const exercise = context.getExercise(exerciseId);
  const custom = useListCustomExercisesQuery().data?.find(({ id }) => id === exerciseId);
  const record = useListExerciseRecordsQuery().data?.find(
    (candidate) => candidate.exerciseId === exerciseId,
  );
  const injuredParts = exercise.loadsParts.filter((part) => context.injuries.includes(part));
  const editButton = custom && (
    <Button
      variant="text"
      label="Edit"
      onPress={() => navigation.navigate('CustomExercise', { exercise: custom })}
    />
  );

  return (
    <Screen header={<TopBar actions={editButton} />}>
      <ScreenTitle
        overline={`${MODE_LABELS[exercise.mode]} · ${custom ? 'your own' : exercise.difficulty}`}
        title={exercise.name}
        description={describeEquipment(exercise.equipment)}
      />
      <RejectionNotice collection="customExercises" recordId={exerciseId} />
      {custom?.isArchived && (
        <Notice icon="archive-outline" message="Archived. Edit and save it to bring it back." />
      )}
      {injuredParts.length > 0 && (
        <Notice
          icon="bandage-outline"
          message={`This loads your ${describeBodyParts(injuredParts)}, so your workouts leave it out.`}
        />
      )}
      <Card style={styles.muscles}>
        <MuscleMap intensities={computeMuscleIntensities([exercise])} height={200} />
        <Text variant="row" isCentered>
          {describeMuscles(exercise.muscles)}
        </Text>
        {exercise.secondaryMuscles.length > 0 && (
          <Text variant="caption" isCentered>
            With {describeMuscles(exercise.secondaryMuscles).toLowerCase()}
          </Text>
        )}
      </Card>
      <ExerciseCuesCard exercise={exercise} />
      {record && (
        <RecordCard
          title={`Record · ${formatDate(record.localDate, 'medium')}`}
          record={record}
          context={context}
        />
      )}
      <ExerciseHistory exerciseId={exerciseId} unit={context.unit} />
    </Screen>
  );
}

const styles = StyleSheet.create({ muscles: { paddingTop: 4 } });
