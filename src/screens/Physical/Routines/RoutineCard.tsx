import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { SyncMarker } from '@/components/domain/status/SyncMarker';
import { describePrescription } from '@/components/domain/training/descriptions';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Column, Row } from '@/components/ui/Layout';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { Text } from '@/components/ui/Text';
import { useDateLabel } from '@/hooks/useDateLabel';
import { formatCount } from '@/rules/format';
import { isEligible } from '@/rules/training/eligibility';
import type { TrainingContext } from '@/rules/training/workoutPlan';
import type { LocalDate, Routine } from '@/store/api/generated';
import { useListRecentWorkoutsQuery } from '@/store/training/queries';

import { RoutineOverview } from './RoutineOverview';

const MAX_LINE_COUNT = 4;

export function RoutineCard({ routine, context }: { routine: Routine; context: TrainingContext }) {
  const navigation = useNavigation();
  const { id, name, muscles, modes, prescriptions, coachName } = routine;
  // A workout takes the name of its routine as its title.
  const lastWorkout = useListRecentWorkoutsQuery().data?.find(({ title }) => title === name);
  const excludedCount = prescriptions.filter(
    ({ exerciseId }) => !isEligible(context.getExercise(exerciseId), context),
  ).length;
  const listed =
    prescriptions.length > MAX_LINE_COUNT
      ? prescriptions.slice(0, MAX_LINE_COUNT - 1)
      : prescriptions;
  const unlistedCount = prescriptions.length - listed.length;
  const source = { title: name, muscles, modes, prescriptions };

  return (
    <Card style={styles.card}>
      <RoutineOverview title={name} prescriptions={prescriptions} context={context}>
        {lastWorkout && <LastDoneLabel localDate={lastWorkout.localDate} />}
        {coachName !== undefined && (
          <StatusLabel icon="person" label={`From ${coachName}`} color="accent" />
        )}
        <SyncMarker collection="routines" recordId={id} />
      </RoutineOverview>
      <Divider />
      <Column gap={4}>
        {listed.map((prescription) => {
          const exercise = context.getExercise(prescription.exerciseId);
          return (
            <Row key={exercise.id} accessible>
              <Text style={styles.name}>{exercise.name}</Text>
              <Text variant="captionStrong" color="foregroundMuted" isTabular style={styles.target}>
                {describePrescription(prescription, exercise)}
              </Text>
            </Row>
          );
        })}
        {unlistedCount > 0 && (
          <Text variant="caption">and {formatCount(unlistedCount, 'more exercise')}</Text>
        )}
      </Column>
      {excludedCount > 0 && (
        <StatusLabel
          icon="swap-horizontal"
          color="accent"
          label={`${formatCount(excludedCount, 'exercise')} will change to suit you today`}
        />
      )}
      <Row gap={8}>
        <Button
          variant="outlined"
          isCompact
          color="accent"
          icon="play"
          label="Train"
          accessibilityLabel={`Train ${name}`}
          onPress={() => navigation.navigate('WorkoutPreview', { source })}
          style={styles.mainAction}
        />
        <Button
          variant="outlined"
          isCompact
          icon="create-outline"
          label="Edit"
          accessibilityLabel={`Edit ${name}`}
          onPress={() => navigation.navigate('RoutineEditor', { routine })}
        />
      </Row>
    </Card>
  );
}

function LastDoneLabel({ localDate }: { localDate: LocalDate }) {
  const label = `Last done ${useDateLabel(localDate)}`;
  return <StatusLabel icon="checkmark-circle" color="accent" label={label} />;
}

const styles = StyleSheet.create({
  card: { gap: 12, marginBottom: 12 },
  name: { flex: 1 },
  target: { maxWidth: '45%', textAlign: 'right' },
  mainAction: { flex: 1 },
});
