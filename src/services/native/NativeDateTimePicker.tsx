import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState } from 'react';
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

/** The library's component reopens its dialog on every render, which resets the selection. */
function AndroidDateTimePicker({ mode, value, onConfirm, onCancel }: DateTimePickerProps) {
  const { parse, pattern } = CONVERSIONS[mode];
  const confirmDate = useEffectEvent((date: Date) => onConfirm(format(date, pattern)));
  const cancel = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: parse(value),
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancel(),
      onError: () => cancel(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, parse, value]);
  return null;
}

function IosDateTimePicker({ title, mode, value, onConfirm, onCancel }: DateTimePickerProps) {
  const { parse, pattern } = CONVERSIONS[mode];
  const { colors, isDark } = useTheme();
  const [selectedDate, setSelectedDate] = useState(() => parse(value));
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => onConfirm(format(selectedDate, pattern))} />}
    >
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedDate}
        accentColor={colors.accent}
        style={{ alignSelf: 'center' }}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
    </Sheet>
  );
}

export const NativeDateTimePicker =
  Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;
