import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, SECTION_GAP } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeScope';

import { ScreenBanner } from './ScreenBanner';
import { ScreenFrame } from './ScreenFrame';
import { BarTextScope } from './Text';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps {
  /** Stays above the scrolling content, usually a `TopBar`. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. It holds the main action. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** A scrolling screen that keeps the focused field and the footer clear of the keyboard. */
export function Screen({ header, footer, onRefresh, children }: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const safePadding = { paddingBottom: insets.bottom + SECTION_GAP };

  return (
    <ScreenFrame>
      {header}
      <ScreenBanner />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + GUTTER}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, !footer && safePadding]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, safePadding, { backgroundColor: colors.background }]}
          >
            <BarTextScope>{footer}</BarTextScope>
          </View>
        </KeyboardStickyView>
      ) : null}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SECTION_GAP,
    paddingHorizontal: GUTTER,
    paddingTop: 4,
    paddingBottom: SECTION_GAP,
  },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingTop: 12 },
});
