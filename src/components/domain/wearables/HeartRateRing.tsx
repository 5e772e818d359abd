import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, withTiming } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import { getMaxHeartRate, getZone } from '@/rules/wearables/heartRateZones';
import { selectUser } from '@/store/member/selectors';
import { RING_DURATION_MS } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeScope';

import { ZONE_STYLES } from './zoneStyles';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const SIZE = 78;
const STROKE_WIDTH = 7;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

/** Fills toward the member's maximum heart rate in the zone's color. Without `bpm` it is empty. */
export function HeartRateRing({ bpm }: { bpm: number | null }) {
  const { colors } = useTheme();
  const maxHeartRate = getMaxHeartRate(useAppSelector(selectUser));
  const zone = getZone(bpm ?? 0, maxHeartRate);
  const { color } = ZONE_STYLES[zone];
  const emptyLength = CIRCUMFERENCE * Math.max(1 - (bpm ?? 0) / maxHeartRate, 0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(emptyLength, { duration: RING_DURATION_MS }),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={bpm === null ? 'No heart rate' : `Heart rate ${bpm}, zone ${zone}`}
      style={styles.ring}
    >
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <G
          transform={`translate(${SIZE / 2} ${SIZE / 2}) rotate(-90)`}
          fill="none"
          strokeWidth={STROKE_WIDTH}
        >
          <Circle r={RADIUS} stroke={colors.outline} />
          <AnimatedCircle
            r={RADIUS}
            stroke={bpm === null ? 'none' : colors[color]}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            animatedProps={animatedProps}
          />
        </G>
      </Svg>
      {bpm === null ? (
        <Icon name="heart-outline" size={26} color="foregroundSubtle" />
      ) : (
        <>
          <Text variant="row" isTabular allowFontScaling={false} style={styles.bpm}>
            {bpm}
          </Text>
          <Text variant="captionStrong" color={color} allowFontScaling={false} style={styles.zone}>
            Zone {zone}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  bpm: { fontSize: 21, lineHeight: 24 },
  zone: { fontSize: 11, lineHeight: 14 },
});
