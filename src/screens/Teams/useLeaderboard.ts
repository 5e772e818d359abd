import { useCachedPages } from '@/hooks/useCachedResponse';
import { useAppSelector } from '@/hooks/useStore';
import { mergeLeaderboardPages } from '@/rules/teams/podium';
import { getChallengeStatus } from '@/rules/teams/schedule';
import { selectLocalDate } from '@/store/member/selectors';
import { getLeaderboardKey, useListLeaderboardPagesInfiniteQuery } from '@/store/teams/teamsApi';

/** The loaded or cached ranking of a challenge. `team` is undefined until there is one. */
export function useLeaderboard(teamId: string) {
  const today = useAppSelector(selectLocalDate);
  const query = useListLeaderboardPagesInfiniteQuery(teamId);
  const pages = useCachedPages(getLeaderboardKey(teamId), query.currentData?.pages) ?? [];
  const [firstPage] = pages;
  return {
    query,
    team: firstPage && { ...firstPage.team, status: getChallengeStatus(firstPage.team, today) },
    ownRow: firstPage?.ownRow,
    rows: mergeLeaderboardPages(pages),
  };
}
