import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useTheme } from '@/theme/ThemeScope';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row that toggles as a whole. The switch inside only shows the state. */
export function SwitchRow({ icon, title, subtitle, isOn, onChange }: SwitchRowProps) {
  return (
    <Touchable role="switch" aria-checked={isOn} haptic="light" onPress={() => onChange(!isOn)}>
      <ListRow
        leading={<IconTile icon={icon} />}
        title={title}
        subtitle={subtitle}
        trailing={<SwitchIndicator isOn={isOn} />}
      />
    </Touchable>
  );
}

function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const { colors } = useTheme();
  const trackStyle = isOn
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.foregroundSubtle };
  const thumbStyle = {
    backgroundColor: isOn ? colors.onAccent : colors.foregroundSubtle,
    transform: [{ translateX: isOn ? 20 : 0 }, { scale: isOn ? 1 : 0.75 }],
    transitionProperty: 'transform',
    transitionDuration: 150,
  } as const;
  return (
    <View style={[styles.track, trackStyle]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 50, height: 30, borderRadius: 15, borderWidth: 1.5, padding: 2.5 },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
