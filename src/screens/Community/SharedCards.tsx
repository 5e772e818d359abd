import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BadgeSummary } from '@/components/domain/badges/BadgeSummary';
import { getWorkoutTitle } from '@/components/domain/training/descriptions';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import { formatCount, formatDate, formatMinutes } from '@/rules/format';
import { formatRoundedWeight } from '@/rules/units';
import type { BadgeDefinition, SharedWorkout } from '@/store/api/generated';
import { selectUser } from '@/store/member/selectors';
import { toTint, type ColorName } from '@/theme/colors';
import { CONTROL_RADIUS } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeScope';

export function SharedBadgeCard({ badge }: { badge: BadgeDefinition }) {
  return (
    <TintedPanel color="achievement">
      <BadgeSummary badge={badge} overline="Badge earned" />
    </TintedPanel>
  );
}

export function SharedWorkoutCard({ workout }: { workout: Omit<SharedWorkout, 'exerciseCount'> }) {
  const { weightUnit } = useAppSelector(selectUser);
  const { localDate, durationSec, volumeKg, setCount, recordCount } = workout;
  const stats = [
    {
      label: 'Time',
      value: durationSec !== undefined && formatMinutes(Math.max(durationSec / 60, 1)),
    },
    { label: 'Lifted', value: volumeKg > 0 && formatRoundedWeight(volumeKg, weightUnit) },
    { label: setCount === 1 ? 'Set' : 'Sets', value: setCount > 0 && String(setCount) },
  ].filter(({ value }) => value);
  return (
    <TintedPanel color="physical">
      <Row>
        <IconTile icon="barbell" color="physical" />
        <Column isFlexible gap={2}>
          <Text variant="overline" color="physical">
            Workout · {formatDate(localDate, 'short')}
          </Text>
          <Text variant="row">{getWorkoutTitle(workout)}</Text>
        </Column>
      </Row>
      <Row style={styles.stats}>
        {stats.map(({ label, value }) => (
          <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.stat}>
            <Text variant="caption">{label}</Text>
            <Text variant="row">{value}</Text>
          </View>
        ))}
      </Row>
      {recordCount > 0 && (
        <Row gap={6}>
          <Icon name="trophy" size={15} color="achievement" />
          <Text variant="captionStrong" color="achievement">
            {formatCount(recordCount, 'new record')}
          </Text>
        </Row>
      )}
    </TintedPanel>
  );
}

function TintedPanel({ color, children }: { color: ColorName; children: ReactNode }) {
  const backgroundColor = toTint(useTheme().colors[color], 0.08);
  return (
    <Column gap={10} style={[styles.panel, { backgroundColor }]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: CONTROL_RADIUS, padding: 12 },
  stats: { flexWrap: 'wrap' },
  stat: { flexGrow: 1 },
});
