import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Layout';
import { Monogram } from '@/components/ui/Monogram';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import { splitNameLines } from '@/rules/teams/podium';
import type { LeaderboardRow, TeamMetric } from '@/store/api/generated';
import { selectUser } from '@/store/member/selectors';
import { toTint } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeScope';

import { describeRank, formatTeamTotal } from './labels';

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
                <Text variant="caption" maxFontSizeMultiplier={1.3} isCentered>
                  {formatTeamTotal(row.total, metric)}
                </Text>
              </>
            ) : (
              <View style={[styles.vacancy, { borderColor: toTint(colors[color], 0.4) }]} />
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

/** Each line shrinks and then truncates, since wrapping would break a long name in the middle. */
function PodiumName({ name }: { name: string }) {
  return (
    <View style={styles.name}>
      {splitNameLines(name).map((line, index) => (
        <Text
          key={index}
          variant="label"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.8}
          maxFontSizeMultiplier={1.3}
          isCentered
        >
          {line}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  podium: { alignItems: 'flex-end', marginHorizontal: -4 },
  position: { width: '33.33%', alignItems: 'center', gap: 2, paddingHorizontal: 4 },
  name: { alignSelf: 'stretch', marginHorizontal: -2 },
  vacancy: { width: 44, height: 44, borderRadius: 22, borderWidth: 1.5, borderStyle: 'dashed' },
  step: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    marginTop: 4,
  },
});
