import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { IconTile } from '@/components/ui/IconTile';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import { formatDateRange } from '@/rules/format';
import type { Team } from '@/store/api/generated';
import { describeError } from '@/store/api/problems';
import { selectLocalDate } from '@/store/member/selectors';
import { useJoinTeamMutation } from '@/store/teams/teamsApi';

import { describeTeam, TEAM_METRICS } from './labels';

interface TeamPreviewSheetProps {
  team: Team;
  code: string;
  /** Called after `onClose`. */
  onJoined: () => void;
  onClose: () => void;
}

/** A challenge, and what joining it shows to teammates. */
export function TeamPreviewSheet({ team, code, onJoined, onClose }: TeamPreviewSheetProps) {
  const today = useAppSelector(selectLocalDate);
  const [joinTeam, { error, isLoading }] = useJoinTeamMutation();
  const { icon, unit, explanation } = TEAM_METRICS[team.metric];

  async function handleJoin() {
    const { data: joinedTeam } = await joinTeam({ teamCodeInput: { code } });
    if (joinedTeam) {
      onClose();
      onJoined();
    }
  }

  return (
    <Sheet title={team.name} onClose={onClose}>
      <Column>
        <Text color="foregroundMuted">{describeTeam(team, today)}</Text>
        {team.adminName !== undefined && <Text variant="caption">Run by {team.adminName}</Text>}
      </Column>
      <RowGroup>
        <ListRow
          leading={<IconTile icon={icon} />}
          title={formatDateRange(team.startDate, team.endDate)}
          subtitle={explanation}
        />
        <ListRow
          leading={<IconTile icon="eye-outline" />}
          title="Teammates will see"
          subtitle={`Your name and your total of ${unit}s.`}
        />
        <ListRow
          leading={<IconTile icon="lock-closed-outline" />}
          title="The rest stays private"
          subtitle="Your sets, journal, photos and health data."
        />
      </RowGroup>
      <ErrorText message={error && describeError(error)} />
      <Button
        label={team.isMember ? 'Open leaderboard' : 'Join challenge'}
        isBusy={isLoading}
        onPress={handleJoin}
      />
    </Sheet>
  );
}
