import type { SqlConnection } from '@/services/sqlite';
import type { BodyMetric } from '@/store/api/generated';

import { queryRecords, type Table } from '../table';

export const bodyMetricsTable: Table<BodyMetric> = {
  name: 'body_metrics',
  getId: (metric) => metric.id,
  toColumns: (metric) => ({ date: metric.date }),
};

export function listBodyMetrics(sql: SqlConnection): Promise<BodyMetric[]> {
  return queryRecords(sql, 'SELECT data FROM body_metrics ORDER BY date DESC, id');
}
