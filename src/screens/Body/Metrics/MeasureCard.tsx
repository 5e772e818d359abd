import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Column } from '@/components/ui/Layout';
import type { Measure } from '@/rules/body/measures';

const MEASURE_ICONS: Record<Measure, IconName> = {
  weightKg: 'scale-outline',
  bodyFatPct: 'pie-chart-outline',
  waistCm: 'body-outline',
};

/** Holds the field of one measure, beside its icon. */
export function MeasureCard({ measure, children }: { measure: Measure; children: ReactNode }) {
  return (
    <Card style={styles.card}>
      <IconTile icon={MEASURE_ICONS[measure]} />
      <Column isFlexible>{children}</Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
});
