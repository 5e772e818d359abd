import { baseApi } from '../api/baseApi';
import { appStateChanged, clockTicked } from '../member/deviceSlice';
import { checkDeviceTimeZone } from '../member/profile';
import type { AppThunk } from '../store';
import { connectivityChanged } from '../sync/syncSlice';

const MINUTE_MS = 60_000;

/** Follows the clock, the connection and returns to the foreground until the session ends. */
export const watchDevice =
  (): AppThunk<void> =>
  (dispatch, _getState, { sessionSignal }) => {
    for (const watch of [watchClock, watchConnectivity, watchForeground]) {
      sessionSignal.addEventListener('abort', dispatch(watch()));
    }
  };

/** Ticks at the start of every minute, which includes midnight in every zone. */
const watchClock = (): AppThunk<() => void> => (dispatch) => {
  let timer: ReturnType<typeof setTimeout>;
  function handleTick() {
    dispatch(clockTicked(Date.now()));
    timer = setTimeout(handleTick, MINUTE_MS - (Date.now() % MINUTE_MS));
  }
  handleTick();
  return () => clearTimeout(timer);
};

const watchConnectivity =
  (): AppThunk<() => void> =>
  (dispatch, getState, { services, syncTask }) =>
    services.connectivity.subscribe((isOffline) => {
      const hasReconnected = getState().sync.isOffline && !isOffline;
      dispatch(connectivityChanged({ isOffline }));
      if (hasReconnected) {
        dispatch(baseApi.internalActions.onOnline());
        void syncTask.requestRun();
      }
    });

const watchForeground =
  (): AppThunk<() => void> =>
  (dispatch, _getState, { services, syncTask }) =>
    services.operatingSystem.subscribeToAppState((appState) => {
      const isInForeground = appState === 'active';
      dispatch(clockTicked(Date.now()));
      dispatch(appStateChanged({ isInForeground }));
      if (isInForeground) {
        dispatch(baseApi.internalActions.onFocus());
        void dispatch(checkDeviceTimeZone());
        void syncTask.requestRun();
      }
    });
