import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { OnlineTopBar } from '@/components/domain/layout/OnlineTopBar';
import { createPagingProps } from '@/components/domain/layout/pagingProps';
import { PendingScreen } from '@/components/domain/layout/PendingScreen';
import { RowListScreen } from '@/components/domain/layout/RowListScreen';
import { QueryStatus } from '@/components/domain/status/QueryStatus';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import type { ScreenProps } from '@/navigation/routes';
import { formatDateRange } from '@/rules/format';
import { splitPodium } from '@/rules/teams/podium';
import { getProblem } from '@/store/api/problems';
import { CARD_PADDING } from '@/theme/metrics';

import { InviteCard } from './InviteCard';
import { TEAM_METRICS } from './labels';
import { RankRow } from './RankRow';
import { TeamCard } from './TeamCard';
import { TeamMenu } from './TeamMenu';
import { useLeaderboard } from './useLeaderboard';

export function TeamScreen({ navigation, route }: ScreenProps<'Team'>) {
  const { query, team, rows, ownRow } = useLeaderboard(route.params.teamId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (getProblem(query.error)?.code === 'notFound') {
    return (
      <Screen header={<TopBar />}>
        <EmptyView
          title="You’re not in this challenge"
          message="With a current code from its admin, you can join again."
          action={
            <Button label="Join with a code" onPress={() => navigation.replace('JoinTeam')} />
          }
        />
      </Screen>
    );
  }
  if (!team) {
    return <PendingScreen query={query} />;
  }
  const { podiumRows, listRows } = splitPodium(rows, team.status);
  const menuButton = (
    <IconButton
      icon="ellipsis-horizontal"
      label="Challenge options"
      onPress={() => setIsMenuOpen(true)}
    />
  );
  return (
    <>
      <RowListScreen
        header={<OnlineTopBar actions={menuButton} />}
        data={listRows}
        renderRow={(row) => <RankRow row={row} team={team} />}
        {...createPagingProps(query)}
      >
        <QueryStatus query={query} hasContent />
        <TeamCard team={team} podiumRows={podiumRows} />
        {team.code && team.status !== 'finished' && (
          <InviteCard name={team.name} code={team.code} />
        )}
        <Text variant="caption">
          {formatDateRange(team.startDate, team.endDate)}. {TEAM_METRICS[team.metric].explanation}
        </Text>
      </RowListScreen>
      {ownRow && team.status !== 'upcoming' && (
        <BottomBar>
          <View role="group" aria-label="Your rank" style={styles.ownRow}>
            <RankRow row={ownRow} team={team} />
          </View>
        </BottomBar>
      )}
      {isMenuOpen && <TeamMenu team={team} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  ownRow: { paddingHorizontal: CARD_PADDING + 1, marginVertical: -6 },
});
