import { StyleSheet, Switch, View } from 'react-native';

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
  const { colors } = useTheme();
  return (
    <Touchable role="switch" aria-checked={isOn} haptic="light" onPress={() => onChange(!isOn)}>
      <ListRow
        leading={<IconTile icon={icon} />}
        title={title}
        subtitle={subtitle}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch value={isOn} trackColor={{ true: colors.accent, false: colors.outline }} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
