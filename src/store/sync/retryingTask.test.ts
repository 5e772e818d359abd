import { computeRetryDelayMs, RetryingTask } from './retryingTask';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a failed attempt repeats until one succeeds', async () => {
  const runAttempt = jest.fn(async () => runAttempt.mock.calls.length === 3);

  await new RetryingTask(runAttempt, new AbortController().signal).requestRun();
  await jest.runAllTimersAsync();

  expect(runAttempt).toHaveBeenCalledTimes(3);
});

test('requests during an attempt share one further attempt', async () => {
  const runAttempt = jest.fn(async () => true);
  const task = new RetryingTask(runAttempt, new AbortController().signal);

  await Promise.all([task.requestRun(), task.requestRun(), task.requestRun()]);

  expect(runAttempt).toHaveBeenCalledTimes(2);
});

test('aborting cancels the retry', async () => {
  const controller = new AbortController();
  await new RetryingTask(async () => false, controller.signal).requestRun();

  controller.abort();

  expect(jest.getTimerCount()).toBe(0);
});

test('the delay never exceeds a minute', () => {
  expect(computeRetryDelayMs(5000)).toBeLessThanOrEqual(60_000);
});
