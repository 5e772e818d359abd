import { PILLARS } from '@/rules/pillarDay';
import type { SqlConnection } from '@/services/sqlite';
import type { LocalDate, Streak } from '@/store/api/generated';

import { readStoredValue, writeStoredValue, type StoredValueKey } from '../storedValues';

/** The triggers of `STREAKS_MIGRATION` delete this value when a day changes. */
const STREAKS_KEY: StoredValueKey<Streak[]> = { scope: 'cache', name: 'streaks' };

/** Within a run of consecutive dates, the day number minus the row number is constant. */
const SELECT_LATEST_RUN = `
  SELECT count(*) AS current, max(count(*)) OVER () AS best, max(id) AS lastDate
  FROM (
    SELECT id, julianday(id) - row_number() OVER (ORDER BY id) AS run_key
    FROM pillar_days WHERE data ->> ?
  )
  GROUP BY run_key ORDER BY lastDate DESC LIMIT 1`;

async function countStreaks(sql: SqlConnection): Promise<Streak[]> {
  const streaks: Streak[] = [];
  for (const pillar of PILLARS) {
    const run = await sql.getFirstAsync<{ current: number; best: number; lastDate: LocalDate }>(
      SELECT_LATEST_RUN,
      [`${pillar}Done`],
    );
    streaks.push({ pillar, current: 0, best: 0, ...run });
  }
  return streaks;
}

/**
 * Lists each pillar's streak over the stored days. `current` is its latest run, lapsed or not. The
 * result is cached, so that a start does not read the whole history.
 */
export async function listStreaks(sql: SqlConnection): Promise<Streak[]> {
  const cachedStreaks = await readStoredValue(sql, STREAKS_KEY);
  if (cachedStreaks) {
    return cachedStreaks;
  }
  const streaks = await countStreaks(sql);
  await writeStoredValue(sql, STREAKS_KEY, streaks);
  return streaks;
}
