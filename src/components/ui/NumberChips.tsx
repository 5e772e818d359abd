import type { StyleProp, ViewStyle } from 'react-native';

import { SingleChoiceChips } from '@/components/ui/Chips';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

interface NumberChipsProps {
  label: string;
  /** Integers. `value` is offered too when it is not among them. */
  options: readonly number[];
  value: number;
  formatOption?: (option: number) => string;
  onChange: (value: number) => void;
  style?: StyleProp<ViewStyle>;
}

export function NumberChips({
  label,
  options,
  value,
  formatOption = String,
  onChange,
  style,
}: NumberChipsProps) {
  const labels = Object.fromEntries(
    [...options, value].map((option) => [option, formatOption(option)]),
  );
  return (
    <Column gap={4} style={style}>
      <Text variant="overline">{label}</Text>
      {/* In a row, the chips would otherwise overflow instead of wrapping. */}
      <Column style={{ maxWidth: '100%' }}>
        <SingleChoiceChips
          label={label}
          options={labels}
          value={String(value)}
          onChange={(option) => onChange(Number(option))}
        />
      </Column>
    </Column>
  );
}
