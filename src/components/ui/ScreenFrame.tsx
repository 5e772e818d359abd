import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeScope';

const LIGHT_GLOW_COLOR = '#FFF3DA';

/** The background, status bar and top safe area of a screen. Use `Screen` unless it holds a list. */
export function ScreenFrame({ children }: { children: ReactNode }) {
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const gradientId = useId();
  const isDark = scheme === 'dark';
  const glowColor = isDark ? colors.accent : LIGHT_GLOW_COLOR;

  return (
    <View style={[styles.frame, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      {isFocused && <StatusBar style={isDark ? 'light' : 'dark'} />}
      <Svg width="100%" height={360} style={styles.glow} aria-hidden>
        <Defs>
          <RadialGradient id={gradientId} cx="90%" cy="0%" fx="90%" fy="0%" r="100%">
            <Stop offset={0} stopColor={glowColor} stopOpacity={isDark ? 0.16 : 1} />
            <Stop offset={1} stopColor={glowColor} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  glow: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
