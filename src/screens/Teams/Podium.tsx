import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Layout';
import { Monogram } from '@/components/ui/Monogram';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import type { LeaderboardRow, TeamMetric } from '@/store/api/generated';
import { selectUser } from '@/store/member/selectors';
import { toTint } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeScope';

import { describeRank, formatTeamTotal } from './labels';
import { PodiumName } from './PodiumName';

/** By rank, so that members who share a rank stand equally high. */
const STEP_HEIGHTS = [88, 62, 44];

/** In order of rank, which is how a screen reader visits them. `left` puts the winner in the middle. */
const POSITIONS = [
  { color: 'achievement', left: '33.33%' },
  { color: 'mental', left: '-33.33%' },
  { color: 'spirit', left: 0 },
] as const;

interface PodiumProps {
  /** By position. A vacant one is undefined. */
  rows: (LeaderboardRow | undefined)[];
  metric: TeamMetric;
}

export function Podium({ rows, metric }: PodiumProps) {
  const { colors } = useTheme();
  const userId = useAppSelector(selectUser).id;
  return (
    <Row gap={0} style={styles.podium}>
      {POSITIONS.map(({ color, left }, index) => {
        const row = rows[index];
        const rank = row?.rank ?? index + 1;
        const name = row?.member.id === userId ? 'You' : (row?.member.displayName ?? '');
        const stepStyle = {
          height: STEP_HEIGHTS[rank - 1],
          backgroundColor: toTint(colors[color]),
        };
        return (
          <View
            key={color}
            accessible
            aria-label={row ? describeRank(row, name, metric) : `Rank ${rank}, nobody shown`}
            style={[styles.position, { left }]}
          >
            {row ? (
              <>
                <Monogram name={row.member.displayName} size={44} color={color} />
                <PodiumName name={name} />
                <Text
                  variant="caption"
                  maxFontSizeMultiplier={1.15}
                  isCentered
                  style={styles.total}
                >
                  {formatTeamTotal(row.total, metric)}
                </Text>
              </>
            ) : (
              <View style={[styles.emptyPosition, { borderColor: toTint(colors[color], 0.4) }]} />
            )}
            <View style={[styles.step, stepStyle]}>
              <Text variant="cardTitle" color={color} allowFontScaling={false}>
                {rank}
              </Text>
            </View>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  podium: { alignItems: 'flex-end', marginHorizontal: -4 },
  position: { width: '33.33%', alignItems: 'center', gap: 2, paddingHorizontal: 4 },
  total: { alignSelf: 'stretch', marginHorizontal: -4 },
  emptyPosition: {
    width: 44,
    height: 44,
    borderRadius: 22,
    borderWidth: 1.5,
    borderStyle: 'dashed',
  },
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    marginTop: 4,
  },
});
