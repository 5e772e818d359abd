import Svg, { G, Rect } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeScope';

const COLLAR_X = 66;
const PLATE_WIDTH = 15;
const MAX_PLATE_HEIGHT = 96;

/** A decorative barbell. `platesPerSide` is ordered heaviest first. */
export function BarbellFigure({ platesPerSide }: { platesPerSide: readonly number[] }) {
  const { colors } = useTheme();
  const maxWeight = Math.max(...platesPerSide);
  return (
    <Svg width="100%" height={112} viewBox="-150 -56 300 112" aria-hidden>
      <Rect x={-146} y={-3.5} width={292} height={7} rx={3.5} fill={colors.foregroundSubtle} />
      {[-1, 1].map((direction) => (
        <G key={direction} transform={`scale(${direction} 1)`}>
          <Rect x={COLLAR_X} y={-11} width={7} height={22} rx={3} fill={colors.foregroundSubtle} />
          {platesPerSide.map((weight, index) => {
            const height = MAX_PLATE_HEIGHT * Math.sqrt(weight / maxWeight);
            return (
              <Rect
                key={index}
                x={COLLAR_X + 9 + index * (PLATE_WIDTH + 2)}
                y={-height / 2}
                width={PLATE_WIDTH}
                height={height}
                rx={5}
                fill={colors.physical}
              />
            );
          })}
        </G>
      ))}
    </Svg>
  );
}
