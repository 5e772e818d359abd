import { createApi, fakeBaseQuery, type BaseQueryApi } from '@reduxjs/toolkit/query/react';

import { COLLECTION_NAMES } from '@/database/records';
import type { SqlConnection } from '@/services/sqlite';

import type { MemberContext } from '../store';
import type { LocalReadError } from './problems';

/**
 * Holds the endpoints that read SQLite, tagged with the collections that they read. RTK Query
 * delays invalidation while any request of an API is pending, so HTTP endpoints stay out of it.
 */
export const localApi = createApi({
  reducerPath: 'localApi',
  baseQuery: fakeBaseQuery<LocalReadError>(),
  tagTypes: COLLECTION_NAMES,
  endpoints: () => ({}),
});

/** Turns a SQLite query into the `queryFn` of an endpoint. */
export function createLocalQuery<Result, Argument>(
  query: (sql: SqlConnection, argument: Argument) => Promise<Result>,
) {
  return async (
    argument: Argument,
    api: BaseQueryApi,
  ): Promise<{ data: Result } | { error: LocalReadError }> => {
    const { database } = api.extra as MemberContext;
    try {
      return { data: await database.runQuery((sql) => query(sql, argument)) };
    } catch (error) {
      // A query that throws provides no tags, so no later change would run it again.
      console.error(`query ${api.endpoint} failed`, error);
      return { error: { status: 'LOCAL_READ_ERROR' } };
    }
  };
}
