import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BUTTON_HEIGHT, CARD_SHADOW, CONTROL_RADIUS, GUTTER } from '@/theme/metrics';
import { ThemeScope, useTheme } from '@/theme/ThemeScope';

import { Button } from './Button';
import { Entrance } from './Entrance';
import { Text } from './Text';

const TOAST_DURATION_MS = 4_000;

/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 84;

interface ToastMessage {
  message: string;
  action?: { label: string; onPress: () => void };
}

const Context = createContext<(toast: ToastMessage | null) => void>(() => {
  throw new Error('useShowToast needs a ToastHost');
});

/** The returned function replaces the current toast. Null hides it. */
export function useShowToast() {
  return use(Context);
}

/** Shows the latest toast above its children. */
export function ToastHost({ children }: { children: ReactNode }) {
  const { colors, scheme } = useTheme();
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  const [toast, setToast] = useState<ToastMessage | null>(null);

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  function handleAction() {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <Context value={setToast}>
      {children}
      {toast && (
        <KeyboardStickyView style={[styles.anchor, { bottom }]}>
          <Entrance style={[styles.toast, { backgroundColor: colors.foreground }]}>
            <ThemeScope scheme={scheme === 'dark' ? 'light' : 'dark'}>
              <Text role="status" style={styles.message}>
                {toast.message}
              </Text>
              {toast.action && (
                <Button variant="text" label={toast.action.label} onPress={handleAction} />
              )}
            </ThemeScope>
          </Entrance>
        </KeyboardStickyView>
      )}
    </Context>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: GUTTER, right: GUTTER },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 16,
    borderRadius: CONTROL_RADIUS,
    boxShadow: CARD_SHADOW,
  },
  message: { flex: 1, paddingVertical: 12 },
});
