import { getRandomValues } from 'expo-crypto';
import { v7 } from 'uuid';

/** Version 7 starts with the time, so the sets of a workout share their pages in every index. */
export function createUuid(): string {
  return v7({ random: getRandomValues(new Uint8Array(16)) });
}
