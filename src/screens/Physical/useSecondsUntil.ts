import { useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 250;

function subscribeToClock(listener: () => void): () => void {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Returns the whole seconds until `timeMs`, negative after it, and re-renders once a second. */
export function useSecondsUntil(timeMs: number): number {
  return useSyncExternalStore(subscribeToClock, () => Math.ceil((timeMs - Date.now()) / 1000));
}
