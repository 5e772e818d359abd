import { lightFormat, parse } from 'date-fns';

import type { DatePickerProps } from '@/services/DatePicker';

const INPUTS = {
  date: { label: 'Date picker', format: 'yyyy-MM-dd' },
  time: { label: 'Time picker', format: 'HH:mm' },
};

export function BrowserDatePicker(props: DatePickerProps) {
  const { mode = 'date', value, minimumDate, maximumDate, onChange } = props;
  const { label, format } = INPUTS[mode];
  return (
    <input
      type={mode}
      aria-label={label}
      autoFocus
      required
      defaultValue={lightFormat(value, format)}
      min={minimumDate && lightFormat(minimumDate, format)}
      max={maximumDate && lightFormat(maximumDate, format)}
      onChange={({ target }) =>
        target.validity.valid && onChange(parse(target.value, format, value))
      }
      style={{ padding: 12, fontSize: 16 }}
    />
  );
}
