import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_PADDING, CARD_RADIUS } from '@/theme/metrics';
import type { Scene } from '@/theme/scenes';
import { useTheme } from '@/theme/ThemeScope';

import { Card } from './Card';
import { Landscape } from './Landscape';
import { Column } from './Layout';

export const EMBLEM_SIZE = 56;
const DISC_SIZE = EMBLEM_SIZE + 8;

interface LandscapeCardProps {
  scene: Scene;
  /** Width over height of the art. */
  aspectRatio?: number;
  /** An icon, or an avatar of `EMBLEM_SIZE`, on a disc across the art's lower edge. */
  emblem?: ReactNode;
  gap?: number;
  onPress?: () => void;
  children: ReactNode;
}

/** A card whose content sits under a wide landscape. */
export function LandscapeCard({
  scene,
  aspectRatio = 3.6,
  emblem,
  gap = 2,
  onPress,
  children,
}: LandscapeCardProps) {
  const backgroundColor = useTheme().colors.surface;
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={[styles.art, { aspectRatio }]}>
        <Landscape scene={scene} aspectRatio={aspectRatio} />
      </View>
      {emblem ? <View style={[styles.disc, { backgroundColor }]}>{emblem}</View> : null}
      <Column gap={gap} style={styles.content}>
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  art: {
    borderTopLeftRadius: CARD_RADIUS - 1,
    borderTopRightRadius: CARD_RADIUS - 1,
    overflow: 'hidden',
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: DISC_SIZE / 2,
    marginTop: -DISC_SIZE / 2 - 4,
    marginBottom: 2 - CARD_PADDING,
    marginLeft: CARD_PADDING - 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: { padding: CARD_PADDING },
});
