import type { StoredValueKey } from '@/database/storedValues';
import { useGetStoredValueQuery } from '@/store/storedValues';

/** Returns undefined until the value is read, and null when none is stored. */
export function useStoredValue<Value>(key: StoredValueKey<Value>): Value | null | undefined {
  return useGetStoredValueQuery(key).currentData as Value | null | undefined;
}
