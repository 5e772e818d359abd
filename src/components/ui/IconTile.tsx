import { StyleSheet, View } from 'react-native';

import { toTint, type ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeScope';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type IconTileProps = { color?: ColorName } & ({ icon: IconName } | { text: string });

/** A tinted square that leads a row, with an icon or a short text such as a number. */
export function IconTile({ color = 'accent', ...content }: IconTileProps) {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: toTint(colors[color]) }]}>
      {'icon' in content ? (
        <Icon name={content.icon} color={color} />
      ) : (
        <Text variant="row" color={color} maxFontSizeMultiplier={1.3}>
          {content.text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 44, height: 44, borderRadius: 14, alignItems: 'center', justifyContent: 'center' },
});
