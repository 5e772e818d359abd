import type { RootState } from './rootReducer';
import type { MemberStore } from './store';

/** Calls `listener` whenever the result of one of `selectors` changes, until `signal` aborts. */
export function subscribeToChanges(
  store: MemberStore,
  signal: AbortSignal,
  selectors: readonly ((state: RootState) => unknown)[],
  listener: () => void,
): void {
  let state = store.getState();
  const unsubscribe = store.subscribe(() => {
    const previousState = state;
    state = store.getState();
    if (selectors.some((select) => select(state) !== select(previousState))) {
      listener();
    }
  });
  signal.addEventListener('abort', unsubscribe);
}
