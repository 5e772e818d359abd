import { PILLARS } from '@/rules/pillarDay';
import type { SqlConnection } from '@/services/sqlite';
import type { LocalDate, Streak } from '@/store/api/generated';

/** Within a run of consecutive dates, the day number minus the row number is constant. */
const SELECT_LATEST_RUN = `
  SELECT count(*) AS current, max(count(*)) OVER () AS best, max(id) AS lastDate
  FROM (
    SELECT id, julianday(id) - row_number() OVER (ORDER BY id) AS run_key
    FROM pillar_days WHERE data ->> ?
  )
  GROUP BY run_key ORDER BY lastDate DESC LIMIT 1`;

/** Counts each pillar's streak from the stored days. `current` is its latest run, lapsed or not. */
export async function listStreaks(sql: SqlConnection): Promise<Streak[]> {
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
