import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { BUTTON_HEIGHT, CONTROL_RADIUS, TOUCH_TARGET } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeScope';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one filled button. */
  variant?: 'filled' | 'outlined' | 'text';
  /** A pill of the minimum touch height, for rows and headers. */
  isCompact?: boolean;
  color?: ColorName;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers when that alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  isCompact = false,
  color = variant === 'outlined' ? 'foreground' : 'accent',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const contentColor = variant === 'filled' ? 'onAccent' : color;
  const variantStyle = {
    filled: { backgroundColor: colors[color] },
    outlined: { backgroundColor: colors.surface, borderColor: colors.outline, borderWidth: 1 },
    text: styles.text,
  }[variant];

  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      aria-label={accessibilityLabel}
      style={[styles.button, isCompact && styles.compact, variantStyle, style]}
    >
      {isBusy && <ActivityIndicator color={colors[contentColor]} />}
      {icon && !isBusy && <Icon name={icon} size={isCompact ? 17 : 20} color={contentColor} />}
      <Text variant={isCompact ? 'label' : 'row'} color={contentColor} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    minWidth: TOUCH_TARGET,
    borderRadius: CONTROL_RADIUS,
    paddingHorizontal: 16,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  compact: { minHeight: TOUCH_TARGET, borderRadius: TOUCH_TARGET / 2, gap: 6 },
  text: { minHeight: TOUCH_TARGET, paddingHorizontal: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
});
