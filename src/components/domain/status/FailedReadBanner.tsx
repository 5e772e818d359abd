import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { retryFailedReads, selectHasFailedRead } from '@/store/api/failedReads';
import { toTint } from '@/theme/colors';
import { GUTTER } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeScope';

/** Shows while any SQLite query has failed, so that a part without its data never appears empty. */
export function FailedReadBanner() {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  if (!useAppSelector(selectHasFailedRead)) {
    return null;
  }
  return (
    <Row gap={8} style={[styles.banner, { backgroundColor: toTint(colors.danger, 0.1) }]}>
      <Icon name="warning-outline" size={16} color="danger" />
      <Text variant="caption" color="foreground" aria-live="polite" style={styles.message}>
        Some records didn’t load.
      </Text>
      <Button
        variant="text"
        isCompact
        color="foreground"
        label="Retry"
        accessibilityLabel="Retry loading records"
        onPress={() => dispatch(retryFailedReads())}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER, marginBottom: 8, paddingHorizontal: 12, borderRadius: 12 },
  message: { flex: 1 },
});
