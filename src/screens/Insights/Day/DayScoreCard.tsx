import { StyleSheet } from 'react-native';

import { AlignmentRing } from '@/components/domain/pillars/AlignmentRing';
import { PILLAR_LABELS } from '@/components/domain/pillars/pillarLabels';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { isPillarDone, listDonePillars, PILLARS } from '@/rules/pillarDay';
import type { PillarDay } from '@/store/api/generated';

export function DayScoreCard({ day }: { day: PillarDay }) {
  return (
    <Card style={styles.card}>
      <AlignmentRing size={108} score={day.score} donePillars={listDonePillars(day)} />
      <Column gap={12} style={styles.pillars}>
        {PILLARS.map((pillar) => {
          const isDone = isPillarDone(day, pillar);
          return (
            <Row
              key={pillar}
              accessible
              aria-label={`${PILLAR_LABELS[pillar]}: ${isDone ? 'done' : 'not done'}`}
              gap={8}
            >
              <Icon
                name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
                color={isDone ? pillar : 'foregroundSubtle'}
              />
              <Text variant="row" color={isDone ? 'foreground' : 'foregroundSubtle'}>
                {PILLAR_LABELS[pillar]}
              </Text>
            </Row>
          );
        })}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 24 },
  pillars: { flexGrow: 1 },
});
