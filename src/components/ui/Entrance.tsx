import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { ENTER_DURATION_MS, ENTER_STAGGER_MS } from '@/theme/metrics';

const FADE = { from: { opacity: 0 }, to: { opacity: 1 } };
const RISE = {
  from: { opacity: 0, transform: [{ translateY: 12 }] },
  to: { opacity: 1, transform: [{ translateY: 0 }] },
};

interface EntranceProps {
  /** The section's index on its screen, which sets its delay. */
  index?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Animates a section in when it mounts. */
export function Entrance({ index = 0, style, children }: EntranceProps) {
  const animation = {
    animationName: useReducedMotion() ? FADE : RISE,
    animationDuration: ENTER_DURATION_MS,
    animationDelay: index * ENTER_STAGGER_MS,
    animationFillMode: 'backwards',
  } as const;
  return <Animated.View style={[style, animation]}>{children}</Animated.View>;
}
