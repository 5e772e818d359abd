import { listWeekDates } from '@/rules/localDate';
import type { SqlConnection } from '@/services/sqlite';
import type { LocalDate, SpiritPractice } from '@/store/api/generated';

import { queryRecords, type Table } from '../table';

export const spiritPracticesTable: Table<SpiritPractice> = {
  name: 'spirit_practices',
  getId: (practice) => practice.id,
  toColumns: (practice) => ({
    local_date: practice.localDate,
    started_at_ms: Date.parse(practice.startedAt),
    played_sec: practice.playedSec,
  }),
};

interface PracticeDay {
  localDate: LocalDate;
  playedSec: number;
}

interface PracticeTotals {
  practiceCount: number;
  totalSec: number;
}

interface PracticeSummary extends PracticeTotals {
  weekSec: number;
  /** Monday to Sunday. */
  week: PracticeDay[];
}

/** Returns the latest `rowCount` practices, newest first. */
export function listPractices(sql: SqlConnection, rowCount: number): Promise<SpiritPractice[]> {
  return queryRecords(
    sql,
    'SELECT data FROM spirit_practices ORDER BY local_date DESC, started_at_ms DESC LIMIT ?',
    [rowCount],
  );
}

/** Returns the time saved under `practiceIds`. An id without a practice adds nothing. */
export async function sumPlayedSec(sql: SqlConnection, practiceIds: string[]): Promise<number> {
  const row = await sql.getFirstAsync<{ playedSec: number }>(
    `SELECT total(played_sec) AS playedSec FROM spirit_practices
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(practiceIds)],
  );
  return row?.playedSec ?? 0;
}

export async function summarizePractices(
  sql: SqlConnection,
  today: LocalDate,
): Promise<PracticeSummary> {
  const totals = await sql.getFirstAsync<PracticeTotals>(
    'SELECT count(*) AS practiceCount, total(played_sec) AS totalSec FROM spirit_practices',
    [],
  );
  const week = await sql.getAllAsync<PracticeDay>(
    `SELECT day.value AS localDate, total(played_sec) AS playedSec
     FROM json_each(?) AS day LEFT JOIN spirit_practices ON local_date = day.value
     GROUP BY day.value ORDER BY day.value`,
    [JSON.stringify(listWeekDates(today))],
  );
  const weekSec = week.reduce((sum, day) => sum + day.playedSec, 0);
  return { practiceCount: 0, totalSec: 0, ...totals, weekSec, week };
}
