import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { TOUCH_TARGET } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeScope';
import { TEXT_STYLES } from '@/theme/typography';

/** The text styles of an entry, which are the same while writing and while reading. */
export const ENTRY_TEXT_STYLES = StyleSheet.create({
  title: { ...TEXT_STYLES.screenTitle, fontSize: 28, lineHeight: 36 },
  body: { ...TEXT_STYLES.body, fontSize: 17, lineHeight: 28 },
});

interface BorderlessInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
}

/** An input without a frame that grows with its text. */
export function BorderlessInput({ label, style, ...props }: BorderlessInputProps) {
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      aria-label={label}
      multiline
      scrollEnabled={false}
      placeholderTextColor={colors.foregroundSubtle}
      cursorColor={colors.accent}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={2}
      style={[ENTRY_TEXT_STYLES.body, styles.input, { color: colors.foreground }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: TOUCH_TARGET, minWidth: 0, padding: 0, textAlignVertical: 'top' },
});
