import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_PADDING, CARD_RADIUS } from '@/theme/metrics';
import type { Scene } from '@/theme/scenes';
import { useTheme } from '@/theme/ThemeScope';

import { Landscape } from './Landscape';
import { useIsShortWindow } from './useIsShortWindow';

const DISC_SIZE = 52;

/** The art above a form, with an icon on a disc. A short window gets a strip, so the fields fit. */
export function LandscapeBanner({ scene, emblem }: { scene: Scene; emblem: ReactNode }) {
  const backgroundColor = useTheme().colors.surface;
  const isTall = !useIsShortWindow();
  const aspectRatio = isTall ? 2.4 : 4.2;
  return (
    <View style={[styles.banner, isTall && styles.tall, { aspectRatio }]}>
      <Landscape scene={scene} aspectRatio={aspectRatio} />
      <View style={[styles.disc, { backgroundColor }]}>{emblem}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: CARD_RADIUS,
    overflow: 'hidden',
    justifyContent: 'center',
    paddingLeft: CARD_PADDING,
  },
  tall: { justifyContent: 'flex-end', paddingBottom: CARD_PADDING },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: DISC_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
