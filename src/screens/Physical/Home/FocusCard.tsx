import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { MODE_LABELS, MUSCLE_GROUP_LABELS } from '@/components/domain/training/trainingLabels';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { MultipleChoiceChips } from '@/components/ui/Chips';
import { Column } from '@/components/ui/Layout';
import { NumberChips } from '@/components/ui/NumberChips';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useSuggestedFocus } from '@/hooks/useSuggestedFocus';
import { TARGET_MINUTES_OPTIONS } from '@/rules/training/generateWorkout';
import type { WorkoutFocus } from '@/rules/training/workoutPlan';
import { CARD_RADIUS } from '@/theme/metrics';

export function FocusCard() {
  const navigation = useNavigation();
  const suggestion = useSuggestedFocus();
  const [choices, setChoices] = useState<Partial<WorkoutFocus>>({});
  if (!suggestion) {
    return <SkeletonBlock height={410} borderRadius={CARD_RADIUS} />;
  }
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
      <NumberChips
        label="Minutes"
        options={TARGET_MINUTES_OPTIONS}
        value={focus.targetMinutes}
        onChange={(targetMinutes) => setChoices({ ...choices, targetMinutes })}
        style={styles.duration}
      />
      <Button
        label="Generate"
        onPress={() => navigation.navigate('WorkoutPreview', { source: focus })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  duration: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
