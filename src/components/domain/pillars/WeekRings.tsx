import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatDate, formatList } from '@/rules/format';
import { listDonePillars } from '@/rules/pillarDay';
import type { LocalDate, PillarDay } from '@/store/api/generated';

import { PillarRing } from './PillarRing';

export function WeekRings({ days, today }: { days: PillarDay[]; today: LocalDate }) {
  return (
    <Row gap={0} style={styles.week}>
      {days.map((day) => {
        const donePillars = listDonePillars(day);
        const label = `${formatDate(day.localDate, 'long')}: ${formatList(donePillars) || 'nothing'} done`;
        return (
          <Column key={day.localDate} gap={2} style={styles.day}>
            <PillarRing size={26} donePillars={donePillars} label={label} />
            <Text variant={day.localDate === today ? 'captionStrong' : 'caption'} aria-hidden>
              {formatDate(day.localDate, 'weekdayInitial')}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  week: { justifyContent: 'space-between' },
  day: { alignItems: 'center' },
});
