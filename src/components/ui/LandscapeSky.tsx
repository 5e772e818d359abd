import { useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { Scene } from '@/theme/scenes';

/** Shapes are drawn around the origin with a radius of about this many units. */
const SHAPE_RADIUS = 10;
const CRESCENT_PATH = 'M3 -9.5 A10 10 0 1 0 9.5 3 A7.6 7.6 0 0 1 3 -9.5 Z';

const SUN_RINGS = [
  { radius: 23, opacity: 0.16 },
  { radius: 16, opacity: 0.26 },
];

const SKY_DETAILS = {
  stars: {
    path: 'M0 -10 Q2 -2 10 0 Q2 2 0 10 Q-2 2 -10 0 Q-2 -2 0 -10 Z',
    placements: [
      { x: 0.08, y: 0.34, radius: 0.014 },
      { x: 0.2, y: 0.14, radius: 0.022 },
      { x: 0.25, y: 0.3, radius: 0.012 },
      { x: 0.36, y: 0.2, radius: 0.018 },
      { x: 0.55, y: 0.1, radius: 0.012 },
      { x: 0.14, y: 0.44, radius: 0.01 },
      { x: 0.76, y: 0.13, radius: 0.016 },
      { x: 0.92, y: 0.36, radius: 0.02 },
    ],
  },
  clouds: {
    path: 'M-8 3 a2.4 2.4 0 0 1 1 -4.7 a4.6 4.6 0 0 1 8.6 -1.3 a3.2 3.2 0 0 1 5 1.8 a2.2 2.2 0 0 1 1 4.2 Z',
    placements: [
      { x: 0.17, y: 0.33, radius: 0.12 },
      { x: 0.5, y: 0.18, radius: 0.07 },
      { x: 0.86, y: 0.37, radius: 0.09 },
    ],
  },
  birds: {
    path: 'M-10 -2 Q-4 -6 0 0 Q4 -6 10 -2 Q4 -3 0 3 Q-4 -3 -10 -2 Z',
    placements: [
      { x: 0.17, y: 0.34, radius: 0.05 },
      { x: 0.29, y: 0.25, radius: 0.04 },
      { x: 0.36, y: 0.35, radius: 0.03 },
    ],
  },
};

interface LandscapeSkyProps {
  scene: Scene;
  width: number;
  height: number;
}

export function LandscapeSky({
  scene: { sky, sun, skyDetail, hills },
  width,
  height,
}: LandscapeSkyProps) {
  const gradientId = useId();
  const detail = skyDetail && SKY_DETAILS[skyDetail];
  const detailColor = skyDetail === 'birds' ? hills[1]?.color : sun.color;
  const toTransform = ({ x, y, radius }: { x: number; y: number; radius: number }) =>
    `translate(${x * width} ${y * height}) scale(${(radius * Math.min(width, height)) / SHAPE_RADIUS})`;

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={sky[0]} />
          <Stop offset={0.65} stopColor={sky[1]} />
        </LinearGradient>
      </Defs>
      {/* It ends above the bottom edge, where it would show through the antialiased front hill. */}
      <Rect width={width} height={height - 2} fill={`url(#${gradientId})`} />
      <G transform={toTransform(sun)} fill={sun.color}>
        {SUN_RINGS.map(({ radius, opacity }) => (
          <Circle key={radius} r={radius} opacity={sun.isCrescent ? opacity / 3 : opacity} />
        ))}
        {sun.isCrescent ? <Path d={CRESCENT_PATH} /> : <Circle r={SHAPE_RADIUS} />}
      </G>
      {detail?.placements.map((placement) => (
        <Path
          key={placement.x}
          d={detail.path}
          transform={toTransform(placement)}
          fill={detailColor}
          opacity={0.75}
        />
      ))}
    </>
  );
}
