import { min } from 'date-fns';
import { StyleSheet } from 'react-native';

import { AgeText } from '@/components/domain/community/AgeText';
import { LandscapeCard } from '@/components/ui/LandscapeCard';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { AccentName } from '@/theme/colors';
import { ACCENT_SCENES } from '@/theme/scenes';

interface QueueSummaryProps {
  accent: AccentName;
  /** When each item entered the queue. It has at least one element. */
  instants: string[];
}

export function QueueSummary({ accent, instants }: QueueSummaryProps) {
  return (
    <LandscapeCard scene={ACCENT_SCENES[accent]} aspectRatio={4.2}>
      <Row style={styles.figures}>
        <Text variant="cardTitle" color={accent}>
          {instants.length.toLocaleString()} open
        </Text>
        <Column style={styles.age}>
          <Text variant="overline">Oldest</Text>
          <AgeText instant={min(instants).toISOString()} />
        </Column>
      </Row>
    </LandscapeCard>
  );
}

const styles = StyleSheet.create({
  figures: { flexWrap: 'wrap', justifyContent: 'space-between' },
  age: { alignItems: 'flex-end' },
});
