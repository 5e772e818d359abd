import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, withSpring } from 'react-native-reanimated';

import { useServices } from '@/hooks/useServices';
import type { HapticFeedback } from '@/services/haptics';
import { PRESS_SPRING, PRESSED_SCALE } from '@/theme/metrics';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  haptic?: HapticFeedback;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control. It is a button unless `role` says otherwise. */
export function Touchable({ onPress, haptic, style, disabled, ...props }: TouchableProps) {
  const { haptics } = useServices();
  const isMotionReduced = useReducedMotion();
  const [isPressed, setIsPressed] = useState(false);
  const scale = isPressed && !isMotionReduced ? PRESSED_SCALE : 1;
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(scale, PRESS_SPRING) }],
  }));

  function handlePress() {
    if (haptic) {
      haptics.playFeedback(haptic);
    }
    onPress();
  }

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPress={handlePress}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, scaleStyle, isPressed && { opacity: 0.8 }, disabled && { opacity: 0.5 }]}
      {...props}
    />
  );
}
