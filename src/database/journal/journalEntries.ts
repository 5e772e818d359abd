import type { JournalEntry } from '@/store/api/generated';

import type { Table } from '../table';

export const journalEntriesTable: Table<JournalEntry> = {
  name: 'journal_entries',
  getId: (entry) => entry.id,
  toColumns: (entry) => ({
    local_date: entry.localDate,
    created_at_ms: Date.parse(entry.createdAt),
  }),
};
