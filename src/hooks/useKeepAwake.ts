import { useEffect, useId } from 'react';

import { useServices } from './useServices';

/** Keeps the screen on while the calling component is mounted and `isEnabled` is true. */
export function useKeepAwake(isEnabled = true): void {
  const { keepAwake } = useServices();
  const tag = useId();
  useEffect(
    () => (isEnabled ? keepAwake.acquireLock(tag) : undefined),
    [keepAwake, tag, isEnabled],
  );
}
