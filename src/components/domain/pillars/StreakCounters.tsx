import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useStreaks } from '@/hooks/useStreaks';
import { formatCount } from '@/rules/format';
import { useTheme } from '@/theme/ThemeScope';

import { PILLAR_ICONS, PILLAR_LABELS } from './pillarLabels';

export function StreakCounters() {
  const { colors } = useTheme();
  return (
    <Row isFlexible gap={6} style={styles.counters}>
      {useStreaks().map(({ pillar, current }) => (
        <Row
          key={pillar}
          accessible
          aria-label={`${PILLAR_LABELS[pillar]} streak: ${formatCount(current, 'day')}`}
          gap={4}
          style={[styles.counter, { backgroundColor: colors.surface, borderColor: colors.outline }]}
        >
          <Icon name={PILLAR_ICONS[pillar]} size={15} color={pillar} />
          <Text variant="captionStrong" color={pillar} maxFontSizeMultiplier={1.4}>
            {current}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  counters: { flexWrap: 'wrap' },
  counter: { minHeight: 32, borderRadius: 16, borderWidth: 1, paddingHorizontal: 9 },
});
