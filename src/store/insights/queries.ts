import { readDayRecords, readMeasurements } from '@/database/insights/insights';

import { createLocalQuery, localApi } from '../api/localApi';

export const { useGetDayRecordsQuery, useGetMeasurementsQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    getMeasurements: build.query({
      queryFn: createLocalQuery(readMeasurements),
      providesTags: ['checkIns', 'recoveryDays', 'workouts'],
    }),
    getDayRecords: build.query({
      queryFn: createLocalQuery(readDayRecords),
      providesTags: [
        'pillarDays',
        'workouts',
        'challengeCompletions',
        'journalEntries',
        'spiritPractices',
        'checkIns',
        'recoveryDays',
      ],
    }),
  }),
});
