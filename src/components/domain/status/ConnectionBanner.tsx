import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import { selectIsOffline } from '@/store/sync/syncSlice';
import { GUTTER } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeScope';

/** A slim line that shows while the phone is offline. */
export function ConnectionBanner() {
  const { colors } = useTheme();
  if (!useAppSelector(selectIsOffline)) {
    return null;
  }
  return (
    <Row gap={8} style={[styles.banner, { backgroundColor: colors.surfaceVariant }]}>
      <Icon name="cloud-offline-outline" size={16} color="foregroundMuted" />
      <Text variant="caption" color="foregroundMuted" aria-live="polite" style={styles.message}>
        You’re offline. Practice still saves.
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: GUTTER,
    marginBottom: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 12,
  },
  message: { flex: 1 },
});
