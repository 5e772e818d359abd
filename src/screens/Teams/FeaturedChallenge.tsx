import { useNavigation } from '@react-navigation/native';

import { QueryStatus } from '@/components/domain/status/QueryStatus';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { SkeletonBlock, SkeletonRows } from '@/components/ui/Skeleton';
import { splitPodium } from '@/rules/teams/podium';
import { CARD_RADIUS } from '@/theme/metrics';

import { RankRow } from './RankRow';
import { TeamCard } from './TeamCard';
import { useLeaderboard } from './useLeaderboard';

const PREVIEW_ROW_COUNT = 3;

/** The podium of a challenge, the next few rows and the member's own. */
export function FeaturedChallenge({ teamId }: { teamId: string }) {
  const navigation = useNavigation();
  const { query, team, rows, ownRow } = useLeaderboard(teamId);
  if (!team) {
    return <QueryStatus query={query} hasContent={false} skeleton={<ChallengeSkeleton />} />;
  }
  const { podiumRows, listRows } = splitPodium(rows, team.status);
  const previewRows = listRows.slice(0, PREVIEW_ROW_COUNT);
  const isOwnRowShown = [...podiumRows, ...previewRows].some(
    (row) => row?.member.id === ownRow?.member.id,
  );
  const openTeam = () => navigation.navigate('Team', { teamId });
  return (
    <>
      <TeamCard team={team} podiumRows={podiumRows} onPress={openTeam} />
      <RowGroup>
        {previewRows.map((row) => (
          <RankRow key={row.member.id} row={row} team={team} />
        ))}
        {ownRow && !isOwnRowShown && <RankRow row={ownRow} team={team} />}
        <Button variant="text" isCompact label="Full leaderboard" onPress={openTeam} />
      </RowGroup>
    </>
  );
}

export function ChallengeSkeleton() {
  return (
    <>
      <SkeletonBlock height={286} borderRadius={CARD_RADIUS} />
      <SkeletonRows />
    </>
  );
}
