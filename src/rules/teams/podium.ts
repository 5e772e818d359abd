import type { Leaderboard, LeaderboardRow, TeamStatus } from '@/store/api/generated';

const PODIUM_SIZE = 3;

/** The podium holds the first three rows that have scored. A tie beyond it keeps its rank in the list. */
export function splitPodium<Entry extends LeaderboardRow>(
  rows: readonly Entry[],
  status: TeamStatus,
) {
  // A member in an earlier time zone can score while the challenge is still upcoming here.
  const podiumRows =
    status === 'upcoming' ? [] : rows.slice(0, PODIUM_SIZE).filter(({ total }) => total > 0);
  return { podiumRows, listRows: rows.slice(podiumRows.length) };
}

/** Joins the pages' rows, with the member's as their `id`. One that moved between pages is kept once. */
export function mergeLeaderboardPages(pages: readonly Pick<Leaderboard, 'rows'>[]) {
  const rowsByMemberId = new Map(
    pages.flatMap(({ rows }) => rows).map((row) => [row.member.id, row]),
  );
  return [...rowsByMemberId].map(([id, row]) => ({ ...row, id }));
}
