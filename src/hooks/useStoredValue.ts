import { useId } from 'react';

import type { StoredValueKey } from '@/database/storedValues';
import { useGetInitialValueQuery, useGetStoredValueQuery } from '@/store/storedValues';

/** Returns undefined until the value is read, and null when none is stored. */
export function useStoredValue<Value>(key: StoredValueKey<Value>): Value | null | undefined {
  return useStoredValueQuery(key).value;
}

/** For a screen that waits for the value, and so has to show a failed read. */
export function useStoredValueQuery<Value>(key: StoredValueKey<Value>) {
  const { currentData, error, isFetching, refetch } = useGetStoredValueQuery(key);
  return { value: currentData as Value | null | undefined, error, isFetching, refetch };
}

/**
 * Reads the draft that a form starts from, once. The value of `useStoredValue` trails the last
 * keystrokes, and a form that started from it would overwrite them.
 */
export function useInitialDraftQuery<Draft>(key: StoredValueKey<Draft>) {
  const { currentData, ...query } = useGetInitialValueQuery({ ...key, formId: useId() });
  return { ...query, draft: currentData as Draft | null | undefined };
}
