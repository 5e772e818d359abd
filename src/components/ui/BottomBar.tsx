import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeScope';

const VERTICAL_PADDING = 8;

/** A bar that stays below a `ListScreen`, clear of the home indicator. */
export function BottomBar({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + VERTICAL_PADDING;
  return (
    <View
      style={[
        styles.bar,
        { paddingBottom, backgroundColor: colors.surface, borderColor: colors.outline },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 8, borderTopWidth: 1, paddingHorizontal: GUTTER, paddingTop: VERTICAL_PADDING },
});
