import { formatClock } from '@/rules/format';

import { useSecondsUntil } from './useSecondsUntil';

/** The running time since `startedAtMs`, for use inside a `Text`. Only this part re-renders. */
export function ElapsedTime({ startedAtMs }: { startedAtMs: number }) {
  return formatClock(-useSecondsUntil(startedAtMs));
}
