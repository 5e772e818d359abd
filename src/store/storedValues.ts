import { readStoredValue, writeStoredValue, type StoredValueKey } from '@/database/storedValues';
import type { SqlConnection } from '@/services/sqlite';

import { createLocalQuery, localApi } from './api/localApi';
import type { AppThunk } from './store';

const toTag = ({ scope, name }: StoredValueKey) =>
  ({ type: 'storedValues', id: `${scope}/${name}` }) as const;

const storedValuesApi = localApi
  .enhanceEndpoints({ addTagTypes: ['storedValues'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getStoredValue: build.query<unknown, StoredValueKey>({
        queryFn: createLocalQuery(readStoredValue),
        providesTags: (_value, _error, key) => [toTag(key)],
      }),
      /** `formId` gives each opened form a read of its own, which runs after the queued writes. */
      getInitialValue: build.query<unknown, StoredValueKey & { formId: string }>({
        queryFn: createLocalQuery(readStoredValue),
        keepUnusedDataFor: 0,
      }),
    }),
  });

export const { useGetStoredValueQuery, useGetInitialValueQuery } = storedValuesApi;

const changeStoredValue =
  (key: StoredValueKey, write: (sql: SqlConnection) => Promise<void>): AppThunk =>
  async (dispatch, _getState, { database }) => {
    await database.runTransaction(write);
    dispatch(invalidateStoredValue(key));
  };

/** Stores a draft, preference or cached value. Null deletes it. */
export const saveStoredValue = <Value>(key: StoredValueKey<Value>, value: NoInfer<Value> | null) =>
  changeStoredValue(key, (sql) => writeStoredValue(sql, key, value));

/** Like `saveStoredValue`, for a value that depends on the stored one. */
export const updateStoredValue = <Value>(
  key: StoredValueKey<Value>,
  update: (stored: Value | null) => Value | null,
) =>
  changeStoredValue(key, async (sql) =>
    writeStoredValue(sql, key, update(await readStoredValue(sql, key))),
  );

/** Announces a value that was written within another transaction. */
export const invalidateStoredValue = (key: StoredValueKey) =>
  storedValuesApi.util.invalidateTags([toTag(key)]);
