import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/theme/ThemeScope';

import type { TabRoutes } from './routes';

const TABS = {
  Today: { icon: 'sunny', accent: 'brand' },
  Physical: { icon: 'barbell', accent: 'physical' },
  Mental: { icon: 'book', accent: 'mental' },
  Spirit: { icon: 'leaf', accent: 'spirit' },
  Community: { icon: 'people', accent: 'brand' },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    paddingBottom: insets.bottom,
  };
  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map(({ key, name }, index) => {
        const { icon, accent } = TABS[name as keyof TabRoutes];
        const isSelected = index === state.index;
        const color = isSelected ? accent : 'foregroundSubtle';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            haptic="light"
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} color={color} />
            <Text
              variant="captionStrong"
              color={color}
              allowFontScaling={false}
              style={styles.label}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, paddingHorizontal: 4 },
  tab: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center', gap: 2 },
  label: { fontSize: 10.5, lineHeight: 14 },
});
