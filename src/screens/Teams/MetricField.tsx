import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import DropDownPicker from 'react-native-dropdown-picker';

import { listOptions } from '@/components/ui/Chips';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { TeamMetric } from '@/store/api/generated';
import { BUTTON_HEIGHT, CONTROL_RADIUS } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeScope';
import { TEXT_STYLES } from '@/theme/typography';

import { TEAM_METRICS } from './labels';

const LABEL = 'Ranked by';
const ITEMS = listOptions(TEAM_METRICS).map((value) => ({
  value,
  label: TEAM_METRICS[value].label,
}));

interface MetricFieldProps {
  value: TeamMetric;
  onChange: (value: TeamMetric) => void;
}

export function MetricField({ value, onChange }: MetricFieldProps) {
  const { colors, scheme } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const { label, explanation } = TEAM_METRICS[value];
  const boxStyle = [
    styles.box,
    { backgroundColor: colors.surface, borderColor: isOpen ? colors.accent : colors.outline },
  ];
  return (
    <Column gap={6} style={styles.field}>
      <Text variant="label" color="foregroundMuted" aria-hidden>
        {LABEL}
      </Text>
      <DropDownPicker
        // An open list keeps the text color of the previous scheme.
        key={scheme}
        items={ITEMS}
        value={value}
        setValue={(getValue) => onChange(getValue(value) as TeamMetric)}
        open={isOpen}
        setOpen={setIsOpen}
        onOpen={Keyboard.dismiss}
        closeOnBackPressed
        // The default, a FlatList, cannot be nested in the screen's scroll view.
        listMode="SCROLLVIEW"
        dropDownDirection="BOTTOM"
        props={{
          accessibilityRole: 'button',
          'aria-label': `${LABEL}: ${label}`,
          'aria-expanded': isOpen,
        }}
        itemProps={{ accessibilityRole: 'menuitem' }}
        ArrowDownIconComponent={() => <Icon name="chevron-down" size={20} color="accent" />}
        ArrowUpIconComponent={() => <Icon name="chevron-up" size={20} color="accent" />}
        TickIconComponent={() => <Icon name="checkmark" size={20} color="accent" />}
        style={[boxStyle, styles.row]}
        dropDownContainerStyle={boxStyle}
        listItemContainerStyle={styles.row}
        textStyle={[styles.text, { color: colors.foreground }]}
      />
      <Text variant="caption">{explanation}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The open list covers the fields below.
  field: { zIndex: 1 },
  box: { borderRadius: CONTROL_RADIUS, borderWidth: 1.5 },
  row: { height: 'auto', minHeight: BUTTON_HEIGHT, paddingHorizontal: 16 },
  text: { fontFamily: TEXT_STYLES.body.fontFamily, fontSize: 16 },
});
