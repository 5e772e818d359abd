import { StyleSheet, View } from 'react-native';

import { PILLAR_LABELS } from '@/components/domain/pillars/pillarLabels';
import { Card } from '@/components/ui/Card';
import { Landscape } from '@/components/ui/Landscape';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatCount, formatList } from '@/rules/format';
import { countDoneDays, listTrailingPillars } from '@/rules/insights/balance';
import { listDonePillars, PILLARS } from '@/rules/pillarDay';
import type { Pillar, PillarDay } from '@/store/api/generated';
import type { ColorScheme } from '@/theme/colors';
import { CARD_PADDING } from '@/theme/metrics';
import type { Scene } from '@/theme/scenes';
import { useTheme } from '@/theme/ThemeScope';

import { BalanceHills } from './BalanceHills';

const PILLAR_ACTIVITIES: Record<Pillar, string> = {
  physical: 'movement',
  mental: 'writing',
  spirit: 'stillness',
};

const SKIES: Record<ColorScheme, Scene> = {
  light: {
    sky: ['#FDF0D9', '#F7D9B5'],
    sun: { x: 0.66, y: 0.58, radius: 0.09, color: '#FFFCF2' },
    hills: [],
  },
  dark: {
    sky: ['#1D1A33', '#41345C'],
    sun: { x: 0.66, y: 0.52, radius: 0.055, color: '#F3E6C8', isCrescent: true },
    hills: [],
  },
};

function describeBalance(days: PillarDay[]): string {
  if (days.every((day) => listDonePillars(day).length === 0)) {
    return 'These hills rise as you practise';
  }
  const activities = listTrailingPillars(days).map((pillar) => PILLAR_ACTIVITIES[pillar]);
  return activities.length === 0 ? 'All three in step' : `Room for more ${formatList(activities)}`;
}

export function BalanceCard({ days }: { days: PillarDay[] }) {
  const { colors, scheme } = useTheme();
  return (
    <Card style={styles.card}>
      <View>
        <Landscape scene={SKIES[scheme]} aspectRatio={1.7} />
        <Column gap={2} style={styles.heading}>
          <Text variant="overline" color="foregroundMuted">
            Balance · {days.length > 1 ? `last ${days.length} days` : 'today'}
          </Text>
          <Text variant="cardTitle">{describeBalance(days)}</Text>
        </Column>
        <BalanceHills days={days} />
      </View>
      <Row gap={0} style={[styles.legend, { backgroundColor: colors.surface }]}>
        {PILLARS.map((pillar) => {
          const doneCount = countDoneDays(days, pillar);
          return (
            <Column
              key={pillar}
              accessible
              aria-label={`${PILLAR_LABELS[pillar]}: ${doneCount} of ${formatCount(days.length, 'day')}`}
              isFlexible
            >
              <Text variant="row" color={pillar} isCentered>
                {formatCount(doneCount, 'day')}
              </Text>
              <Text variant="caption" isCentered maxFontSizeMultiplier={1.5}>
                {PILLAR_LABELS[pillar]}
              </Text>
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  heading: { padding: CARD_PADDING, paddingBottom: 4 },
  // The overlap hides the sky that would show through the drawing's antialiased edge.
  legend: {
    alignItems: 'flex-start',
    marginTop: -4,
    paddingHorizontal: 12,
    paddingBottom: CARD_PADDING,
  },
});
