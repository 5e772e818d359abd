import { StyleSheet } from 'react-native';

import { CARD_PADDING, CARD_SHADOW } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeScope';

import { listOptions } from './Chips';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

export interface Choice {
  icon: IconName;
  label: string;
  description: string;
}

interface ChoiceTileProps extends Choice {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceTile({
  role,
  icon,
  label,
  description,
  isSelected,
  onPress,
}: ChoiceTileProps) {
  const { colors } = useTheme();
  const borderColor = isSelected ? colors.accent : colors.outline;
  return (
    <Touchable
      role={role}
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      haptic="light"
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.surface, borderColor }]}
    >
      <ListRow
        leading={<IconTile icon={icon} />}
        title={label}
        subtitle={description}
        trailing={
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color={isSelected ? 'accent' : 'foregroundSubtle'}
          />
        }
      />
    </Touchable>
  );
}

interface ChoiceTilesProps<Value extends string> {
  role: ChoiceTileProps['role'];
  /** Names the group for screen readers. */
  label: string;
  choices: Record<Value, Choice>;
  isSelected: (value: Value) => boolean;
  onPress: (value: Value) => void;
}

export function ChoiceTiles<Value extends string>({
  role,
  label,
  choices,
  isSelected,
  onPress,
}: ChoiceTilesProps<Value>) {
  return (
    <Column role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label} gap={8}>
      {listOptions(choices).map((value) => (
        <ChoiceTile
          key={value}
          {...choices[value]}
          role={role}
          isSelected={isSelected(value)}
          onPress={() => onPress(value)}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: {
    borderRadius: 20,
    borderWidth: 2,
    paddingHorizontal: CARD_PADDING,
    boxShadow: CARD_SHADOW,
  },
});
