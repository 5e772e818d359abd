import { StyleSheet } from 'react-native';

import { MuscleMap } from '@/components/domain/training/MuscleMap';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { StepList } from '@/components/ui/StepList';
import { Text } from '@/components/ui/Text';
import { computeMuscleIntensities } from '@/rules/training/muscles';
import type { Exercise } from '@/store/api/generated';

interface ExerciseSummaryCardProps {
  exercise: Exercise;
  overline: string;
  caption: string;
}

/** Names the exercise that a form edits, beside the muscles that it works. */
export function ExerciseSummaryCard({ exercise, overline, caption }: ExerciseSummaryCardProps) {
  return (
    <Card style={styles.summary}>
      <Column gap={2} style={styles.text}>
        <Text variant="overline" color="accent">
          {overline}
        </Text>
        <Text variant="row">{exercise.name}</Text>
        <Text variant="caption">{caption}</Text>
      </Column>
      <MuscleMap intensities={computeMuscleIntensities([exercise])} height={96} />
    </Card>
  );
}

/** Renders nothing for an exercise without cues. */
export function ExerciseCuesCard({ exercise }: { exercise: Exercise }) {
  return (
    exercise.cues.length > 0 && (
      <Card style={styles.cues}>
        <Text variant="overline" role="heading">
          How to do it
        </Text>
        <StepList steps={exercise.cues} />
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    paddingVertical: 8,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  cues: { gap: 10 },
});
