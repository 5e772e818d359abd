import { useState } from 'react';

import { PendingScreen } from '@/components/domain/PendingScreen';
import { Button } from '@/components/ui/Button';
import { SingleChoiceChips } from '@/components/ui/Chips';
import { EmptyView } from '@/components/ui/EmptyView';
import { RowListScreen } from '@/components/domain/RowListScreen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/navigation/routes';
import type { Measure } from '@/rules/body/measures';
import { useListBodyMetricsQuery } from '@/store/body/metrics';

import { BodyHeader } from '../BodyHeader';
import { MEASURE_LABELS } from '../labels';
import { MetricChartCard } from './MetricChartCard';
import { MetricRow } from './MetricRow';

export function BodyMetricsScreen({ navigation }: ScreenProps<'BodyMetrics'>) {
  const query = useListBodyMetricsQuery();
  const [measure, setMeasure] = useState<Measure>('weightKg');
  if (!query.data) {
    return <PendingScreen query={query} />;
  }
  const hasMetrics = query.data.length > 0;
  const addMetric = () => navigation.navigate('BodyMetricEditor', {});

  return (
    <RowListScreen
      header={<BodyHeader addLabel="Add measurement" onAdd={hasMetrics ? addMetric : undefined} />}
      data={query.data}
      renderRow={(metric) => (
        <MetricRow
          metric={metric}
          onPress={() => navigation.navigate('BodyMetricEditor', { metric })}
        />
      )}
    >
      <ScreenTitle title="Body metrics" />
      {hasMetrics ? (
        <>
          <SingleChoiceChips
            label="Measure"
            options={MEASURE_LABELS}
            value={measure}
            onChange={setMeasure}
          />
          <MetricChartCard measure={measure} />
          <Text variant="overline" role="heading">
            History
          </Text>
        </>
      ) : (
        <EmptyView
          title="No measurements yet"
          message="Log your weight, body fat or waist, and the trend appears here."
          action={<Button label="Add measurement" icon="add" onPress={addMetric} />}
        />
      )}
    </RowListScreen>
  );
}
