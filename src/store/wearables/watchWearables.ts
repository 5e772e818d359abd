import { getRejection } from '../api/problems';
import { selectIsInForeground } from '../member/deviceSlice';
import { selectHasFeature, selectIsMemberLoaded } from '../member/selectors';
import type { RootState } from '../rootReducer';
import { runWhile } from '../runWhile';
import type { AppThunk, MemberStore } from '../store';
import { RetryingTask } from '../sync/retryingTask';
import { selectIsOffline } from '../sync/syncSlice';
import { syncHealthStore } from './healthStore';
import { syncProviders } from './providerLinks';

/** Neither health store can be read from the background. */
const selectCanSync = (state: RootState) =>
  selectIsMemberLoaded(state) &&
  selectHasFeature(state, 'wearables') &&
  selectIsInForeground(state) &&
  !selectIsOffline(state);

/** Syncs every connected source. Resolves to false when that has to be retried. */
export const syncWearables = (): AppThunk<Promise<boolean>> => async (dispatch, getState) => {
  if (!selectCanSync(getState())) {
    return true;
  }
  const results = await Promise.allSettled([
    dispatch(syncHealthStore()),
    dispatch(syncProviders()),
  ]);
  return results.every((result) => result.status === 'fulfilled' || getRejection(result.reason));
};

/** Syncs whenever that becomes possible: on opening, on reconnecting and after an upgrade. */
export function watchWearables(store: MemberStore, sessionSignal: AbortSignal): void {
  const syncTask = new RetryingTask(() => store.dispatch(syncWearables()), sessionSignal);
  runWhile(store, sessionSignal, selectCanSync, () => syncTask.requestRun());
}
