import type { Ref } from 'react';
import { StyleSheet, type TextInput, type TextInputProps } from 'react-native';

import { TOUCH_TARGET } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeScope';
import { TEXT_STYLES } from '@/theme/typography';

import { BorderlessInput } from './BorderlessInput';
import { IconButton } from './IconButton';
import { Row } from './Layout';

interface MessageInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  sendLabel: string;
  canSend: boolean;
  onSend: () => void;
}

/** A field that grows with its text, beside a send button. It sits in a `BottomBar`. */
export function MessageInput({ sendLabel, canSend, onSend, ...inputProps }: MessageInputProps) {
  const { colors } = useTheme();
  return (
    <Row gap={8} style={styles.row}>
      <BorderlessInput
        scrollEnabled
        style={[styles.input, { backgroundColor: colors.background }]}
        {...inputProps}
      />
      <IconButton
        icon="arrow-up"
        label={sendLabel}
        color="onAccent"
        isDisabled={!canSend}
        onPress={onSend}
        style={[styles.send, { backgroundColor: colors.accent }]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  input: {
    ...TEXT_STYLES.body,
    flex: 1,
    maxHeight: 132,
    borderRadius: TOUCH_TARGET / 2,
    paddingHorizontal: 16,
    paddingTop: 11,
    paddingBottom: 11,
  },
  send: { borderRadius: TOUCH_TARGET / 2 },
});
