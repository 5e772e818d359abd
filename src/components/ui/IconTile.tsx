import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { toTint, type ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeScope';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export const TILE_SIZE = 44;

/** A tinted square that leads a row. */
export function Tile({ color = 'accent', children }: { color?: ColorName; children: ReactNode }) {
  const backgroundColor = toTint(useTheme().colors[color]);
  return <View style={[styles.tile, { backgroundColor }]}>{children}</View>;
}

type IconTileProps = { color?: ColorName } & ({ icon: IconName } | { text: string });

/** A tile with an icon or a short text such as a number. */
export function IconTile({ color = 'accent', ...content }: IconTileProps) {
  return (
    <Tile color={color}>
      {'icon' in content ? (
        <Icon name={content.icon} color={color} />
      ) : (
        <Text variant="row" color={color} maxFontSizeMultiplier={1.3}>
          {content.text}
        </Text>
      )}
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
