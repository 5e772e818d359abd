import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { countDoneDays } from '@/rules/insights/balance';
import { PILLARS } from '@/rules/pillarDay';
import type { Pillar, PillarDay } from '@/store/api/generated';
import { COLORS } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeScope';

const WIDTH = 400;
const HEIGHT = 140;
const MIN_HILL_HEIGHT = 44;
const HILL_HALF_WIDTH = 135;
/** Each summit stands above its column of the legend. */
const SUMMIT_XS: Record<Pillar, number> = { physical: 76, mental: 200, spirit: 324 };
const BACK_TO_FRONT: Pillar[] = ['mental', 'spirit', 'physical'];

/** A hill that stands on the origin and is 1 unit high, and its shaded slope. */
const HILL_PATH = 'M-1 0 C-.52 -.1 -.24 -1 0 -1 C.24 -1 .52 -.1 1 0 Z';
const SHADE_PATH = 'M0 -1 C.24 -1 .52 -.1 1 0 H.3 C-.12 -.3 .24 -.72 0 -1 Z';
const GROUND_PATH = 'M-1 122 C70 110 130 132 205 124 S330 110 401 122 V141 H-1 Z';

/** A bar chart drawn as three hills. A pillar that was done on all of `days` has the full height. */
export function BalanceHills({ days }: { days: PillarDay[] }) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={{ aspectRatio: WIDTH / HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
        <Defs>
          {PILLARS.map((pillar) => (
            <LinearGradient key={pillar} id={gradientId + pillar} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={COLORS.dark[pillar]} />
              <Stop offset={0.85} stopColor={COLORS.light[pillar]} />
            </LinearGradient>
          ))}
        </Defs>
        {BACK_TO_FRONT.map((pillar) => {
          const share = countDoneDays(days, pillar) / days.length;
          const height = MIN_HILL_HEIGHT + share * (HEIGHT - MIN_HILL_HEIGHT);
          return (
            <G
              key={pillar}
              transform={`translate(${SUMMIT_XS[pillar]} ${HEIGHT}) scale(${HILL_HALF_WIDTH} ${height})`}
            >
              <Path d={HILL_PATH} fill={`url(#${gradientId}${pillar})`} />
              <Path d={SHADE_PATH} fill={COLORS.light[pillar]} opacity={0.5} />
            </G>
          );
        })}
        <Path d={GROUND_PATH} fill={colors.surface} />
      </Svg>
    </View>
  );
}
