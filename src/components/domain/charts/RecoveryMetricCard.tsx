import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatDate, formatMinutes, formatQuantity } from '@/rules/format';
import type { Metric, MetricSeries } from '@/rules/recovery/metricSeries';

import { DailyBars } from './DailyBars';

const METRIC_FORMATS: Record<Metric, { label: string; formatValue: (value: number) => string }> = {
  recoveryPct: { label: 'Recovery', formatValue: (percent) => `${percent}%` },
  hrvMs: {
    label: 'Heart-rate variability',
    formatValue: (ms) => formatQuantity(Math.round(ms), 'ms'),
  },
  sleepMin: { label: 'Sleep', formatValue: formatMinutes },
  restingHr: {
    label: 'Resting heart rate',
    formatValue: (bpm) => formatQuantity(Math.round(bpm), 'bpm'),
  },
};

/** Two weeks of one metric, with the value of today or of the day under a finger. */
export function RecoveryMetricCard({ series }: { series: MetricSeries }) {
  const { metric, points, baseline } = series;
  const { label, formatValue } = METRIC_FORMATS[metric];
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const markedIndex = touchedIndex ?? points.length - 1;
  const markedPoint = points[markedIndex];
  const describeValue = (value?: number) =>
    value === undefined ? 'No reading' : formatValue(value);
  const pointDescriptions = points.map(
    ({ localDate, value }) => `${formatDate(localDate, 'short')} ${describeValue(value)}`,
  );

  return (
    <Card style={styles.card}>
      <Column>
        <Text variant="overline" role="heading">
          {label}
        </Text>
        <Row gap={8} style={styles.figures}>
          <Text variant="cardTitle">{describeValue(markedPoint?.value)}</Text>
          <Text variant="caption" style={styles.date}>
            {markedPoint && touchedIndex !== null
              ? formatDate(markedPoint.localDate, 'short')
              : 'today'}
          </Text>
          {baseline !== undefined && (
            <Text variant="caption">Baseline {formatValue(baseline)}</Text>
          )}
        </Row>
      </Column>
      <Column
        accessible
        role="img"
        aria-label={`${label}: ${pointDescriptions.join(', ')}`}
        gap={4}
      >
        <DailyBars series={series} markedIndex={markedIndex} onTouch={setTouchedIndex} />
        <Row gap={0}>
          {points.map(({ localDate }, index) => (
            <Text
              key={localDate}
              variant={index === markedIndex ? 'captionStrong' : 'caption'}
              isCentered
              maxFontSizeMultiplier={1.2}
              style={styles.weekday}
            >
              {formatDate(localDate, 'weekdayInitial')}
            </Text>
          ))}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  figures: { alignItems: 'baseline', flexWrap: 'wrap', rowGap: 0 },
  date: { flexGrow: 1 },
  weekday: { flex: 1, fontSize: 11 },
});
