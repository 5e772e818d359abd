const BASE_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Doubles with each failure up to a minute, with up to 50% jitter between devices. */
export function computeRetryDelayMs(failureCount: number): number {
  const ceilingMs = Math.min(BASE_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return ceilingMs * (0.5 + Math.random() / 2);
}

/** Runs one attempt at a time, and repeats a failed one with backoff until `signal` aborts. */
export class RetryingTask {
  private currentRun: Promise<void> | null = null;
  private isRunRequested = false;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** `runAttempt` resolves to false when it has to be repeated, and never rejects. */
  constructor(
    private readonly runAttempt: () => Promise<boolean>,
    private readonly signal: AbortSignal,
  ) {
    signal.addEventListener('abort', () => clearTimeout(this.retryTimer));
  }

  /** Resolves after an attempt that started after this call, whether or not it succeeded. */
  requestRun(): Promise<void> {
    if (this.signal.aborted) {
      return Promise.resolve();
    }
    this.isRunRequested = true;
    this.currentRun ??= this.runRequestedAttempts();
    return this.currentRun;
  }

  private async runRequestedAttempts(): Promise<void> {
    clearTimeout(this.retryTimer);
    while (this.isRunRequested && !this.signal.aborted) {
      this.isRunRequested = false;
      this.failureCount = (await this.runAttempt()) ? 0 : this.failureCount + 1;
    }
    this.currentRun = null;
    if (this.failureCount > 0 && !this.signal.aborted) {
      this.retryTimer = setTimeout(() => this.requestRun(), computeRetryDelayMs(this.failureCount));
    }
  }
}
