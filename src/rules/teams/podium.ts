import type { Leaderboard, LeaderboardRow, TeamStatus } from '@/store/api/generated';

const PODIUM_RANKS = [1, 2, 3];
const MAX_SURNAME_LENGTH = 11;

/**
 * The podium holds the first three rows that have scored. A tie beyond it keeps its rank in the list,
 * and a row that a block hides leaves its position undefined.
 */
export function splitPodium<Entry extends LeaderboardRow>(
  rows: readonly Entry[],
  status: TeamStatus,
) {
  const listRows = [...rows];
  // A member in an earlier time zone can score while the challenge is still upcoming here.
  const podiumRows = PODIUM_RANKS.map((positionRank) => {
    const [row] = listRows;
    const hasPosition = status !== 'upcoming' && row && row.total > 0 && row.rank <= positionRank;
    return hasPosition ? listRows.shift() : undefined;
  });
  return { podiumRows, listRows };
}

/** Splits a name into the podium's lines: its first word, then the rest or, if that is long, an initial. */
export function splitNameLines(displayName: string): string[] {
  const [firstWord = '', ...otherWords] = displayName.trim().split(/\s+/);
  const surname = otherWords.join(' ');
  const [initial] = otherWords.at(-1) ?? '';
  return [firstWord, surname.length > MAX_SURNAME_LENGTH ? `${initial}.` : surname].filter(Boolean);
}

/** Joins the pages' rows, with the member's as their `id`. One that moved between pages is kept once. */
export function mergeLeaderboardPages(pages: readonly Pick<Leaderboard, 'rows'>[]) {
  const rowsByMemberId = new Map(
    pages.flatMap(({ rows }) => rows).map((row) => [row.member.id, row]),
  );
  return [...rowsByMemberId].map(([id, row]) => ({ ...row, id }));
}
