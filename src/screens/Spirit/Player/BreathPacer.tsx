import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import { useKeepAwake } from '@/hooks/useKeepAwake';
import { STATUS_INTERVAL_MS } from '@/rules/spirit/practice';
import { computeBreathLevel, findBreathPhase } from '@/rules/spirit/timeline';
import type { BreathAction } from '@/store/api/generated';
import type { Playback } from '@/store/spirit/playbackSlice';
import { toTint } from '@/theme/colors';
import { ThemeScope } from '@/theme/ThemeScope';

const ACTION_LABELS: Record<BreathAction, string> = {
  inhale: 'Breathe in',
  holdFull: 'Hold',
  exhale: 'Breathe out',
  holdEmpty: 'Rest',
};

/** Back to front. Scales are fractions of the halo, with empty and with full lungs. */
const DISCS = [
  { emptyScale: 1, fullScale: 1, opacity: 0.14 },
  { emptyScale: 0.62, fullScale: 1, opacity: 0.28 },
  { emptyScale: 0.54, fullScale: 0.72, opacity: 1 },
];

const TRANSITION = {
  transitionProperty: 'all',
  transitionDuration: STATUS_INTERVAL_MS,
  transitionTimingFunction: 'linear',
} as const;

interface BreathPacerProps {
  playback: Playback;
  size: number;
  color: string;
}

/** A sun that swells with the breath. It follows the playback position, so it pauses and seeks too. */
export function BreathPacer({
  playback: { timeline, positionSec, state },
  size,
  color,
}: BreathPacerProps) {
  const isMotionReduced = useReducedMotion();
  const isPlaying = state === 'playing';
  useKeepAwake(isPlaying);
  const phases = timeline?.breathPhases ?? [];
  const phase = findBreathPhase(phases, positionSec);
  // The transition ends when the next status arrives, so it aims at that position.
  const level = computeBreathLevel(
    phases,
    positionSec + (isPlaying ? STATUS_INTERVAL_MS / 1000 : 0),
  );

  return (
    <View accessible style={[styles.pacer, { width: size, height: size }]}>
      {DISCS.map(({ emptyScale, fullScale, opacity }) => {
        const scale = isMotionReduced ? fullScale : emptyScale + (fullScale - emptyScale) * level;
        const levelStyle = {
          backgroundColor: toTint(color, opacity),
          opacity: isMotionReduced ? 0.75 + level / 4 : 1,
          transform: [{ scale }],
        };
        return <Animated.View key={opacity} style={[styles.disc, levelStyle, TRANSITION]} />;
      })}
      <ThemeScope scheme="light">
        <Text
          variant="cardTitle"
          allowFontScaling={false}
          style={{ fontSize: size * 0.08, lineHeight: size * 0.11 }}
        >
          {phase ? ACTION_LABELS[phase.action] : 'Settle'}
        </Text>
        {phase && (
          <Text variant="caption" color="foregroundMuted" maxFontSizeMultiplier={1.3} isTabular>
            {phase.cycleNumber} of {phases.at(-1)?.cycleNumber}
          </Text>
        )}
      </ThemeScope>
    </View>
  );
}

const styles = StyleSheet.create({
  pacer: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  disc: { position: 'absolute', inset: 0, borderRadius: '50%' },
});
