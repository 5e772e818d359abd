import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { TabHeader } from '@/components/domain/layout/TabHeader';
import { QueryStatus } from '@/components/domain/status/QueryStatus';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { useCachedResponse } from '@/hooks/useCachedResponse';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { describeSchedule, getChallengeStatus, sortByStatus } from '@/rules/teams/schedule';
import type { TeamStatus } from '@/store/api/generated';
import { refetchStaleData } from '@/store/live/liveEvents';
import { selectLocalDate, selectUser } from '@/store/member/selectors';
import { TEAMS_KEY, useListTeamsQuery } from '@/store/teams/teamsApi';

import { ChallengeSkeleton, FeaturedChallenge } from './FeaturedChallenge';

const STATUS_ICONS: Record<TeamStatus, IconName> = {
  running: 'podium-outline',
  upcoming: 'calendar-outline',
  finished: 'flag-outline',
};

/** The Teams section of the Community tab. `title` scrolls with it. */
export function TeamsOverview({ title }: { title: ReactNode }) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const today = useAppSelector(selectLocalDate);
  const isAdmin = useAppSelector(selectUser).role === 'admin';
  const query = useListTeamsQuery();
  const teams = useCachedResponse(TEAMS_KEY, query.data);
  const [featuredTeam, ...otherTeams] = sortByStatus(teams ?? [], today);

  function refreshTeams() {
    dispatch(refetchStaleData({ type: 'team' }));
    return query.refetch();
  }

  return (
    <Screen header={<TabHeader />} onRefresh={refreshTeams}>
      {title}
      <QueryStatus
        query={query}
        hasContent={teams !== undefined}
        skeleton={<ChallengeSkeleton />}
      />
      {teams?.length === 0 && (
        <EmptyView
          title="Practise together"
          message="Join a challenge with the code from your team admin."
        />
      )}
      {featuredTeam && <FeaturedChallenge teamId={featuredTeam.id} />}
      {otherTeams.length > 0 && (
        <RowGroup label="Your other challenges">
          {otherTeams.map((team) => (
            <ListRow
              key={team.id}
              leading={<IconTile icon={STATUS_ICONS[getChallengeStatus(team, today)]} />}
              title={team.name}
              subtitle={describeSchedule(team, today)}
              onPress={() => navigation.navigate('Team', { teamId: team.id })}
            />
          ))}
        </RowGroup>
      )}
      {teams && (
        <Column gap={8}>
          <Button
            label="Join with a code"
            icon="key-outline"
            onPress={() => navigation.navigate('JoinTeam')}
          />
          {isAdmin && (
            <Button
              variant="outlined"
              label="Create a challenge"
              icon="add"
              onPress={() => navigation.navigate('TeamEditor', {})}
            />
          )}
        </Column>
      )}
    </Screen>
  );
}
