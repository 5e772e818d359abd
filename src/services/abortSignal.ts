/** Resolves when `signal` aborts, or after `timeoutMs` if that is given and comes first. */
export function waitForAbort(signal: AbortSignal, timeoutMs?: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = timeoutMs === undefined ? undefined : setTimeout(endWait, timeoutMs);
    function endWait() {
      clearTimeout(timer);
      signal.removeEventListener('abort', endWait);
      resolve();
    }
    signal.addEventListener('abort', endWait);
    if (signal.aborted) {
      endWait();
    }
  });
}
