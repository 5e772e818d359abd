import { BodyMetricsChart } from '@/components/domain/charts/BodyMetricsChart';
import { PendingScreen } from '@/components/domain/layout/PendingScreen';
import { RowListScreen } from '@/components/domain/layout/RowListScreen';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { useAppDispatch } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { useListBodyMetricsQuery } from '@/store/body/metrics';
import { requestSync } from '@/store/sync/synchronize';

import { BodyHeader } from '../BodyHeader';
import { MetricRow } from './MetricRow';

export function BodyMetricsScreen({ navigation }: ScreenProps<'BodyMetrics'>) {
  const dispatch = useAppDispatch();
  const query = useListBodyMetricsQuery();
  if (!query.data) {
    return <PendingScreen query={query} />;
  }
  const hasMetrics = query.data.length > 0;
  const addMetric = () => navigation.navigate('BodyMetricEditor', {});

  return (
    <RowListScreen
      header={<BodyHeader addLabel="Add measurement" onAdd={hasMetrics ? addMetric : undefined} />}
      data={query.data}
      onRefresh={() => dispatch(requestSync())}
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
          <BodyMetricsChart metrics={query.data} />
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
