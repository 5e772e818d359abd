import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ComponentType } from 'react';
import { Platform } from 'react-native';

/** The picker is open for as long as it is rendered. Its dates are in the device's zone. */
export interface DatePickerProps {
  mode?: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  accentColor: string;
  onChange: (date: Date) => void;
  /** Called when the picker has closed itself, as a dialog does. */
  onClose: () => void;
}

function InlineDatePicker({ onChange, onClose, ...props }: DatePickerProps) {
  return (
    <DateTimePicker
      {...props}
      display={props.mode === 'time' ? 'spinner' : 'inline'}
      onValueChange={(_event, date) => onChange(date)}
      onDismiss={onClose}
    />
  );
}

// The library's component would reset the open dialog to `value` at each render.
function DialogDatePicker(props: DatePickerProps) {
  const { mode = 'date', value, minimumDate, maximumDate, onChange, onClose } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange(_event, date) {
        onClose();
        onChange(date);
      },
      onDismiss: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

export const DeviceDatePicker: ComponentType<DatePickerProps> =
  Platform.OS === 'android' ? DialogDatePicker : InlineDatePicker;
