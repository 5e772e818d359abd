import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SingleChoiceChips } from '@/components/ui/Chips';
import { EmptyView } from '@/components/ui/EmptyView';
import { Column, Row } from '@/components/ui/Layout';
import { LineChart } from '@/components/ui/LineChart';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useMeasureSeries } from '@/hooks/useMeasureSeries';
import { useAppSelector } from '@/hooks/useStore';
import { formatChange, formatMeasure, type Measure } from '@/rules/body/measures';
import { selectChartPoints, type ChartRange } from '@/rules/body/series';
import { formatDate } from '@/rules/format';
import type { BodyMetric } from '@/store/api/generated';
import { selectLocalDate } from '@/store/member/selectors';
import { useTheme } from '@/theme/ThemeScope';

import { MEASURE_LABELS } from './measureLabels';

const RANGE_LABELS: Record<ChartRange, string> = {
  month: '1M',
  quarter: '3M',
  year: '1Y',
  all: 'All',
};

export function MetricChartCard({ metrics, measure }: { metrics: BodyMetric[]; measure: Measure }) {
  const today = useAppSelector(selectLocalDate);
  const { series, unit } = useMeasureSeries(metrics, measure);
  const [range, setRange] = useState<ChartRange>('quarter');
  const label = MEASURE_LABELS[measure];
  const latest = series.at(-1);
  if (!latest) {
    return (
      <Card>
        <EmptyView
          title={`No ${label.toLowerCase()} logged`}
          message="Add it to a measurement, and its trend appears here."
        />
      </Card>
    );
  }

  const points = selectChartPoints(series, range, today);
  const [first] = points;
  const hasTrend = first !== undefined && first !== latest;
  const dateStyle = range === 'year' || range === 'all' ? 'medium' : 'short';

  return (
    <Card style={styles.card}>
      <Row style={styles.summary}>
        <Column>
          <Text variant="screenTitle">{formatMeasure(latest.y, unit)}</Text>
          <Text variant="caption">
            {latest.date === today ? 'Today' : formatDate(latest.date, 'medium')}
            {latest.valueCount > 1 && `, average of ${latest.valueCount}`}
          </Text>
        </Column>
        {hasTrend && (
          <Column gap={2}>
            <Text variant="row" color="accent">
              {formatChange(latest.y - first.y, unit)}
            </Text>
            <Text variant="caption">since {formatDate(first.date, dateStyle)}</Text>
          </Column>
        )}
      </Row>
      {!first && <Notice message="Nothing logged in this period. Choose a longer one." />}
      <LineChart
        label={label}
        points={points}
        trendPoints={hasTrend ? points.map(({ x, trend }) => ({ x, y: trend })) : undefined}
        formatX={({ date }) => formatDate(date, dateStyle)}
        formatY={(value) => formatMeasure(value, unit)}
        hasAxes
        height={168}
      />
      {hasTrend && (
        <Row gap={16} style={styles.legend} aria-hidden>
          <LegendItem label="Trend" opacity={1} />
          <LegendItem label="Measured" opacity={0.4} />
        </Row>
      )}
      {first && series.length === 1 && <Notice message="A second day will show the trend." />}
      <View style={styles.ranges}>
        <SingleChoiceChips
          label="Period"
          options={RANGE_LABELS}
          value={range}
          onChange={setRange}
        />
      </View>
    </Card>
  );
}

function LegendItem({ label, opacity }: { label: string; opacity: number }) {
  const { colors } = useTheme();
  return (
    <Row gap={6}>
      <View style={[styles.swatch, { backgroundColor: colors.accent, opacity }]} />
      <Text variant="caption">{label}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingBottom: 12 },
  summary: { flexWrap: 'wrap', alignItems: 'flex-end', justifyContent: 'space-between' },
  legend: { flexWrap: 'wrap', rowGap: 0, justifyContent: 'center' },
  swatch: { width: 16, height: 2.5, borderRadius: 2 },
  ranges: { alignItems: 'center' },
});
