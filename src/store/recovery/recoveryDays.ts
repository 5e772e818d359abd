import { listRecoveryDays } from '@/database/recovery/recoveryDays';

import { createLocalQuery, localApi } from '../api/localApi';

export const { useListRecoveryDaysQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    listRecoveryDays: build.query({
      queryFn: createLocalQuery(listRecoveryDays),
      providesTags: ['recoveryDays'],
    }),
  }),
});
