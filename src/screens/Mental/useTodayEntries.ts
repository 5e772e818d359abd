import { useAppSelector } from '@/hooks/useStore';
import type { JournalEntry } from '@/store/api/generated';
import { useListEntriesOnDateQuery } from '@/store/journal/queries';
import { selectLocalDate } from '@/store/member/selectors';

/** Newest first. */
export function useTodayEntries(): JournalEntry[] {
  return useListEntriesOnDateQuery(useAppSelector(selectLocalDate)).currentData ?? [];
}
