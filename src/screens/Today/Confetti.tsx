import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useIsShortWindow } from '@/components/ui/useIsShortWindow';
import { useTheme } from '@/theme/ThemeScope';

const PIECES_PER_COLOR = 11;

/** Multiples of an irrational step spread evenly over 0 to 1, without a visible pattern. */
const getFraction = (index: number, step: number) => (index * step) % 1;

const PIECES = (['physical', 'mental', 'spirit', 'achievement'] as const)
  .flatMap((color) => Array.from({ length: PIECES_PER_COLOR }, () => color))
  .map((color, index) => {
    const rotate = `${Math.round(getFraction(index, Math.E) * 360)}deg`;
    return {
      color,
      layout: {
        left: `${getFraction(index, 0.754878) * 97}%`,
        top: `${getFraction(index * index, Math.SQRT2) * 20}%`,
        height: index % 3 === 0 ? 6 : 13,
        transform: [{ rotate }],
      } as const,
      fall: {
        animationName: {
          from: { opacity: 0, transform: [{ translateY: -220 }, { rotate: '-180deg' }] },
          to: { opacity: 0.9, transform: [{ translateY: 0 }, { rotate }] },
        },
        animationDuration: 1200 + getFraction(index, Math.PI) * 1400,
        animationTimingFunction: 'ease-out' as const,
      },
    };
  });

export function Confetti() {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const isShort = useIsShortWindow();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, isShort && styles.shortArea]}>
      {PIECES.map(({ color, layout, fall }, index) => (
        <Animated.View
          key={index}
          style={[
            styles.piece,
            layout,
            { backgroundColor: colors[color] },
            !isMotionReduced && fall,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pieces above the score.
  shortArea: { bottom: '60%' },
  piece: { position: 'absolute', width: 6, borderRadius: 3, opacity: 0.9 },
});
