import { scaleLinear } from 'd3-scale';
import { area, curveBasis, curveBumpX, curveLinear } from 'd3-shape';
import { Path, Rect } from 'react-native-svg';

import type { Hill, Scene } from '@/theme/scenes';

const CURVES = { peaks: curveLinear, terraces: curveBumpX, forest: curveBasis, water: curveBasis };

/** A pine that stands on the origin and is 1 unit high. */
const PINE_PATH =
  'M0 -1 L.17 -.62 H.09 L.26 -.28 H.15 L.36 .1 H-.36 L-.15 -.28 H-.26 L-.09 -.62 H-.17 Z';

const PINES = [
  { x: 0.05, size: 0.17 },
  { x: 0.13, size: 0.25 },
  { x: 0.22, size: 0.15 },
  { x: 0.78, size: 0.12 },
  { x: 0.86, size: 0.2 },
  { x: 0.95, size: 0.15 },
];

/** The lengths of the sun's reflections from the horizon down, in sun radii. */
const REFLECTION_LENGTHS = [2.6, 1.7, 2.1, 0.9];

interface LandscapeHillProps {
  hill: Hill;
  sun: Scene['sun'];
  width: number;
  height: number;
}

export function LandscapeHill({
  hill: { color, levels, terrain },
  sun,
  width,
  height,
}: LandscapeHillProps) {
  const shorterSide = Math.min(width, height);
  const toFraction = (index: number) => index / (levels.length - 1);
  const getLevelAt = scaleLinear(
    levels.map((_level, index) => toFraction(index)),
    levels,
  );
  const drawRidge = area<number>()
    .x((_level, index) => toFraction(index) * width)
    .y0(height)
    .y1((level) => level * height)
    .curve(terrain ? CURVES[terrain] : curveBasis);

  return (
    <>
      <Path d={drawRidge(levels) ?? ''} fill={color} />
      {terrain === 'forest' &&
        PINES.map(({ x, size }) => (
          <Path
            key={x}
            d={PINE_PATH}
            transform={`translate(${x * width} ${getLevelAt(x) * height}) scale(${size * shorterSide})`}
            fill={color}
          />
        ))}
      {terrain === 'water' &&
        REFLECTION_LENGTHS.map((radiusCount, index) => {
          const length = radiusCount * sun.radius * shorterSide;
          return (
            <Rect
              key={index}
              x={sun.x * width - length / 2}
              y={(getLevelAt(sun.x) + 0.03 + index * 0.04) * height}
              width={length}
              height={height * 0.012}
              rx={height * 0.006}
              fill={sun.color}
              opacity={0.7 - index * 0.14}
            />
          );
        })}
    </>
  );
}
