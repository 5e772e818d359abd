import { useState } from 'react';

import { useServices } from './useServices';

/** Returns a function that gives equal `content` the same id, so that a retry creates nothing twice. */
export function useRequestIds() {
  const { createUuid } = useServices();
  const [idsByContent] = useState(() => new Map<string, string>());

  return function getRequestId(content: unknown): string {
    const key = JSON.stringify(content);
    const id = idsByContent.get(key) ?? createUuid();
    idsByContent.set(key, id);
    return id;
  };
}
