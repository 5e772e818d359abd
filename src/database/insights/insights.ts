import type { Measurements } from '@/rules/insights/comparisons';
import { createEmptyPillarDay } from '@/rules/pillarDay';
import type { SqlConnection } from '@/services/sqlite';
import type { LocalDate, SpiritPractice } from '@/store/api/generated';

import { findCheckIn } from '../days/checkIns';
import type { DateRange } from '../days/pillarDays';
import { listEntriesOnDate } from '../journal/journalEntries';
import { readRecord } from '../records';
import { listRecoveryDays } from '../recovery/recoveryDays';
import { queryRecords } from '../table';
import { findChallengeCompletion } from '../training/challengeCompletions';
import { listWorkoutsInRange } from '../training/workouts';

export async function readMeasurements(
  sql: SqlConnection,
  range: DateRange,
): Promise<Measurements> {
  return {
    ratings: await sql.getAllAsync(
      `SELECT local_date AS localDate, data ->> 'mood' AS mood, data ->> 'energy' AS energy
       FROM check_ins WHERE kind = 'daily' AND local_date BETWEEN ? AND ?`,
      [range.firstDate, range.lastDate],
    ),
    recoveryDays: await listRecoveryDays(sql, range),
    workouts: await listWorkoutsInRange(sql, range),
  };
}

export type DayRecords = Awaited<ReturnType<typeof readDayRecords>>;

/** Reads everything that belongs to one date. Lists are oldest first. */
export async function readDayRecords(sql: SqlConnection, localDate: LocalDate) {
  const range = { firstDate: localDate, lastDate: localDate };
  return {
    pillarDay: (await readRecord(sql, 'pillarDays', localDate)) ?? createEmptyPillarDay(localDate),
    workouts: (await listWorkoutsInRange(sql, range)).reverse(),
    challengeCompletion: await findChallengeCompletion(sql, localDate),
    entries: (await listEntriesOnDate(sql, localDate)).reverse(),
    practices: await queryRecords<SpiritPractice>(
      sql,
      'SELECT data FROM spirit_practices WHERE local_date = ? ORDER BY started_at_ms',
      [localDate],
    ),
    checkIn: await findCheckIn(sql, { kind: 'daily', localDate }),
    recoveryDay: (await listRecoveryDays(sql, range))[0],
  };
}
