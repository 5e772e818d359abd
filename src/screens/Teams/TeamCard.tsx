import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Landscape } from '@/components/ui/Landscape';
import { Column } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import { formatDate } from '@/rules/format';
import { getElapsedFraction } from '@/rules/teams/schedule';
import type { LeaderboardRow, Team } from '@/store/api/generated';
import { selectLocalDate } from '@/store/member/selectors';
import { CONTROL_RADIUS } from '@/theme/metrics';
import { ACCENT_SCENES } from '@/theme/scenes';

import { describeTeam } from './labels';
import { Podium } from './Podium';

const ART_ASPECT_RATIO = 2.6;

interface TeamCardProps {
  team: Team;
  podiumRows: (LeaderboardRow | undefined)[];
  onPress?: () => void;
}

/** A challenge's name and progress above its podium, or above its dates until it starts. */
export function TeamCard({ team, podiumRows, onPress }: TeamCardProps) {
  const today = useAppSelector(selectLocalDate);
  return (
    <Card onPress={onPress} style={styles.card}>
      <Column gap={2}>
        {team.status === 'finished' && (
          <Text variant="overline" color="achievement">
            Final standings
          </Text>
        )}
        <Text variant="cardTitle" role="heading">
          {team.name}
        </Text>
        <Text variant="caption">{describeTeam(team, today)}</Text>
      </Column>
      {team.status === 'running' && (
        <ProgressBar label="Days elapsed" fraction={getElapsedFraction(team, today)} />
      )}
      {team.status === 'upcoming' ? (
        <>
          <View style={styles.art}>
            <Landscape scene={ACCENT_SCENES.brand} aspectRatio={ART_ASPECT_RATIO} />
          </View>
          <Text color="foregroundMuted">
            The leaderboard opens on {formatDate(team.startDate, 'long')}.
          </Text>
        </>
      ) : (
        <Podium rows={podiumRows} metric={team.metric} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 18 },
  art: { aspectRatio: ART_ASPECT_RATIO, borderRadius: CONTROL_RADIUS, overflow: 'hidden' },
});
