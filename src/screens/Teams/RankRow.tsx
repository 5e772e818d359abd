import { StyleSheet } from 'react-native';

import { MemberAvatar } from '@/components/domain/community/MemberAvatar';
import { Row } from '@/components/ui/Layout';
import { Monogram } from '@/components/ui/Monogram';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import type { LeaderboardRow, Team } from '@/store/api/generated';
import { selectUser } from '@/store/member/selectors';

import { describeRank } from './labels';

/** One member of a leaderboard. Before the challenge starts, it has no rank or total. */
export function RankRow({ row, team }: { row: LeaderboardRow; team: Team }) {
  const isOwn = useAppSelector(selectUser).id === row.member.id;
  const name = isOwn ? 'You' : row.member.displayName;
  const color = isOwn ? 'accent' : undefined;
  const hasStarted = team.status !== 'upcoming';
  return (
    <Row
      accessible
      aria-label={hasStarted ? describeRank(row, name, team.metric) : name}
      style={styles.row}
    >
      {hasStarted && (
        <Text
          variant="captionStrong"
          color={color ?? 'foregroundSubtle'}
          isTabular
          style={styles.rank}
        >
          {row.rank}
        </Text>
      )}
      {isOwn ? <Monogram name={row.member.displayName} /> : <MemberAvatar member={row.member} />}
      <Text variant="row" color={color} numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      {hasStarted && (
        <Text variant="row" color={color} isTabular>
          {row.total.toLocaleString()}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 11 },
  rank: { minWidth: 18 },
  name: { flex: 1 },
});
