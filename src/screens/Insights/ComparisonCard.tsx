import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { formatCount } from '@/rules/format';
import { compareMeans, type Comparison } from '@/rules/insights/comparisons';
import type { WeightUnit } from '@/store/api/generated';

import { COMPARISON_LABELS, SAMPLE_NAMES } from './comparisonLabels';

export function ComparisonCard({ comparison, unit }: { comparison: Comparison; unit: WeightUnit }) {
  const labels = COMPARISON_LABELS[comparison.kind];
  const isLargeText = useIsLargeText();
  const SampleHeader = isLargeText ? Column : Row;
  const maxMean = Math.max(comparison.matching.mean, comparison.other.mean);
  return (
    <Card style={{ gap: 12 }}>
      <Column gap={4}>
        <Row gap={6}>
          <Icon name={labels.icon} size={14} color={labels.color} />
          <Text variant="overline" color={labels.color} style={{ flex: 1 }}>
            {labels.title}
          </Text>
        </Row>
        <Text variant="quote" color="foreground">
          {labels.findings[compareMeans(comparison)]}
        </Text>
      </Column>
      {SAMPLE_NAMES.map((name) => {
        const { mean, dayCount } = comparison[name];
        const color = name === 'matching' ? labels.color : 'foregroundSubtle';
        const meanText = labels.formatMean(mean, unit);
        const countText = formatCount(dayCount, 'day');
        return (
          <Column
            key={name}
            accessible
            aria-label={`${labels[name]}: ${meanText}, over ${countText}`}
            gap={6}
          >
            <SampleHeader gap={isLargeText ? 0 : 12}>
              <Text variant="caption" style={!isLargeText && { flex: 1 }}>
                <Text variant="captionStrong">{labels[name]}</Text> · {countText}
              </Text>
              <Text variant="row" color={color}>
                {meanText}
              </Text>
            </SampleHeader>
            <ProgressBar
              label={labels[name]}
              fraction={mean / (labels.maxValue ?? maxMean)}
              color={color}
            />
          </Column>
        );
      })}
    </Card>
  );
}
