import { StyleSheet } from 'react-native';
import Animated, { cubicBezier, useReducedMotion } from 'react-native-reanimated';

import { toTint } from '@/theme/colors';
import { RING_DURATION_MS } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeScope';

import { Entrance } from './Entrance';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

const SPRING_IN = {
  animationName: { from: { transform: [{ scale: 0.3 }] }, to: { transform: [{ scale: 1 }] } },
  animationDuration: RING_DURATION_MS,
  animationTimingFunction: cubicBezier(0.3, 1.6, 0.6, 1),
};

/** The tick and headline that open a result screen. */
export function CompletionHeader({ title, subtitle }: { title: string; subtitle: string }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Column gap={4} style={styles.centered}>
      <Entrance style={[styles.halo, styles.centered, { backgroundColor: toTint(colors.accent) }]}>
        <Animated.View
          style={[
            styles.disc,
            styles.centered,
            { backgroundColor: colors.accent },
            !isMotionReduced && SPRING_IN,
          ]}
        >
          <Icon name="checkmark" size={40} color="onAccent" />
        </Animated.View>
      </Entrance>
      <Text variant="screenTitle" role="heading" isCentered>
        {title}
      </Text>
      <Text variant="caption" isCentered>
        {subtitle}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  halo: { width: 100, height: 100, borderRadius: 50, marginTop: 24, marginBottom: 8 },
  disc: { width: 76, height: 76, borderRadius: 38 },
});
