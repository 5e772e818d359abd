import { parseISO } from 'date-fns';

import { toLocalDate } from '@/rules/localDate';
import type { DatePickerProps } from '@/services/DatePicker';

export function BrowserDatePicker({ value, minimumDate, maximumDate, onChange }: DatePickerProps) {
  return (
    <input
      type="date"
      aria-label="Date picker"
      autoFocus
      required
      defaultValue={toLocalDate(value)}
      min={minimumDate && toLocalDate(minimumDate)}
      max={maximumDate && toLocalDate(maximumDate)}
      onChange={({ target }) => target.validity.valid && onChange(parseISO(target.value))}
      style={{ padding: 12, fontSize: 16 }}
    />
  );
}
