// The system's own date and time pickers.
import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { Platform } from 'react-native';

import { Chip } from '@/components/Chip';
import { showError } from '@/components/dialogs';
import { usePalette } from '@/components/theme';
import { dayAt, instantOf } from '@/lib/plan/days';

import { dayInWords, timeInWords } from './dateWords';
import type { PickerProps } from './pickerProps';
import { today } from './useToday';

/** No country changes its clocks on this day, so it has every time. */
const PLAIN_DAY = '2023-01-15';

export function Picker({ label, mode, value, onChange }: PickerProps) {
  const { accent } = usePalette();
  const isDate = mode === 'date';
  const options = {
    mode,
    value: new Date(isDate ? instantOf(value, '12:00') : instantOf(PLAIN_DAY, value)),
    minimumDate: isDate ? dayjs().startOf('day').toDate() : undefined,
    onValueChange: (_: unknown, picked: Date) =>
      onChange(isDate ? dayAt(picked) : dayjs(picked).format('HH:mm')),
  };
  if (Platform.OS === 'ios') {
    return (
      <SystemPicker
        {...options}
        testID={`${mode}-input`}
        accessibilityLabel={label}
        display="compact"
        accentColor={accent}
      />
    );
  }
  const words = isDate ? dayInWords(value, today()) : timeInWords(value);
  return (
    <Chip
      testID={`${mode}-input`}
      label={words}
      aria-label={`${label}: ${words}`}
      onPress={() => DateTimePickerAndroid.open({ ...options, onError: showError })}
    />
  );
}
