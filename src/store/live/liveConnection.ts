import { waitForAbort } from '@/services/abortSignal';

import type { LiveEvent } from '../api/generated';
import { sendRequest } from '../api/sendRequest';
import { selectIsInForeground } from '../member/deviceSlice';
import type { RootState } from '../rootReducer';
import { runWhile } from '../runWhile';
import type { AppThunk, MemberStore } from '../store';
import { computeRetryDelayMs } from '../sync/retryingTask';
import { selectIsOffline } from '../sync/syncSlice';
import { refetchStaleData } from './liveEvents';

const UNAUTHENTICATED_CLOSE_CODE = 4401;

const selectIsOnlineInForeground = (state: RootState) =>
  selectIsInForeground(state) && !selectIsOffline(state);

/** Keeps the WebSocket open while the app is online and in the foreground. */
export function watchLiveEvents(store: MemberStore, sessionSignal: AbortSignal): void {
  runWhile(store, sessionSignal, selectIsOnlineInForeground, (signal) =>
    store.dispatch(maintainConnection(signal)),
  );
}

const maintainConnection =
  (signal: AbortSignal): AppThunk =>
  async (dispatch, _getState, { httpClient, services, syncTask }) => {
    let failureCount = 0;
    while (!signal.aborted) {
      const closeCode = await services.webSockets.receiveMessages({
        url: `${services.apiUrl.replace(/^http/, 'ws')}/live`,
        firstMessage: JSON.stringify({ accessToken: httpClient.credentials.accessToken }),
        onMessage(message) {
          failureCount = 0;
          const event = JSON.parse(message) as LiveEvent;
          dispatch(refetchStaleData(event));
          if (event.type === 'coaching') {
            // An assigned routine and a changed tier are synced records.
            void syncTask.requestRun();
          }
        },
        signal,
      });
      if (closeCode === UNAUTHENTICATED_CLOSE_CODE) {
        // The HTTP client refreshes the token or ends the session. If it fails, the loop repeats it.
        await Promise.allSettled([dispatch(sendRequest({ url: '/me' }))]);
      }
      failureCount += 1;
      await waitForAbort(signal, computeRetryDelayMs(failureCount));
    }
  };
