import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';

import { useServices } from '@/services/ServicesContext';
import { formatWallClock } from '@/utils/dates';

import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** `2027-03-14` in date mode, `10:30` in time mode. */
  value: string;
  onChange: (value: string) => void;
}

export function DateTimeField({ mode, value, onChange, ...fieldProps }: DateTimeFieldProps) {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';
  return (
    <>
      <PickerField
        icon={isDate ? Calendar : Clock}
        valueText={
          isDate
            ? formatWallClock(value, 'mediumDate')
            : formatWallClock(`2000-01-01T${value}`, 'time')
        }
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <DateTimePicker
          title={fieldProps.label}
          mode={mode}
          value={value}
          onCancel={() => setIsOpen(false)}
          onConfirm={(newValue) => {
            setIsOpen(false);
            onChange(newValue);
          }}
        />
      )}
    </>
  );
}
