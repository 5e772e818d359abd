import { useId } from 'react';
import Svg, { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import type { BadgeDefinition } from '@/store/api/generated';
import { useTheme } from '@/theme/ThemeScope';

import { FRAMES } from './emblems/frames';
import { GLYPHS } from './emblems/glyphs';
import { CENTER, VIEW_SIZE } from './emblems/paths';

const GLYPH_COLORS = { glyphColor: '#FFF7EF', highlightColor: '#F2BE63' };
const RIM_TRANSFORM = `translate(${CENTER} ${CENTER}) scale(0.87) translate(${-CENTER} ${-CENTER})`;

interface BadgeEmblemProps {
  badge: BadgeDefinition;
  size: number;
  isLocked?: boolean;
}

/** Decorative: the text beside it names the badge. */
export function BadgeEmblem({ badge, size, isLocked = false }: BadgeEmblemProps) {
  const { colors } = useTheme();
  const gradientId = useId();
  const frame = FRAMES[badge.category];
  const { lines, shapes, details, highlights } = GLYPHS[badge.type];
  const { topColor, bottomColor, glyphColor, highlightColor } = isLocked
    ? {
        topColor: colors.surfaceVariant,
        bottomColor: colors.outline,
        glyphColor: colors.foregroundSubtle,
        highlightColor: colors.foreground,
      }
    : { ...frame, ...GLYPH_COLORS };
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`} aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0.4} y2={1}>
          <Stop offset={0} stopColor={topColor} />
          <Stop offset={1} stopColor={bottomColor} />
        </LinearGradient>
      </Defs>
      <Path d={frame.outline} fill={`url(#${gradientId})`} />
      <G
        fill="none"
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
        opacity={isLocked ? 0.45 : 1}
      >
        <Path
          d={frame.outline}
          transform={RIM_TRANSFORM}
          stroke={highlightColor}
          strokeWidth={1.2}
          strokeOpacity={0.6}
        />
        {lines && <Path d={lines} stroke={glyphColor} strokeWidth={4} />}
        {shapes && <Path d={shapes} fill={glyphColor} stroke={glyphColor} />}
        {details && <Path d={details} stroke={bottomColor} />}
        <Path d={highlights} fill={highlightColor} stroke={highlightColor} />
      </G>
    </Svg>
  );
}
