import { area, curveBasis } from 'd3-shape';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { Scene } from '@/theme/scenes';

const SUN_RINGS = [
  { scale: 2.3, opacity: 0.16 },
  { scale: 1.6, opacity: 0.26 },
  { scale: 1, opacity: 1 },
];

const VIEW_WIDTH = 400;

interface LandscapeProps {
  scene: Scene;
  /** Width over height of the drawing. It fills its parent, and is cropped where that differs. */
  aspectRatio: number;
}

/** Layered hills under a sun, for covers and empty states. */
export function Landscape({ scene: { sky, sun, hills }, aspectRatio }: LandscapeProps) {
  const gradientId = useId();
  const height = VIEW_WIDTH / aspectRatio;
  const drawHill = area<number>()
    .x((_level, index, levels) => (index / (levels.length - 1)) * VIEW_WIDTH)
    .y0(height)
    .y1((level) => level * height)
    .curve(curveBasis);

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${VIEW_WIDTH} ${height}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={sky[0]} />
            <Stop offset={0.65} stopColor={sky[1]} />
          </LinearGradient>
        </Defs>
        <Rect width={VIEW_WIDTH} height={height} fill={`url(#${gradientId})`} />
        {SUN_RINGS.map(({ scale, opacity }) => (
          <Circle
            key={scale}
            cx={sun.x * VIEW_WIDTH}
            cy={sun.y * height}
            r={sun.radius * Math.min(VIEW_WIDTH, height) * scale}
            fill={sun.color}
            opacity={opacity}
          />
        ))}
        {hills.map(({ color, levels }, index) => (
          <Path key={index} d={drawHill(levels) ?? ''} fill={color} />
        ))}
      </Svg>
    </View>
  );
}
