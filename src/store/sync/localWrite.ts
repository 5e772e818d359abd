import {
  getRecordKey,
  readRecord,
  type CollectionName,
  type RecordKey,
  type RecordOf,
} from '@/database/records';
import type { QueuedRequest } from '@/database/sync/operations';
import { applyLocalChange, reconcileRecord, setRejection } from '@/database/sync/unsyncedRecords';
import { createLocalTimestamp, type LocalTimestamp } from '@/rules/timeZone';
import type { SqlConnection } from '@/services/sqlite';

import type { User } from '../api/generated';
import type { AppThunk } from '../store';
import { publishChanges } from './publishChanges';

/** One SQLite transaction in which each change is stored together with its request. */
export interface LocalWrite {
  sql: SqlConnection;
  user: User;
  timestamp: LocalTimestamp;
  createUuid(): string;
  saveRecord<Name extends CollectionName>(
    collection: Name,
    record: RecordOf<Name>,
    request: QueuedRequest,
  ): Promise<void>;
  deleteRecord(key: RecordKey, url: string): Promise<void>;
}

/** Resolves once the changes that `apply` makes are on disk. The sync follows in the background. */
export const writeLocally =
  <Result>(apply: (write: LocalWrite) => Promise<Result>): AppThunk<Promise<Result>> =>
  async (dispatch, _getState, { database, httpClient, services, syncTask }) => {
    const changedCollections = new Set<CollectionName>();
    const result = await database.runTransaction(async (sql) => {
      const { userId } = httpClient.credentials;
      const user = await readRecord(sql, 'users', userId);
      if (user === null) {
        throw new Error(`user ${userId} must be synced before a local write`);
      }
      return apply({
        sql,
        user,
        timestamp: createLocalTimestamp(user, new Date()),
        createUuid: services.createUuid,
        saveRecord(collection, record, request) {
          changedCollections.add(collection);
          return applyLocalChange(sql, getRecordKey(collection, record), record, request);
        },
        deleteRecord(key, url) {
          changedCollections.add(key.collection);
          return applyLocalChange(sql, key, null, { method: 'DELETE', url });
        },
      });
    });
    await dispatch(publishChanges([...changedCollections]));
    void syncTask.requestRun();
    return result;
  };

/** Drops a rejected change, which brings back the server's version of the record, if it has one. */
export const discardRejectedRecord =
  (key: RecordKey): AppThunk =>
  async (dispatch, _getState, { database }) => {
    await database.runTransaction(async (sql) => {
      await setRejection(sql, key, null);
      await reconcileRecord(sql, key);
    });
    await dispatch(publishChanges([key.collection]));
  };
