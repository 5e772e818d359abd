import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { GUTTER } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeScope';

/** Replaces a screen that could not render. It needs no store and no navigator. */
export function FailureView({ onRetry }: { onRetry: () => void }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <EmptyView
        errorIcon="warning-outline"
        title="This didn’t open"
        message="Everything you saved is still here."
        action={<Button label="Retry" icon="refresh" isCompact onPress={onRetry} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', padding: GUTTER },
});
