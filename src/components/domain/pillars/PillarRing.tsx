import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';

import { PILLARS } from '@/rules/pillarDay';
import type { Pillar } from '@/store/api/generated';
import { RING_DURATION_MS } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeScope';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const SEGMENT_ANGLE = (2 * Math.PI) / 3;
/** The angle left free at each end of an arc, which includes its round cap. */
const END_GAP_RADIANS = 0.16;
const ARC_ANGLE = SEGMENT_ANGLE - 2 * END_GAP_RADIANS;

interface PillarRingProps {
  size: number;
  /** Defaults to all three, which is the brand mark. */
  donePillars?: readonly Pillar[];
  /** What a screen reader says. Without it the ring is decorative. */
  label?: string;
  isAnimated?: boolean;
  children?: ReactNode;
}

/** The ring of three arcs: physical, mental and spirit, clockwise from the top. */
export function PillarRing({
  size,
  donePillars = PILLARS,
  label,
  isAnimated,
  children,
}: PillarRingProps) {
  const { colors } = useTheme();
  const strokeWidth = size / 10;
  const radius = (size - strokeWidth) / 2;
  return (
    <View
      accessible={label !== undefined}
      role="img"
      aria-label={label}
      aria-hidden={label === undefined}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg
        width={size}
        height={size}
        viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}
        style={StyleSheet.absoluteFill}
      >
        {PILLARS.map((pillar, index) => {
          const path = createArcPath(radius, index * SEGMENT_ANGLE + END_GAP_RADIANS);
          const isDone = donePillars.includes(pillar);
          return (
            <G
              key={pillar}
              fill="none"
              stroke={colors[pillar]}
              strokeWidth={strokeWidth}
              strokeLinecap="round"
            >
              <Path d={path} opacity={isDone && !isAnimated ? 1 : 0.2} />
              {isDone && isAnimated && <AnimatedArc path={path} length={radius * ARC_ANGLE} />}
            </G>
          );
        })}
      </Svg>
      {children}
    </View>
  );
}

function AnimatedArc({ path, length }: { path: string; length: number }) {
  const hiddenLength = useSharedValue(length);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: hiddenLength.get() }));
  useEffect(() => {
    hiddenLength.set(withTiming(0, { duration: RING_DURATION_MS }));
  }, [hiddenLength]);
  return (
    <AnimatedPath d={path} strokeDasharray={[length, 2 * length]} animatedProps={animatedProps} />
  );
}

function createArcPath(radius: number, startAngle: number): string {
  const toPoint = (angle: number) => `${radius * Math.sin(angle)} ${-radius * Math.cos(angle)}`;
  return `M ${toPoint(startAngle)} A ${radius} ${radius} 0 0 1 ${toPoint(startAngle + ARC_ANGLE)}`;
}

const styles = StyleSheet.create({ ring: { alignItems: 'center', justifyContent: 'center' } });
