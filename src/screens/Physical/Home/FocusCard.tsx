import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { MODE_LABELS, MUSCLE_GROUP_LABELS } from '@/components/domain/trainingLabels';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MultipleChoiceChips, SingleChoiceChips } from '@/components/ui/Chips';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { TARGET_MINUTES_OPTIONS } from '@/rules/training/generateWorkout';
import type { WorkoutFocus } from '@/rules/training/workoutPlan';

import { useSuggestedFocus } from '../useSuggestedFocus';

const DURATION_LABELS = Object.fromEntries(
  TARGET_MINUTES_OPTIONS.map((minutes) => [minutes, String(minutes)]),
);

export function FocusCard() {
  const navigation = useNavigation();
  const suggestion = useSuggestedFocus();
  const [choices, setChoices] = useState<Partial<WorkoutFocus>>({});
  const focus = { ...suggestion.focus, ...choices };

  return (
    <Card style={styles.card}>
      <Column gap={2}>
        <Text variant="cardTitle" role="heading">
          Today’s focus
        </Text>
        <Text variant="caption">{suggestion.reason}</Text>
      </Column>
      <MultipleChoiceChips
        label="Muscles"
        options={MUSCLE_GROUP_LABELS}
        value={focus.muscles}
        onChange={(muscles) => setChoices({ ...choices, muscles })}
      />
      <Column gap={2}>
        <Text variant="overline">Style</Text>
        <MultipleChoiceChips
          label="Style"
          options={MODE_LABELS}
          value={focus.modes}
          onChange={(modes) => setChoices({ ...choices, modes })}
        />
      </Column>
      <Row style={styles.duration}>
        <Text variant="overline">Minutes</Text>
        <SingleChoiceChips
          label="Minutes"
          options={DURATION_LABELS}
          value={String(focus.targetMinutes)}
          onChange={(minutes) => setChoices({ ...choices, targetMinutes: Number(minutes) })}
        />
      </Row>
      <Button
        label="Generate"
        onPress={() => navigation.navigate('WorkoutPreview', { source: focus })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  duration: { flexWrap: 'wrap', rowGap: 2, justifyContent: 'space-between' },
});
