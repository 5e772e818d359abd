import { refreshCatalog, refreshToday } from '../member/cache';
import type { AppThunk } from '../store';
import { pullChanges } from './pullChanges';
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
  const hasUnsyncedRecords = () => getState().sync.unsyncedRecords.length > 0;
  // A restore must be detected before a push. It ends every session, so only a first sync meets one.
  if (getState().sync.lastSyncedAtMs === null || !hasUnsyncedRecords()) {
    await dispatch(pullChanges());
  }
  let isQueueEmpty = true;
  if (hasUnsyncedRecords()) {
    isQueueEmpty = await dispatch(pushOperations());
    await dispatch(pullChanges());
  }
  await dispatch(refreshToday());
  if (Date.now() - (getState().sync.lastSyncedAtMs ?? 0) > CATALOG_CHECK_IDLE_MS) {
    await dispatch(refreshCatalog());
  }
  return isQueueEmpty;
};
