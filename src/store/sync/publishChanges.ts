import { readRecord, type CollectionName } from '@/database/records';
import { listUnsyncedRecords } from '@/database/sync/unsyncedRecords';

import { localApi } from '../api/localApi';
import { memberDataLoaded } from '../member/memberSlice';
import type { AppThunk } from '../store';
import { queueChanged } from './syncSlice';

/** Brings the store up to date after a transaction has changed `collections`. */
export const publishChanges =
  (collections: CollectionName[]): AppThunk =>
  async (dispatch, _getState, { database, httpClient }) => {
    dispatch(queueChanged(await database.runQuery(listUnsyncedRecords)));
    if (collections.includes('users')) {
      const { userId } = httpClient.credentials;
      const user = await database.runQuery((sql) => readRecord(sql, 'users', userId));
      dispatch(memberDataLoaded({ user }));
    }
    dispatch(localApi.util.invalidateTags(collections));
  };
