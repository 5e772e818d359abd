import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { countCharacters } from '@/rules/text';
import { BUTTON_HEIGHT, CONTROL_RADIUS } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeScope';
import { TEXT_STYLES } from '@/theme/typography';

import { ErrorText } from './ErrorText';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  /** `figure` and `code` set a short value in large type. */
  variant?: 'text' | 'figure' | 'code';
  hint?: string;
  error?: string;
  /** Shows a counter. Longer text is kept, and the form's schema reports it. */
  maxCharacterCount?: number;
  /** A unit or a button inside the field. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  variant = 'text',
  hint,
  error,
  maxCharacterCount,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.outline;
  const borderColor = error ? colors.danger : validBorderColor;

  return (
    <Column gap={6}>
      <Row>
        <Text variant="label" color="foregroundMuted" style={styles.label} aria-hidden>
          {label}
        </Text>
        {maxCharacterCount !== undefined && (
          <CharacterCount text={inputProps.value} maxCount={maxCharacterCount} />
        )}
      </Row>
      <View style={[styles.box, { backgroundColor: colors.surface, borderColor }]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.foregroundSubtle}
          cursorColor={colors.accent}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={variant === 'text' ? 2 : 1.2}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            styles[variant],
            inputProps.multiline && styles.multiline,
            { color: colors.foreground },
            style,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
      <ErrorText message={error} />
      {hint !== undefined && !error && <Text variant="caption">{hint}</Text>}
    </Column>
  );
}

function CharacterCount({ text, maxCount }: { text: string; maxCount: number }) {
  const count = countCharacters(text);
  return (
    <Text variant="caption" color={count > maxCount ? 'danger' : undefined} isTabular>
      {count.toLocaleString()} / {maxCount.toLocaleString()}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1.5,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  text: { fontFamily: TEXT_STYLES.body.fontFamily, fontSize: 16 },
  figure: { fontFamily: TEXT_STYLES.row.fontFamily, fontSize: 26, paddingVertical: 8 },
  code: {
    minHeight: 76,
    fontFamily: TEXT_STYLES.row.fontFamily,
    fontSize: 28,
    letterSpacing: 8,
    textAlign: 'center',
  },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
});
