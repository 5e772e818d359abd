import { getRejection } from '../api/problems';
import { sendRequest } from '../api/sendRequest';
import { refetchStaleData } from '../live/liveEvents';
import { selectIsInForeground } from '../member/deviceSlice';
import type { RootState } from '../rootReducer';
import { runWhile } from '../runWhile';
import type { AppThunk, MemberStore } from '../store';
import { RetryingTask } from '../sync/retryingTask';
import { selectIsOffline } from '../sync/syncSlice';
import { refreshNotificationPermission, selectNotificationPermission } from './permission';

/** The token is sent again whenever one of these becomes true. */
const SYNC_CONDITIONS = [
  // The permission and the token can both change in the background.
  selectIsInForeground,
  (state: RootState) => !selectIsOffline(state),
  (state: RootState) => selectNotificationPermission(state) === 'granted',
];

/** Lets the server hold the device's token only while notifications are permitted. */
export function watchPush(store: MemberStore, sessionSignal: AbortSignal): void {
  const syncTask = new RetryingTask(() => store.dispatch(syncDeviceToken()), sessionSignal);
  for (const selectCondition of SYNC_CONDITIONS) {
    runWhile(store, sessionSignal, selectCondition, () => syncTask.requestRun());
  }
  sessionSignal.addEventListener('abort', store.dispatch(refetchOnPush()));
}

/** Resolves to false when it has to be retried. */
const syncDeviceToken =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { services }) => {
    try {
      await dispatch(refreshNotificationPermission());
      if (selectIsOffline(getState())) {
        return true;
      }
      const request =
        selectNotificationPermission(getState()) === 'granted'
          ? { method: 'PUT', body: await services.push.register() }
          : { method: 'DELETE' };
      await dispatch(sendRequest({ ...request, url: '/device-token' }));
      return true;
    } catch (error) {
      return getRejection(error) !== undefined;
    }
  };

/** A push can arrive while the live connection is down. */
const refetchOnPush =
  (): AppThunk<() => void> =>
  (dispatch, _getState, { services }) =>
    services.push.onReceive(() => dispatch(refetchStaleData({ type: 'ready' })));
