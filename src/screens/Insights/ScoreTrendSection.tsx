import { useState } from 'react';

import { Card } from '@/components/ui/Card';
import { SingleChoiceChips } from '@/components/ui/Chips';
import { Column, Row } from '@/components/ui/Layout';
import { LineChart } from '@/components/ui/LineChart';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { formatCount, formatDate } from '@/rules/format';
import { computeMean, computeRollingMeans, isDayComplete } from '@/rules/insights/practiceDays';
import type { PillarDay } from '@/store/api/generated';

import { Section } from './Section';

export const TREND_DAY_COUNTS = { month: 30, quarter: 90, year: 365 };
const RANGE_LABELS = { month: '30 days', quarter: '90 days', year: 'Year' };

export function ScoreTrendSection({ days }: { days: PillarDay[] }) {
  return (
    <Section title="Alignment">
      {days.length > 1 ? (
        <ScoreTrendCard days={days} />
      ) : (
        <Notice icon="trending-up" message="Your trend appears after your first two days." />
      )}
    </Section>
  );
}

function ScoreTrendCard({ days }: { days: PillarDay[] }) {
  const [range, setRange] = useState<keyof typeof RANGE_LABELS>('month');
  const rangeDays = days.slice(-TREND_DAY_COUNTS[range]);
  const means = computeRollingMeans(days.map(({ score }) => score)).slice(-rangeDays.length);
  const points = rangeDays.map(({ localDate }, index) => ({
    localDate,
    x: index,
    y: means[index] ?? 0,
  }));
  const completeDayCount = rangeDays.filter(isDayComplete).length;

  return (
    <Card style={{ gap: 12 }}>
      <Row>
        <Text variant="display" color="accent">
          {Math.round(computeMean(rangeDays.map(({ score }) => score)))}
        </Text>
        <Column isFlexible>
          <Text variant="label">Average score</Text>
          <Text variant="caption">
            All three on {completeDayCount} of {formatCount(rangeDays.length, 'day')}
          </Text>
        </Column>
      </Row>
      <Column gap={4}>
        <Text variant="overline">7-day average</Text>
        <LineChart
          label="7-day average score"
          points={points}
          formatX={({ localDate }) => formatDate(localDate, range === 'year' ? 'medium' : 'short')}
          formatY={(score) => String(Math.round(score))}
          yDomain={[0, 100]}
          hasAxes
          height={132}
        />
      </Column>
      <SingleChoiceChips label="Period" options={RANGE_LABELS} value={range} onChange={setRange} />
    </Card>
  );
}
