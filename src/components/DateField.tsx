import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { atHour, dayOf, showDate } from '@/domain/calendar';
import { Chip, Chips } from './Chip';
import type { DateFieldProps } from './DateField.types';

const NOON = 12;

export function DateField({ label, value, latest, onChange }: DateFieldProps): ReactNode {
  const picker = {
    mode: 'date',
    value: atHour(value, NOON),
    maximumDate: atHour(latest, 23),
    onValueChange: (_event: unknown, picked: Date) => onChange(dayOf(picked)),
  } as const;
  return (
    <Chips>
      {Platform.OS === 'android' ? (
        <Chip
          icon="calendar-outline"
          label={showDate(value)}
          aria-label={`${label}: ${showDate(value)}`}
          onPress={() => DateTimePickerAndroid.open(picker)}
        />
      ) : (
        <DateTimePicker {...picker} accessibilityLabel={label} display="compact" />
      )}
    </Chips>
  );
}
