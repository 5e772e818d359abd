import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useRequestToast } from '@/components/domain/status/useRequestToast';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useAppSelector } from '@/hooks/useStore';
import type { Team } from '@/store/api/generated';
import { selectUser } from '@/store/member/selectors';
import {
  useJoinTeamMutation,
  useRemoveTeamMemberMutation,
  useReplaceTeamCodeMutation,
} from '@/store/teams/teamsApi';

export function TeamMenu({ team, onClose }: { team: Team; onClose: () => void }) {
  const navigation = useNavigation();
  const runRequest = useRequestToast();
  const userId = useAppSelector(selectUser).id;
  const [joinTeam] = useJoinTeamMutation();
  const [replaceCode] = useReplaceTeamCodeMutation();
  const [removeMember] = useRemoveTeamMemberMutation();
  const [step, setStep] = useState<'menu' | 'replaceCode' | 'leave'>('menu');
  const rejoinCode = team.isMember || team.status === 'finished' ? undefined : team.code;

  function rejoinTeam(code: string) {
    onClose();
    runRequest(() => joinTeam({ teamCodeInput: { code } }).unwrap(), `You joined ${team.name}`);
  }

  async function leaveTeam() {
    await removeMember({ id: team.id, userId }).unwrap();
    if (!team.isAdmin && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function openScreen(name: 'TeamEditor' | 'TeamMembers') {
    onClose();
    navigation.navigate(name, { team });
  }

  if (step === 'replaceCode') {
    return (
      <ConfirmationSheet
        title="Replace the invite code?"
        message="The current code stops working. Everyone who has joined stays in."
        confirmLabel="Replace code"
        isDestructive={false}
        onConfirm={() =>
          runRequest(() => replaceCode({ id: team.id }).unwrap(), 'The new code is ready')
        }
        onClose={onClose}
      />
    );
  }
  if (step === 'leave') {
    return (
      <ConfirmationSheet
        title="Leave this challenge?"
        message={`Your name and total leave the leaderboard. ${team.isAdmin ? 'You still manage the challenge.' : 'Your own history stays as it is.'}`}
        confirmLabel="Leave"
        onConfirm={() => runRequest(leaveTeam, `You left ${team.name}`)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={team.name} onClose={onClose}>
      {team.isAdmin && (
        <RowGroup>
          <ListRow
            leading={<IconTile icon="create-outline" />}
            title="Edit challenge"
            onPress={() => openScreen('TeamEditor')}
          />
          <ListRow
            leading={<IconTile icon="people-outline" />}
            title="Manage members"
            onPress={() => openScreen('TeamMembers')}
          />
          {team.status !== 'finished' && (
            <ListRow
              leading={<IconTile icon="key-outline" />}
              title="Replace invite code"
              onPress={() => setStep('replaceCode')}
            />
          )}
        </RowGroup>
      )}
      {rejoinCode !== undefined && (
        <RowGroup>
          <ListRow
            leading={<IconTile icon="enter-outline" />}
            title="Join challenge"
            onPress={() => rejoinTeam(rejoinCode)}
          />
        </RowGroup>
      )}
      {team.isMember && (
        <RowGroup>
          <ListRow
            leading={<IconTile icon="exit-outline" color="danger" />}
            title="Leave challenge"
            titleColor="danger"
            onPress={() => setStep('leave')}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
