import { DEFAULT_TITLES } from '@/rules/journal';
import { normalizeSearchText } from '@/rules/searchText';
import type { SqlConnection } from '@/services/sqlite';
import type { JournalEntry, LocalDate } from '@/store/api/generated';

import { queryRecords, type Table } from '../table';

export const ENTRY_PAGE_SIZE = 50;

const NEWEST_FIRST = 'ORDER BY local_date DESC, created_at_ms DESC, id DESC';

export const journalEntriesTable: Table<JournalEntry> = {
  name: 'journal_entries',
  getId: (entry) => entry.id,
  toColumns: (entry) => ({
    kind: entry.kind,
    prompt_id: entry.promptId ?? null,
    local_date: entry.localDate,
    created_at_ms: Date.parse(entry.createdAt),
    search_text: normalizeSearchText(`${entry.title ?? DEFAULT_TITLES[entry.kind]}\n${entry.body}`),
  }),
};

/** Bases an entry's unsent text on `revision`, which its next edit then sends as `baseRevision`. */
export async function rebaseJournalEntry(
  sql: SqlConnection,
  entryId: string,
  revision: number,
): Promise<void> {
  await sql.runAsync(
    `UPDATE journal_entries SET data = json_set(data, '$.revision', CAST(? AS INTEGER))
     WHERE id = ? AND id IN (SELECT record_id FROM operations)`,
    [revision, entryId],
  );
}

/** Returns one page of the entries that contain every normalized term in `terms`, newest first. */
export function listJournalEntries(
  sql: SqlConnection,
  terms: readonly string[],
  pageIndex = 0,
): Promise<JournalEntry[]> {
  const conditions = ['TRUE', ...terms.map(() => 'instr(search_text, ?)')];
  return queryRecords(
    sql,
    `SELECT data FROM journal_entries WHERE ${conditions.join(' AND ')}
     ${NEWEST_FIRST} LIMIT ? OFFSET ?`,
    [...terms, ENTRY_PAGE_SIZE, pageIndex * ENTRY_PAGE_SIZE],
  );
}

export function listEntriesOnDate(sql: SqlConnection, date: LocalDate): Promise<JournalEntry[]> {
  const query = `SELECT data FROM journal_entries WHERE local_date = ? ${NEWEST_FIRST}`;
  return queryRecords(sql, query, [date]);
}

export interface MindsetResponse {
  exerciseId: string;
  entryId: string;
  localDate: LocalDate;
}

/** Returns the latest response to each answered exercise. */
export function listMindsetResponses(sql: SqlConnection): Promise<MindsetResponse[]> {
  // With max(), SQLite takes the other columns from the row that holds the maximum.
  return sql.getAllAsync(
    `SELECT prompt_id AS exerciseId, id AS entryId, local_date AS localDate, max(created_at_ms)
     FROM journal_entries WHERE kind = 'mindset' GROUP BY prompt_id`,
    [],
  );
}
