import DateTimePicker from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useTheme } from '@/theme/ThemeProvider';

import type { DateTimePickerProps } from '../types';

// The values are wall-clock times. A date is held at noon, and a time on a day with no daylight
// saving transition, so that the phone's own time zone cannot shift either.
const CONVERSIONS = {
  date: { parse: (value: string) => parseISO(`${value}T12:00`), pattern: 'yyyy-MM-dd' },
  time: { parse: (value: string) => parseISO(`2025-01-08T${value}`), pattern: 'HH:mm' },
};

export function NativeDateTimePicker(props: DateTimePickerProps) {
  const { title, mode, value, onConfirm, onCancel } = props;
  const { colors, isDark } = useTheme();
  const [selectedDate, setSelectedDate] = useState(() => CONVERSIONS[mode].parse(value));
  const confirmDate = (date: Date) => onConfirm(format(date, CONVERSIONS[mode].pattern));

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        mode={mode}
        value={selectedDate}
        onValueChange={(_event, date) => confirmDate(date)}
        onDismiss={onCancel}
      />
    );
  }
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => confirmDate(selectedDate)} />}
    >
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedDate}
        accentColor={colors.accent}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
    </Sheet>
  );
}
