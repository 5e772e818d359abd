import type { BodyMetric } from '@/store/api/generated';

import type { Table } from '../table';

export const bodyMetricsTable: Table<BodyMetric> = {
  name: 'body_metrics',
  getId: (metric) => metric.id,
  toColumns: (metric) => ({ date: metric.date }),
};
