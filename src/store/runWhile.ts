import type { RootState } from './rootReducer';
import type { MemberStore } from './store';

/** Starts a task whenever `selectCondition` becomes true, and aborts it when that or the session ends. */
export function runWhile(
  store: MemberStore,
  sessionSignal: AbortSignal,
  selectCondition: (state: RootState) => boolean,
  runTask: (signal: AbortSignal) => Promise<void>,
): void {
  let controller: AbortController | null = null;
  function updateTask() {
    if (sessionSignal.aborted || !selectCondition(store.getState())) {
      controller?.abort();
      controller = null;
    } else if (!controller) {
      controller = new AbortController();
      void runTask(controller.signal);
    }
  }
  sessionSignal.addEventListener('abort', store.subscribe(updateTask));
  sessionSignal.addEventListener('abort', updateTask);
  updateTask();
}
