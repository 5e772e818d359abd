import { applyChangePage, readSyncCursor } from '@/database/sync/changePages';

import type { ChangePage } from '../api/generated';
import { sendRequest } from '../api/sendRequest';
import { refreshCatalog, refreshToday } from '../member/cache';
import type { AppThunk } from '../store';
import { publishChanges } from './publishChanges';
import { pushOperations } from './pushOperations';
import { selectIsOffline, syncFailed, syncSucceeded } from './syncSlice';

/** A burst of writes, such as the sets of a workout, checks the catalog once. */
const CATALOG_CHECK_IDLE_MS = 10 * 60_000;

/** Syncs now, for pull to refresh and Retry. It resolves whether or not the sync succeeds. */
export const requestSync =
  (): AppThunk =>
  (_dispatch, _getState, { syncTask }) =>
    syncTask.requestRun();

/** One attempt of the sync task. Resolves to false when it has to be retried. */
export const runSyncAttempt = (): AppThunk<Promise<boolean>> => async (dispatch, getState) => {
  // Reconnecting requests a sync, so there is nothing to retry while offline.
  if (selectIsOffline(getState())) {
    return true;
  }
  const isComplete = await dispatch(exchangeChanges()).catch(() => false);
  dispatch(isComplete ? syncSucceeded({ nowMs: Date.now() }) : syncFailed());
  return isComplete;
};

const exchangeChanges = (): AppThunk<Promise<boolean>> => async (dispatch, getState) => {
  const isQueueEmpty = await dispatch(pushOperations());
  await dispatch(pullChanges());
  await dispatch(refreshToday());
  if (Date.now() - (getState().sync.lastSyncedAtMs ?? 0) > CATALOG_CHECK_IDLE_MS) {
    await dispatch(refreshCatalog());
  }
  return isQueueEmpty;
};

const pullChanges =
  (): AppThunk =>
  async (dispatch, _getState, { database }) => {
    let hasMore = true;
    while (hasMore) {
      const cursor = await database.runQuery(readSyncCursor);
      const { body: page } = await dispatch(
        sendRequest<ChangePage>({ url: '/sync', params: { cursor } }),
      );
      const collections = await database.runTransaction((sql) => applyChangePage(sql, page));
      await dispatch(publishChanges(collections));
      hasMore = page.hasMore;
    }
  };
