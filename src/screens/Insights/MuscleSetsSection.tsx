import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MuscleMap } from '@/components/domain/training/MuscleMap';
import { MUSCLE_LABELS } from '@/components/domain/training/trainingLabels';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { useTrainingContext } from '@/hooks/useTrainingContext';
import { formatCount, formatDate } from '@/rules/format';
import { countMuscleSets } from '@/rules/insights/muscleSets';
import { addLocalDays, listWeekDates } from '@/rules/localDate';
import type { LocalDate } from '@/store/api/generated';
import { useListWorkoutsInRangeQuery } from '@/store/training/queries';

import { Section } from './Section';

export function MuscleSetsSection({ today }: { today: LocalDate }) {
  const { getExercise } = useTrainingContext();
  const isLargeText = useIsLargeText();
  const [weekOffset, setWeekOffset] = useState(0);
  const [firstDate = today] = listWeekDates(addLocalDays(today, weekOffset * 7));
  const lastDate = addLocalDays(firstDate, 6);
  const { currentData: workouts } = useListWorkoutsInRangeQuery({ firstDate, lastDate });
  const { setCount, muscles } = countMuscleSets(workouts ?? [], getExercise);
  const dates = `${formatDate(firstDate, 'short')} – ${formatDate(lastDate, 'short')}`;
  const summary = setCount === 0 ? 'No lifting logged' : formatCount(setCount, 'working set');

  return (
    <Section title="Sets per muscle">
      <Card style={styles.card}>
        <Row gap={0} style={styles.pager}>
          <IconButton
            icon="chevron-back"
            label="Previous week"
            onPress={() => setWeekOffset(weekOffset - 1)}
          />
          <Column isFlexible aria-live="polite">
            <Text variant="row" isCentered>
              {weekOffset === 0 ? 'This week' : dates}
            </Text>
            <Text variant="caption" isCentered>
              {workouts ? summary : '…'}
            </Text>
          </Column>
          <IconButton
            icon="chevron-forward"
            label="Next week"
            isDisabled={weekOffset === 0}
            onPress={() => setWeekOffset(weekOffset + 1)}
          />
        </Row>
        <MuscleMap
          intensities={Object.fromEntries(
            muscles.map(({ muscle, intensity }) => [muscle, intensity]),
          )}
        />
        <View style={styles.grid}>
          {muscles.map((item) => (
            <Column
              key={item.muscle}
              accessible
              aria-label={`${MUSCLE_LABELS[item.muscle]}: ${formatCount(item.setCount, 'set')}`}
              gap={4}
              style={{ width: isLargeText ? '100%' : '46%' }}
            >
              <Row gap={4}>
                <Text variant="caption" color="foregroundMuted" style={styles.name}>
                  {MUSCLE_LABELS[item.muscle]}
                </Text>
                <Text variant="label" isTabular>
                  {item.setCount}
                </Text>
              </Row>
              <ProgressBar
                label={MUSCLE_LABELS[item.muscle]}
                fraction={item.intensity}
                color="physical"
              />
            </Column>
          ))}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingTop: 12, paddingBottom: 20 },
  pager: { marginHorizontal: -8 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 12 },
  name: { flex: 1 },
});
