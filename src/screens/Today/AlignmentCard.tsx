import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AlignmentRing } from '@/components/domain/pillars/AlignmentRing';
import { WeekRings } from '@/components/domain/pillars/WeekRings';
import { Card } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/FigureRow';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useIsShortWindow } from '@/components/ui/useIsShortWindow';
import { isPillarDone, listDonePillars, PILLARS } from '@/rules/pillarDay';
import type { Pillar, PillarDay } from '@/store/api/generated';

const LAST_STEP_MESSAGES: Record<Pillar, string> = {
  physical: 'A few minutes of movement will complete your day.',
  mental: 'A few written lines will complete your day.',
  spirit: 'Five quiet minutes will complete your day.',
};

function describeProgress(day: PillarDay): { title: string; message: string } {
  const [nextPillar, ...laterPillars] = PILLARS.filter((pillar) => !isPillarDone(day, pillar));
  if (nextPillar === undefined) {
    return { title: 'Three of three', message: 'Today’s practice is complete.' };
  }
  if (laterPillars.length === 0) {
    return { title: 'Two of three', message: LAST_STEP_MESSAGES[nextPillar] };
  }
  if (laterPillars.length === 1) {
    return { title: 'One of three', message: 'A good start. A second brings balance.' };
  }
  return { title: 'A fresh day', message: 'Train, write or sit. Begin with any one.' };
}

export function AlignmentCard({ today, week }: { today: PillarDay; week: PillarDay[] }) {
  const navigation = useNavigation();
  const { title, message } = describeProgress(today);
  const isShort = useIsShortWindow();
  const ring = (
    <AlignmentRing
      size={isShort ? 92 : 104}
      score={today.score}
      donePillars={listDonePillars(today)}
    />
  );
  return (
    <Card onPress={() => navigation.navigate('Insights')} style={styles.card}>
      <FigureRow figure={ring} gap={isShort ? 12 : 20} textGap={4}>
        <Text variant="cardTitle">{title}</Text>
        <Text variant="caption">{message}</Text>
        <Row gap={2}>
          <Text variant="captionStrong" color="brand">
            Insights
          </Text>
          <Icon name="chevron-forward" size={14} color="brand" />
        </Row>
      </FigureRow>
      <WeekRings days={week} today={today.localDate} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 10, paddingHorizontal: 18, paddingBottom: 10 } });
