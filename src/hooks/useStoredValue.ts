import type { StoredValueKey } from '@/database/storedValues';
import { useGetStoredValueQuery } from '@/store/storedValues';

/** Returns undefined until the value is read, and null when none is stored. */
export function useStoredValue<Value>(key: StoredValueKey<Value>): Value | null | undefined {
  return useStoredValueQuery(key).value;
}

/** For a screen that waits for the value, and so has to show a failed read. */
export function useStoredValueQuery<Value>(key: StoredValueKey<Value>) {
  const { currentData, error, isFetching, refetch } = useGetStoredValueQuery(key);
  return { value: currentData as Value | null | undefined, error, isFetching, refetch };
}
