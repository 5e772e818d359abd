import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BadgeEmblem } from '@/components/domain/badges/BadgeEmblem';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getProgressFraction, isEarned } from '@/rules/badges/progress';
import type { Badge } from '@/store/api/generated';
import { GUTTER } from '@/theme/metrics';

import { describeBadgeProgress } from './labels';

const GRID_PADDING = 8;
const MIN_TILE_WIDTH = 77;

/** One category's badges on a card. */
export function BadgeGrid({ label, badges }: { label: string; badges: Badge[] }) {
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = width - 2 * (GUTTER + GRID_PADDING);
  const rowCount = Math.ceil((badges.length * MIN_TILE_WIDTH * fontScale) / gridWidth);
  const columnCount = Math.ceil(badges.length / rowCount);
  return (
    <Column gap={8}>
      <Text variant="overline" role="heading">
        {label}
      </Text>
      <Card style={styles.grid}>
        {badges.map((badge) => (
          <View key={badge.type} style={{ width: `${Math.floor(100 / columnCount)}%` }}>
            <BadgeTile badge={badge} />
          </View>
        ))}
      </Card>
    </Column>
  );
}

function BadgeTile({ badge }: { badge: Badge }) {
  const navigation = useNavigation();
  const isLocked = !isEarned(badge);
  return (
    <Touchable
      aria-label={`${badge.title}, ${isLocked ? `locked, ${describeBadgeProgress(badge)}` : 'earned'}`}
      onPress={() => navigation.navigate('Badge', { badgeType: badge.type })}
      style={styles.tile}
    >
      <BadgeEmblem badge={badge} size={68} isLocked={isLocked} />
      <Text
        variant="captionStrong"
        color={isLocked ? 'foregroundMuted' : 'foreground'}
        isCentered
        style={styles.title}
      >
        {badge.title}
      </Text>
      <View style={styles.status}>
        <Text variant="caption" color={isLocked ? undefined : 'achievement'} isTabular>
          {isLocked ? `${badge.progress} / ${badge.target}` : 'Earned'}
        </Text>
        {isLocked && (
          <ProgressBar
            label={badge.title}
            fraction={getProgressFraction(badge)}
            color="achievement"
            style={styles.progress}
          />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: 16,
    paddingHorizontal: GRID_PADDING,
  },
  tile: { flexGrow: 1, alignItems: 'center', gap: 3, paddingHorizontal: 6 },
  // A title can wrap, and the statuses of one row stay level.
  title: { flexGrow: 1 },
  status: { alignItems: 'center', gap: 3, minHeight: 27 },
  progress: { width: 52 },
});
