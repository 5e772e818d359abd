import { View, type DimensionValue } from 'react-native';
import Animated from 'react-native-reanimated';

import { useTheme } from '@/theme/ThemeScope';

import { Column, Row } from './Layout';
import { RowGroup } from './RowGroup';

const PULSE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
  borderRadius?: number;
}

export function SkeletonBlock({ width = '100%', height, borderRadius = 8 }: SkeletonBlockProps) {
  const backgroundColor = useTheme().colors.surfaceVariant;
  return <Animated.View style={[{ width, height, borderRadius, backgroundColor }, PULSE]} />;
}

/** Placeholder for a `ListRow` while it loads. */
export function SkeletonRow() {
  return (
    <Row style={{ paddingVertical: 12 }}>
      <SkeletonBlock width={44} height={44} borderRadius={14} />
      <Column isFlexible gap={8}>
        <SkeletonBlock width="55%" height={14} />
        <SkeletonBlock width="80%" height={12} />
      </Column>
    </Row>
  );
}

/** Placeholder for a `RowGroup` while it loads. */
export function SkeletonRows({ rowCount = 3 }: { rowCount?: number }) {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <SkeletonRow key={index} />
        ))}
      </RowGroup>
    </View>
  );
}
