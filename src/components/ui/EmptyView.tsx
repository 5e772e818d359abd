import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ACCENT_SCENES } from '@/theme/scenes';
import { useTheme } from '@/theme/ThemeScope';

import { Landscape } from './Landscape';
import { Column } from './Layout';
import { Text } from './Text';

interface EmptyViewProps {
  title: string;
  message: string;
  /** The button that fills the list. */
  action?: ReactNode;
}

export function EmptyView({ title, message, action }: EmptyViewProps) {
  const { accent } = useTheme();
  return (
    <Column gap={16} style={styles.container}>
      <View style={styles.art}>
        <Landscape scene={ACCENT_SCENES[accent]} aspectRatio={1.25} />
      </View>
      <Column gap={4}>
        <Text variant="cardTitle" role="heading" isCentered>
          {title}
        </Text>
        <Text color="foregroundMuted" isCentered>
          {message}
        </Text>
      </Column>
      {action}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: 16, paddingVertical: 24 },
  art: {
    width: 140,
    height: 112,
    borderRadius: 20,
    borderTopLeftRadius: 70,
    borderTopRightRadius: 70,
    overflow: 'hidden',
  },
});
