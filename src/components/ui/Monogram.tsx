import { StyleSheet, View } from 'react-native';

import { toTint, type ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeScope';

import { Text } from './Text';

interface MonogramProps {
  name: string;
  size?: number;
  color?: ColorName;
  variant?: 'filled' | 'tinted';
}

/** A person's initial in a circle. */
export function Monogram({ name, size = 36, color = 'brand', variant = 'filled' }: MonogramProps) {
  const { colors } = useTheme();
  const [initial = ''] = name.trim().toLocaleUpperCase();
  const backgroundColor = variant === 'filled' ? colors[color] : toTint(colors[color]);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Text
        variant="row"
        color={variant === 'filled' ? 'onAccent' : color}
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: '50%', alignItems: 'center', justifyContent: 'center' },
});
