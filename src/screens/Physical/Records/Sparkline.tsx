import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import Svg, { Circle, Path } from 'react-native-svg';

import type { ProgressPoint } from '@/rules/training/progress';
import { useTheme } from '@/theme/ThemeScope';

const WIDTH = 64;
const HEIGHT = 24;
const DOT_RADIUS = 3;

/** The shape of `points`, evenly spaced and without values. It needs two of them. */
export function Sparkline({ points }: { points: readonly ProgressPoint[] }) {
  const color = useTheme().colors.achievement;
  const values = points.map(({ y }) => y);
  const lastValue = values.at(-1);
  if (lastValue === undefined || values.length < 2) {
    return null;
  }
  const xScale = scaleLinear([0, values.length - 1], [DOT_RADIUS, WIDTH - DOT_RADIUS]);
  const yScale = scaleLinear(
    [Math.min(...values), Math.max(...values)],
    [HEIGHT - DOT_RADIUS, DOT_RADIUS],
  );
  const drawLine = line<number>((_, index) => xScale(index), yScale);
  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      <Path
        d={drawLine(values) ?? ''}
        fill="none"
        stroke={color}
        strokeWidth={1.75}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={WIDTH - DOT_RADIUS} cy={yScale(lastValue)} r={DOT_RADIUS} fill={color} />
    </Svg>
  );
}
