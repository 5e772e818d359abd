import { listBodyMetrics } from '@/database/body/bodyMetrics';

import type { BodyMetric, BodyMetricInput } from '../api/generated';
import { createLocalQuery, localApi } from '../api/localApi';
import { writeLocally } from '../sync/localWrite';
import type { Draft } from '../training/library';

export const { useListBodyMetricsQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    listBodyMetrics: build.query<BodyMetric[], void>({
      queryFn: createLocalQuery(listBodyMetrics),
      providesTags: ['bodyMetrics'],
    }),
  }),
});

export const saveBodyMetric = (draft: Draft<BodyMetricInput>) =>
  writeLocally((write) => {
    const body = { revision: 0, ...draft, id: draft.id ?? write.createUuid() };
    return write.saveRecord('bodyMetrics', body, { method: 'POST', url: '/body-metrics', body });
  });

export const deleteBodyMetric = (recordId: string) =>
  writeLocally((write) =>
    write.deleteRecord({ collection: 'bodyMetrics', recordId }, `/body-metrics/${recordId}`),
  );
