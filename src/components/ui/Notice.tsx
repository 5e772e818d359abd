import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { toTint, type ColorName } from '@/theme/colors';
import { CONTROL_RADIUS } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeScope';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  icon?: IconName;
  color?: ColorName;
  /** Text buttons below the message. */
  actions?: ReactNode;
}

/** A tinted message within a screen. */
export function Notice({
  message,
  icon = 'information-circle-outline',
  color = 'accent',
  actions,
}: NoticeProps) {
  const backgroundColor = toTint(useTheme().colors[color], 0.1);
  return (
    <Row style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} color={color} />
      <Column isFlexible>
        <Text aria-live="polite">{message}</Text>
        {actions ? (
          <Row gap={20} style={styles.actions}>
            {actions}
          </Row>
        ) : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start', borderRadius: CONTROL_RADIUS, padding: 12 },
  actions: { flexWrap: 'wrap', rowGap: 0, marginBottom: -8 },
});
