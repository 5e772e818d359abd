import { readRecord, type RecordKey } from '@/database/records';
import type { SqlConnection } from '@/services/sqlite';

import type { LocalDate } from '../api/generated';
import { createLocalQuery, localApi } from '../api/localApi';

/** Identifies a record of any collection to its owner. It holds no journal text. */
interface RecordSummary {
  isDeleted: boolean;
  name?: string;
  localDate?: LocalDate;
}

async function readRecordSummary(sql: SqlConnection, { collection, recordId }: RecordKey) {
  const record = await readRecord(sql, collection, recordId);
  return {
    isDeleted: record === null,
    name: record && 'name' in record ? record.name : undefined,
    localDate: record && 'localDate' in record ? record.localDate : undefined,
  };
}

export const { useGetRecordSummaryQuery } = localApi.injectEndpoints({
  endpoints: (build) => ({
    getRecordSummary: build.query<RecordSummary, RecordKey>({
      queryFn: createLocalQuery(readRecordSummary),
      providesTags: (_summary, _error, key) => [key.collection],
    }),
  }),
});
