import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { toTint, type ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeScope';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, fraction, color = 'accent', style }: ProgressBarProps) {
  const barColor = useTheme().colors[color];
  const percent = Math.min(Math.max(fraction, 0), 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, { backgroundColor: toTint(barColor) }, style]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: barColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: 3 } });
