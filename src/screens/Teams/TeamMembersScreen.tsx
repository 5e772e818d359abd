import { useState } from 'react';

import { MemberRow } from '@/components/domain/community/MemberRow';
import { OnlineTopBar } from '@/components/domain/layout/OnlineTopBar';
import { createPagingProps } from '@/components/domain/layout/pagingProps';
import { RowListScreen } from '@/components/domain/layout/RowListScreen';
import { QueryStatus } from '@/components/domain/status/QueryStatus';
import { useRequestToast } from '@/components/domain/status/useRequestToast';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { EmptyView } from '@/components/ui/EmptyView';
import { LandscapeCard } from '@/components/ui/LandscapeCard';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import type { Author } from '@/store/api/generated';
import { selectLocalDate, selectUser } from '@/store/member/selectors';
import { useRemoveTeamMemberMutation } from '@/store/teams/teamsApi';
import { ACCENT_SCENES } from '@/theme/scenes';

import { InviteCard } from './InviteCard';
import { describeTeam, formatTeamTotal } from './labels';
import { useLeaderboard } from './useLeaderboard';

export function TeamMembersScreen({ route }: ScreenProps<'TeamMembers'>) {
  const runRequest = useRequestToast();
  const userId = useAppSelector(selectUser).id;
  const today = useAppSelector(selectLocalDate);
  const { query, rows, team: loadedTeam } = useLeaderboard(route.params.team.id);
  const team = loadedTeam ?? route.params.team;
  const [removeMember] = useRemoveTeamMemberMutation();
  const [selectedMember, setSelectedMember] = useState<Author | null>(null);
  const handleRemove = ({ id, displayName }: Author) =>
    runRequest(
      () => removeMember({ id: team.id, userId: id }).unwrap(),
      `${displayName} is removed`,
    );
  return (
    <>
      <RowListScreen
        header={<OnlineTopBar />}
        data={rows}
        renderRow={({ member, total }) => (
          <MemberRow
            member={member}
            subtitle={`${member.id === userId ? 'You · ' : ''}${formatTeamTotal(total, team.metric)}`}
            action={
              member.id === userId
                ? undefined
                : { label: 'Remove', onPress: () => setSelectedMember(member) }
            }
          />
        )}
        {...createPagingProps(query)}
      >
        <ScreenTitle title="Members" />
        <LandscapeCard scene={ACCENT_SCENES.brand} aspectRatio={4.2}>
          <Text variant="cardTitle">{team.name}</Text>
          <Text variant="caption">{describeTeam(team, today)}</Text>
        </LandscapeCard>
        {team.code && team.status !== 'finished' && (
          <InviteCard name={team.name} code={team.code} />
        )}
        <QueryStatus query={query} hasContent={loadedTeam !== undefined} />
        {loadedTeam && rows.length === 0 && (
          <EmptyView
            title="Nobody has joined"
            message="Share the invite code to bring your team in."
          />
        )}
      </RowListScreen>
      {selectedMember && (
        <ConfirmationSheet
          title={`Remove ${selectedMember.displayName}?`}
          message="They leave the leaderboard. Replace the invite code too if they shouldn’t join again."
          confirmLabel="Remove"
          onConfirm={() => handleRemove(selectedMember)}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </>
  );
}
