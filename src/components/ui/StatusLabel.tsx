import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/colors';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export interface StatusLabelProps {
  icon: IconName;
  label: string;
  color: ColorName;
}

/** A short state with its icon, so that the color is never the only signal. */
export function StatusLabel({ icon, label, color }: StatusLabelProps) {
  return (
    <Row gap={4} style={styles.shrinking}>
      <Icon name={icon} size={14} color={color} />
      <Text variant="captionStrong" color={color} style={styles.shrinking}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ shrinking: { flexShrink: 1, minWidth: 0 } });
