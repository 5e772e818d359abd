import { StyleSheet } from 'react-native';

import { AlignmentRing } from '@/components/domain/pillars/AlignmentRing';
import { PILLAR_ICONS, PILLAR_LABELS } from '@/components/domain/pillars/pillarLabels';
import { WeekRings } from '@/components/domain/pillars/WeekRings';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Column, Row } from '@/components/ui/Layout';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/rules/format';
import { addLocalDays } from '@/rules/localDate';
import { createEmptyPillarDay, listDonePillars } from '@/rules/pillarDay';
import type { CoachedMemberDetail } from '@/store/api/generated';

const DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];

/** A member's score today, their streaks and their last seven days. */
export function PillarsCard({ detail }: { detail: CoachedMemberDetail }) {
  const { today, weekScore } = detail.member;
  const days = DAY_OFFSETS.map((offset) => addLocalDays(today.localDate, offset)).map(
    (date) =>
      detail.pillarDays.find(({ localDate }) => localDate === date) ?? createEmptyPillarDay(date),
  );

  return (
    <Card style={styles.card}>
      <Row gap={14} style={styles.wrapping}>
        <AlignmentRing size={92} score={today.score} donePillars={listDonePillars(today)} />
        <Column gap={6} style={styles.streaks}>
          <Text variant="overline">Streaks</Text>
          {detail.streaks.map(({ pillar, current }) => (
            <Row key={pillar} accessible gap={4} style={styles.wrapping}>
              <StatusLabel
                icon={PILLAR_ICONS[pillar]}
                label={PILLAR_LABELS[pillar]}
                color={pillar}
              />
              <Text variant="caption">{formatCount(current, 'day')}</Text>
            </Row>
          ))}
        </Column>
      </Row>
      <Divider />
      <WeekRings days={days} today={today.localDate} />
      <Text variant="caption">Averaged {weekScore} over the 7 days before today</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  wrapping: { flexWrap: 'wrap', justifyContent: 'space-between' },
  streaks: { flexGrow: 1, flexBasis: 110 },
});
