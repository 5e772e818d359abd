import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { canAddSets } from '@/rules/training/workoutEdits';
import { hasOpenSets } from '@/rules/training/workoutExercises';
import type { Workout } from '@/store/api/generated';
import { CONTROL_RADIUS } from '@/theme/metrics';

export function SessionActions({ workout }: { workout: Workout }) {
  const navigation = useNavigation();
  return (
    <Row style={styles.actions}>
      <Button
        variant={workout.sets.length === 0 ? 'filled' : 'outlined'}
        icon="add"
        label="Add Exercise"
        isCompact
        isDisabled={!canAddSets(workout)}
        onPress={() => navigation.navigate('AddExercise')}
        style={styles.action}
      />
      {hasOpenSets(workout) && (
        <Button
          variant="outlined"
          icon="bandage-outline"
          label="Hurts"
          isCompact
          onPress={() => navigation.navigate('BodyPartPicker')}
          style={styles.action}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap' },
  action: { flexGrow: 1, minWidth: '40%', borderRadius: CONTROL_RADIUS },
});
