import { readStoredValue, writeStoredValue, type StoredValueKey } from '@/database/storedValues';

import type { BodyPart, LocalDate } from '../api/generated';
import type { LocalWrite } from '../sync/localWrite';

/** Holds one date, so that the parts no longer apply on the next day. */
export const TEMPORARY_INJURIES_KEY: StoredValueKey<Record<LocalDate, BodyPart[]>> = {
  scope: 'draft',
  name: 'temporaryInjuries',
};

export async function addTemporaryInjury(write: LocalWrite, part: BodyPart): Promise<void> {
  const { localDate } = write.timestamp;
  const partsByDate = await readStoredValue(write.sql, TEMPORARY_INJURIES_KEY);
  const parts = new Set(partsByDate?.[localDate]).add(part);
  await writeStoredValue(write.sql, TEMPORARY_INJURIES_KEY, { [localDate]: [...parts] });
}
