import { StyleSheet, View, type ViewProps } from 'react-native';

interface LayoutProps extends ViewProps {
  gap?: number;
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

/** Lays its children out side by side, centered vertically. */
export function Row({ gap = 12, isFlexible, style, ...props }: LayoutProps) {
  return <View style={[styles.row, { gap }, isFlexible && styles.flexible, style]} {...props} />;
}

export function Column({ gap = 0, isFlexible, style, ...props }: LayoutProps) {
  return <View style={[{ gap }, isFlexible && styles.flexible, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1 },
});
