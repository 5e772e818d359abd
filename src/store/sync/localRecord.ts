import { readRecord, type CollectionName, type RecordKey, type RecordOf } from '@/database/records';

import { createLocalQuery, localApi } from '../api/localApi';

/** Reads a record of any collection, or null when it is deleted. */
export const { useGetLocalRecordQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    getLocalRecord: build.query<RecordOf<CollectionName> | null, RecordKey>({
      queryFn: createLocalQuery((sql, key: RecordKey) =>
        readRecord(sql, key.collection, key.recordId),
      ),
      providesTags: (_record, _error, key) => [key.collection],
    }),
  }),
});
