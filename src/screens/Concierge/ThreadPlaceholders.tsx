import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { Column, Row } from '@/components/ui/Layout';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { useTheme } from '@/theme/ThemeScope';

const DOT_DELAYS_MS = [0, 160, 320];
const DOT_PULSE = {
  animationName: { '0%': { opacity: 0.3 }, '40%': { opacity: 1 }, '100%': { opacity: 0.3 } },
  animationDuration: 1_100,
  animationIterationCount: 'infinite',
} as const;

export function TypingIndicator() {
  const { colors } = useTheme();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label="Waiting for the reply"
      gap={5}
      style={[styles.typing, { backgroundColor: colors.surface }]}
    >
      {DOT_DELAYS_MS.map((animationDelay) => (
        <Animated.View
          key={animationDelay}
          style={[
            styles.dot,
            DOT_PULSE,
            { animationDelay, backgroundColor: colors.foregroundSubtle },
          ]}
        />
      ))}
    </Row>
  );
}

export function ThreadSkeleton() {
  return (
    <Column accessible role="progressbar" aria-label="Loading" gap={10}>
      {[88, 112].map((replyHeight) => (
        <Column key={replyHeight} gap={10}>
          <Column style={styles.own}>
            <SkeletonBlock width="55%" height={52} borderRadius={20} />
          </Column>
          <SkeletonBlock width="80%" height={replyHeight} borderRadius={20} />
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  typing: {
    alignSelf: 'flex-start',
    borderRadius: 20,
    borderBottomLeftRadius: 6,
    padding: 16,
    marginVertical: 5,
  },
  dot: { width: 8, height: 8, borderRadius: 4 },
  own: { alignItems: 'flex-end' },
});
