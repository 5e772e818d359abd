import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ACCENT_SCENES, ERROR_SCENE } from '@/theme/scenes';
import { useTheme } from '@/theme/ThemeScope';

import { Icon, type IconName } from './Icon';
import { Landscape } from './Landscape';
import { Column } from './Layout';
import { Text } from './Text';
import { useIsShortWindow } from './useIsShortWindow';

interface EmptyViewProps {
  title: string;
  message: string;
  /** The button that fills the list. */
  action?: ReactNode;
  /** Marks a failure: the art is `ERROR_SCENE`, with this icon on it. */
  errorIcon?: IconName;
}

export function EmptyView({ title, message, action, errorIcon }: EmptyViewProps) {
  const { accent, colors } = useTheme();
  const isShort = useIsShortWindow();
  return (
    <Column gap={16} style={[styles.container, isShort && styles.shortContainer]}>
      <View style={[styles.art, isShort && styles.shortArt]}>
        <Landscape scene={errorIcon ? ERROR_SCENE : ACCENT_SCENES[accent]} aspectRatio={1.25} />
      </View>
      {errorIcon && (
        <View
          style={[styles.disc, { backgroundColor: colors.surface, borderColor: colors.outline }]}
        >
          <Icon name={errorIcon} size={24} color="danger" />
        </View>
      )}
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
  shortContainer: { paddingHorizontal: 0, paddingVertical: 8 },
  shortArt: { width: 100, height: 80, borderTopLeftRadius: 50, borderTopRightRadius: 50 },
  disc: {
    width: 44,
    height: 44,
    borderRadius: 22,
    borderWidth: 1,
    marginTop: -40,
    marginBottom: -4,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
