import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/theme/ThemeScope';

interface PhotoFrameProps {
  /** Defaults to the width of the parent. */
  width?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A rounded portrait box for an image. */
export function PhotoFrame({ width, style, children }: PhotoFrameProps) {
  const backgroundColor = useTheme().colors.surfaceVariant;
  return <View style={[styles.frame, { width, backgroundColor }, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 3 / 4, borderRadius: 12, overflow: 'hidden' },
});
