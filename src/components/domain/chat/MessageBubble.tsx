import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTime } from '@/rules/format';
import type { ChatMessage, Responder } from '@/store/api/generated';
import { toTint, type ColorName } from '@/theme/colors';
import { TOUCH_TARGET } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeScope';

import { Column, Row } from '../../ui/Layout';
import { StatusLabel, type StatusLabelProps } from '../../ui/StatusLabel';
import { Text } from '../../ui/Text';

const RESPONDER_LABELS: Record<Responder, StatusLabelProps> = {
  model: { label: 'AI model · can be wrong', icon: 'sparkles', color: 'spirit' },
  builtIn: { label: 'Built-in reply', icon: 'list', color: 'foregroundSubtle' },
  safety: { label: 'Safety guidance', icon: 'medkit', color: 'danger' },
};

function getAuthorLabel({ role, responder, coachName }: ChatMessage): StatusLabelProps | undefined {
  return role === 'coach'
    ? { label: coachName ? `${coachName} · Coach` : 'Coach', icon: 'person', color: 'mental' }
    : responder && RESPONDER_LABELS[responder];
}

function getBubbleColors({ role, responder }: ChatMessage, colors: Record<ColorName, string>) {
  if (responder === 'safety') {
    return { backgroundColor: toTint(colors.danger, 0.1), borderColor: colors.danger };
  }
  return {
    backgroundColor: colors.surface,
    borderColor: role === 'coach' ? colors.mental : colors.outline,
  };
}

interface MessageBubbleProps {
  message: ChatMessage;
  /** Whether the reader wrote it. */
  isOwn: boolean;
  /** A button beside the bubble. */
  accessory?: ReactNode;
  /** Lines and buttons below the bubble. */
  children?: ReactNode;
}

export function MessageBubble({ message, isOwn, accessory, children }: MessageBubbleProps) {
  const { colors } = useTheme();
  const author = isOwn ? undefined : getAuthorLabel(message);
  const bubbleStyle = isOwn
    ? [styles.ownBubble, { backgroundColor: colors.accent, borderColor: colors.accent }]
    : [styles.otherBubble, getBubbleColors(message, colors)];
  const isSafety = message.responder === 'safety';

  return (
    <Column gap={6} style={isOwn ? styles.own : styles.other}>
      <Row gap={0} style={styles.line}>
        <Column
          accessible
          role={isSafety ? 'alert' : undefined}
          gap={4}
          style={[styles.bubble, bubbleStyle, isSafety && styles.safety]}
        >
          {author && <StatusLabel {...author} />}
          <Text selectable color={isOwn ? 'onAccent' : 'foreground'}>
            {message.text}
          </Text>
          <Text
            variant="caption"
            color={isOwn ? 'onAccent' : 'foregroundMuted'}
            style={styles.time}
          >
            {formatTime(message.createdAt)}
          </Text>
        </Column>
        {!isOwn && !isSafety && <View style={styles.accessory}>{accessory}</View>}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  own: { alignItems: 'flex-end', paddingLeft: TOUCH_TARGET },
  other: { alignItems: 'flex-start' },
  line: { alignItems: 'flex-end', maxWidth: '100%' },
  bubble: {
    flexShrink: 1,
    borderRadius: 20,
    borderWidth: 1,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  ownBubble: { borderBottomRightRadius: 6 },
  otherBubble: { borderBottomLeftRadius: 6 },
  safety: { borderWidth: 2 },
  time: { alignSelf: 'flex-end', fontSize: 11, marginVertical: -4 },
  accessory: { width: TOUCH_TARGET },
});
