import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';

import { DateTimeField } from '@/components/ui/DateTimeField';
import { OptionCard } from '@/components/ui/OptionCard';
import { PickerField } from '@/components/ui/PickerField';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { VStack } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { getDatePart } from '@/features/events/domain/calendarDates';
import { describeFrequency, listFrequencies } from '@/features/events/domain/recurrence';

import type { EventFormValues } from '../../domain/eventForm';

interface RepeatFieldsProps {
  control: Control<EventFormValues>;
  today: string;
}

export function RepeatFields({ control, today }: RepeatFieldsProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const startDate = getDatePart(useWatch({ control, name: 'start' }));
  const frequency = useController({ control, name: 'recurrence' });
  const until = useController({ control, name: 'untilDate' });
  const repeats = frequency.field.value !== 'never';
  const defaultUntilDate = startDate > today ? startDate : today;

  return (
    <VStack gap="lg">
      <PickerField
        label="Repeats"
        icon={Repeat}
        valueText={describeFrequency(frequency.field.value, startDate)}
        error={frequency.fieldState.error?.message}
        onPress={() => setIsSheetOpen(true)}
      />
      {repeats && (
        <RowGroup>
          <SwitchRow
            title="End the series"
            subtitle="Choose the last date that it takes place"
            value={until.field.value !== null}
            onChange={(hasEnd) => until.field.onChange(hasEnd ? defaultUntilDate : null)}
          />
        </RowGroup>
      )}
      {repeats && until.field.value !== null && (
        <DateTimeField
          mode="date"
          label="Last date"
          value={until.field.value}
          error={until.fieldState.error?.message}
          onChange={until.field.onChange}
        />
      )}
      {isSheetOpen && (
        <Sheet title="Repeats" onClose={() => setIsSheetOpen(false)}>
          <VStack gap="sm" role="radiogroup" aria-label="Repeats">
            {listFrequencies(startDate).map((option) => (
              <OptionCard
                key={option}
                title={describeFrequency(option, startDate)}
                isSelected={option === frequency.field.value}
                onSelect={() => {
                  setIsSheetOpen(false);
                  frequency.field.onChange(option);
                }}
              />
            ))}
          </VStack>
        </Sheet>
      )}
    </VStack>
  );
}
