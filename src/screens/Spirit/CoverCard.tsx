import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCoverScene } from '@/components/domain/spirit/covers';
import { Card } from '@/components/ui/Card';
import { Landscape } from '@/components/ui/Landscape';
import { CARD_PADDING, CARD_RADIUS } from '@/theme/metrics';

const ASPECT_RATIO = 2.1;

interface CoverCardProps {
  trackId: string;
  onPress?: () => void;
  children: ReactNode;
}

/** A card under a track's wide cover. */
export function CoverCard({ trackId, onPress, children }: CoverCardProps) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.cover}>
        <Landscape scene={getCoverScene(trackId)} aspectRatio={ASPECT_RATIO} />
      </View>
      <View style={styles.content}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  cover: {
    aspectRatio: ASPECT_RATIO,
    borderTopLeftRadius: CARD_RADIUS - 1,
    borderTopRightRadius: CARD_RADIUS - 1,
    overflow: 'hidden',
  },
  content: { padding: CARD_PADDING },
});
