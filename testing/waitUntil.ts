import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const TIMEOUT_MS = 20_000;

/** Polls `isDone`, for background work that no promise reports. */
export async function waitUntil(isDone: () => unknown): Promise<void> {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  while (!(await isDone())) {
    if (performance.now() > deadlineMs) {
      throw new Error(`isDone was false for ${TIMEOUT_MS} ms: ${isDone}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
