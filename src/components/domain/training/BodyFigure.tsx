import { View } from 'react-native';
import Body, { type Slug } from 'react-native-body-highlighter';

import { toTint } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeScope';

/** The library's drawing has a dark color per region, which only a listed region overrides. */
const REGIONS: Slug[] = [
  'abs',
  'adductors',
  'ankles',
  'biceps',
  'calves',
  'chest',
  'deltoids',
  'feet',
  'forearm',
  'gluteal',
  'hair',
  'hamstring',
  'hands',
  'head',
  'knees',
  'lower-back',
  'neck',
  'obliques',
  'quadriceps',
  'tibialis',
  'trapezius',
  'triceps',
  'upper-back',
];

const UNSCALED_HEIGHT = 400;
const MIN_OPACITY = 0.25;

interface BodyFigureProps {
  side: 'front' | 'back';
  /** The width is half of `height`. */
  height: number;
  /** Returns a region's intensity, from 0 to 1. */
  getIntensity?: (region: Slug) => number;
}

/** A decorative drawing of one side of the body. */
export function BodyFigure({ side, height, getIntensity }: BodyFigureProps) {
  const { colors } = useTheme();
  const regions = REGIONS.map((slug) => {
    const intensity = Math.min(getIntensity?.(slug) ?? 0, 1);
    const color =
      intensity > 0
        ? toTint(colors.physical, MIN_OPACITY + intensity * (1 - MIN_OPACITY))
        : toTint(colors.foregroundSubtle, 0.22);
    return { slug, color };
  });
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Body side={side} scale={height / UNSCALED_HEIGHT} data={regions} border="none" />
    </View>
  );
}
