import { useEffect } from 'react';

import type { StoredValueKey } from '@/database/storedValues';
import { saveStoredValue } from '@/store/storedValues';

import { useAppDispatch } from './useStore';
import { useStoredValue } from './useStoredValue';

/** Stores each `response` under `key`, and returns the stored one while there is none, as offline. */
export function useCachedResponse<Value>(
  key: StoredValueKey<Value>,
  response: Value | undefined,
): Value | undefined {
  const dispatch = useAppDispatch();
  const storedResponse = useStoredValue(key);
  const { scope, name } = key;
  useEffect(() => {
    if (response !== undefined) {
      dispatch(saveStoredValue<Value>({ scope, name }, response)).catch((error: unknown) =>
        console.error(`caching ${name} failed`, error),
      );
    }
  }, [dispatch, scope, name, response]);
  return response ?? storedResponse ?? undefined;
}

/** Like `useCachedResponse`, for the pages of an infinite query. Only the first is stored. */
export function useCachedPages<Page>(
  key: StoredValueKey<Page>,
  pages: Page[] | undefined,
): Page[] | undefined {
  const firstPage = useCachedResponse(key, pages?.[0]);
  return pages ?? (firstPage === undefined ? undefined : [firstPage]);
}
