import { StyleSheet, TextInput, View } from 'react-native';

import { SET_FIELDS } from '@/components/domain/training/setLabels';
import { TOUCH_TARGET } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeScope';
import { TEXT_STYLES } from '@/theme/typography';

import { MAX_TABLE_FONT_SCALE, setColumns } from './setColumns';
import type { SetFieldState } from './useSetFields';

interface SetInputProps {
  field: SetFieldState;
  setName: string;
  isDone: boolean;
}

export function SetInput({ field, setName, isDone }: SetInputProps) {
  const { colors, scheme } = useTheme();
  const { label, inputMode } = SET_FIELDS[field.name];
  const colorStyle = {
    color: colors.foreground,
    backgroundColor: isDone ? 'transparent' : colors.surfaceVariant,
    borderColor: field.error ? colors.danger : 'transparent',
  };
  return (
    <View style={setColumns.value}>
      <TextInput
        aria-label={`${setName} ${label.toLowerCase()}`}
        accessibilityHint={field.error}
        value={field.text}
        onChangeText={field.onChangeText}
        onBlur={field.onBlur}
        inputMode={inputMode}
        returnKeyType="done"
        selectTextOnFocus
        placeholder="–"
        placeholderTextColor={colors.foregroundSubtle}
        cursorColor={colors.accent}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
        style={[styles.input, colorStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TOUCH_TARGET,
    padding: 0,
    borderRadius: 14,
    borderWidth: 1.5,
    textAlign: 'center',
    fontFamily: TEXT_STYLES.row.fontFamily,
    fontSize: 17,
    fontVariant: ['tabular-nums'],
  },
});
