import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeScope';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipsProps<Value extends string, Selection> {
  /** Names the group for screen readers. */
  label: string;
  /** The label of each value, in display order. */
  options: Record<Value, string>;
  value: Selection;
}

export function SingleChoiceChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipsProps<Value, Value | undefined> & { onChange: (value: Value) => void }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {listOptions(options).map((option) => (
        <Chip
          key={option}
          role="radio"
          label={options[option]}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

export function MultipleChoiceChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipsProps<Value, readonly Value[]> & { onChange: (values: Value[]) => void }) {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {listOptions(options).map((option) => (
        <Chip
          key={option}
          role="checkbox"
          label={options[option]}
          isSelected={value.includes(option)}
          onPress={() => onChange(toggleOption(value, option))}
        />
      ))}
    </View>
  );
}

export function listOptions<Value extends string>(options: Record<Value, unknown>): Value[] {
  return Object.keys(options) as Value[];
}

export function toggleOption<Value>(selection: readonly Value[], option: Value): Value[] {
  return selection.includes(option)
    ? selection.filter((selected) => selected !== option)
    : [...selection, option];
}

interface ChipProps {
  role: 'radio' | 'checkbox';
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function Chip({ role, label, isSelected, onPress }: ChipProps) {
  const { colors } = useTheme();
  const backgroundColor = isSelected ? colors.accent : colors.surfaceVariant;
  const borderColor = isSelected ? colors.accent : colors.outline;
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      haptic="light"
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor, borderColor }]}>
        <Text variant="label" color={isSelected ? 'onAccent' : 'foregroundMuted'} isCentered>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, maxWidth: '100%', paddingVertical: 4 },
  chip: { borderRadius: 20, borderWidth: 1, paddingHorizontal: 13, paddingVertical: 7 },
});
