import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/button';
import type { DatePickerProps } from '@/services/services';

export function NativeDatePicker({ label, value, onChange }: DatePickerProps) {
  const pickerProps = {
    value,
    mode: 'date',
    onValueChange: (_: unknown, date: Date) => onChange(date),
  } as const;

  if (Platform.OS === 'ios')
    return <DateTimePicker {...pickerProps} display="inline" accessibilityLabel={label} />;
  return (
    <Button
      variant="secondary"
      icon="calendar-outline"
      label={format(value, 'MMMM d, yyyy')}
      accessibilityLabel={`${label}, ${format(value, 'MMMM d, yyyy')}`}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    />
  );
}
