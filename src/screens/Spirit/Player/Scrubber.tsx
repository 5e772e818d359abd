import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatClock } from '@/rules/format';
import { toTint } from '@/theme/colors';
import { TOUCH_TARGET } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeScope';

const THUMB_SIZE = 14;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ScrubberProps {
  positionSec: number;
  durationSec: number;
  /** How far a screen reader's swipe moves. */
  stepSec: number;
  onSeek: (positionSec: number) => void;
}

/** Follows a drag, and seeks when it is released. */
export function Scrubber({ positionSec, durationSec, stepSec, onSeek }: ScrubberProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(1);
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const shownSec = Math.floor(draggedSec ?? positionSec);
  const offset = `${(shownSec / durationSec) * 100}%` as const;
  const toPositionSec = (x: number) => Math.min(Math.max(x / width, 0), 1) * durationSec;

  function handleRelease({ x }: { x: number }, isCompleted: boolean) {
    if (isCompleted) {
      onSeek(toPositionSec(x));
    }
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .onUpdate(({ x }) => setDraggedSec(toPositionSec(x)))
    .onEnd(handleRelease)
    .onFinalize(() => setDraggedSec(null));
  const tap = Gesture.Tap().runOnJS(true).onEnd(handleRelease);

  return (
    <View>
      <GestureDetector gesture={Gesture.Race(pan, tap)}>
        <View
          accessible
          accessibilityRole="adjustable"
          aria-label="Position"
          aria-valuemin={0}
          aria-valuemax={durationSec}
          aria-valuenow={shownSec}
          aria-valuetext={`${formatClock(shownSec)} of ${formatClock(durationSec)}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            onSeek(positionSec + (nativeEvent.actionName === 'increment' ? stepSec : -stepSec))
          }
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.target}
        >
          <View style={[styles.bar, { backgroundColor: toTint(colors.accent, 0.18) }]}>
            <View style={[styles.bar, { width: offset, backgroundColor: colors.accent }]} />
          </View>
          <View
            style={[
              styles.thumb,
              draggedSec !== null && styles.draggedThumb,
              { left: offset, backgroundColor: colors.accent },
            ]}
          />
        </View>
      </GestureDetector>
      <Row aria-hidden style={styles.times}>
        <Text variant="caption" isTabular>
          {formatClock(shownSec)}
        </Text>
        <Text variant="caption" isTabular>
          −{formatClock(durationSec - shownSec)}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { height: TOUCH_TARGET, justifyContent: 'center' },
  bar: { height: 6, borderRadius: 3 },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    marginLeft: -THUMB_SIZE / 2,
  },
  draggedThumb: { transform: [{ scale: 1.6 }] },
  times: { justifyContent: 'space-between', marginTop: -10, pointerEvents: 'none' },
});
