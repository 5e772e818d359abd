import { endOfDay, parseISO } from 'date-fns';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { formatDate } from '@/rules/format';
import { toLocalDate } from '@/rules/localDate';
import type { LocalDate } from '@/store/api/generated';
import { BUTTON_HEIGHT, CONTROL_RADIUS } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeScope';

import { ErrorText } from './ErrorText';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DateFieldProps {
  label: string;
  value: LocalDate;
  onChange: (value: LocalDate) => void;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  error?: string;
}

/** A field that opens the system's date picker. */
export function DateField({ label, value, onChange, minDate, maxDate, error }: DateFieldProps) {
  const { DatePicker } = useServices();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const formattedDate = formatDate(value, 'medium');
  const validBorderColor = isOpen ? colors.accent : colors.outline;
  const borderColor = error ? colors.danger : validBorderColor;

  function togglePicker() {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  return (
    <Column gap={6}>
      <Text variant="label" color="foregroundMuted" aria-hidden>
        {label}
      </Text>
      <Touchable
        aria-label={`${label}: ${formattedDate}`}
        aria-expanded={isOpen}
        onPress={togglePicker}
        style={[styles.box, { backgroundColor: colors.surface, borderColor }]}
      >
        <Text style={styles.value}>{formattedDate}</Text>
        <Icon name="calendar-outline" size={20} color="accent" />
      </Touchable>
      <ErrorText message={error} />
      {isOpen && (
        <View style={styles.picker}>
          <DatePicker
            value={parseISO(value)}
            minimumDate={minDate ? parseISO(minDate) : undefined}
            maximumDate={maxDate ? endOfDay(parseISO(maxDate)) : undefined}
            accentColor={colors.accent}
            onChange={(date) => onChange(toLocalDate(date))}
            onClose={() => setIsOpen(false)}
          />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 16,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1.5,
  },
  value: { flex: 1, fontSize: 16 },
  picker: { alignItems: 'center' },
});
