import { StyleSheet } from 'react-native';

import { PILLAR_ICONS, PILLAR_LABELS } from '@/components/domain/pillars/pillarLabels';
import { WeekRings } from '@/components/domain/pillars/WeekRings';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import { addLocalDays, listWeekDates } from '@/rules/localDate';
import { createEmptyPillarDay, isPillarDone, PILLARS } from '@/rules/pillarDay';
import type { LocalDate } from '@/store/api/generated';
import { useFindCheckInQuery } from '@/store/days/checkIns';
import { useListPillarDaysQuery } from '@/store/days/pillarDays';
import { selectLocalDate } from '@/store/member/selectors';

/** The pillars of the week that ends on `sunday`, and the intention that was set for it. */
export function WeekReview({ sunday }: { sunday: LocalDate }) {
  const today = useAppSelector(selectLocalDate);
  const { data: storedDays = [] } = useListPillarDaysQuery({
    firstDate: addLocalDays(sunday, -6),
    lastDate: sunday,
  });
  const { data: previousCheckIn } = useFindCheckInQuery({
    kind: 'weekly',
    localDate: addLocalDays(sunday, -7),
  });
  const days = listWeekDates(sunday).map(
    (date) => storedDays.find((day) => day.localDate === date) ?? createEmptyPillarDay(date),
  );

  return (
    <Card style={styles.card}>
      <WeekRings days={days} today={today} />
      {PILLARS.map((pillar) => {
        const doneCount = days.filter((day) => isPillarDone(day, pillar)).length;
        return (
          <Column key={pillar} gap={6}>
            <Row gap={8} style={styles.header}>
              <Icon name={PILLAR_ICONS[pillar]} size={16} color={pillar} />
              <Text variant="label" style={styles.label}>
                {PILLAR_LABELS[pillar]}
              </Text>
              <Text variant="caption">
                {doneCount} of {days.length} days
              </Text>
            </Row>
            <ProgressBar
              label={PILLAR_LABELS[pillar]}
              fraction={doneCount / days.length}
              color={pillar}
            />
          </Column>
        );
      })}
      {previousCheckIn?.intention ? (
        <>
          <Divider />
          <Column gap={4}>
            <Text variant="overline">Your intention was</Text>
            <Text variant="quote">{previousCheckIn.intention}</Text>
          </Column>
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  header: { flexWrap: 'wrap', rowGap: 0 },
  label: { flexGrow: 1 },
});
