import { subDays } from 'date-fns';

import { readStoredValue, writeStoredValue, type StoredValueKey } from '@/database/storedValues';
import { splitIntoBatches } from '@/rules/wearables/healthBatches';
import type { HealthAccess } from '@/services/wearables';

import type { HealthBatch } from '../api/generated';
import { sendRequest } from '../api/sendRequest';
import type { AppThunk } from '../store';
import { invalidateStoredValue, saveStoredValue } from '../storedValues';

export interface HealthConnection {
  /** `error` while the health store cannot be read. */
  status: 'connected' | 'error';
  cursor?: string;
  lastSyncAt?: string;
}

/** Absent until the member connects the health store on this phone. */
export const HEALTH_CONNECTION_KEY: StoredValueKey<HealthConnection> = {
  scope: 'preference',
  name: 'healthConnection',
};

const BACKFILL_DAY_COUNT = 30;

/** Changes nothing when the member has disconnected in the meantime. */
const updateConnection =
  (changes: HealthConnection): AppThunk =>
  async (dispatch, _getState, { database }) => {
    await database.runTransaction(async (sql) => {
      const stored = await readStoredValue(sql, HEALTH_CONNECTION_KEY);
      await writeStoredValue(sql, HEALTH_CONNECTION_KEY, stored && { ...stored, ...changes });
    });
    dispatch(invalidateStoredValue(HEALTH_CONNECTION_KEY));
  };

/** Sends what changed in the health store. The cursor advances once the server has all of it. */
export const syncHealthStore =
  (): AppThunk =>
  async (dispatch, _getState, { database, services: { wearables }, syncTask }) => {
    const connection = await database.runQuery((sql) =>
      readStoredValue(sql, HEALTH_CONNECTION_KEY),
    );
    if (connection === null) {
      return;
    }
    const changes = await wearables
      .readChanges(connection.cursor, subDays(new Date(), BACKFILL_DAY_COUNT))
      .catch(() => null);
    if (changes === null) {
      await dispatch(updateConnection({ status: 'error' }));
      return;
    }
    const batches = splitIntoBatches(changes);
    for (const batch of batches) {
      const body: HealthBatch = { source: wearables.healthStore, ...batch };
      await dispatch(sendRequest({ method: 'POST', url: '/health-readings', body }));
    }
    const lastSyncAt = new Date().toISOString();
    await dispatch(
      updateConnection({ status: 'connected', cursor: changes.nextCursor, lastSyncAt }),
    );
    if (batches.length > 0) {
      await syncTask.requestRun();
    }
  };

/** Asks for access and, when it is granted, sends the last 30 days. */
export const connectHealthStore =
  (): AppThunk<Promise<HealthAccess>> =>
  async (dispatch, _getState, { services }) => {
    const access = await services.wearables.requestAccess();
    if (access === 'granted') {
      await dispatch(saveStoredValue(HEALTH_CONNECTION_KEY, { status: 'connected' }));
      await dispatch(syncHealthStore());
    }
    return access;
  };

/** Stops reading. The permission itself can be withdrawn only in the health store's settings. */
export const disconnectHealthStore = () => saveStoredValue(HEALTH_CONNECTION_KEY, null);
