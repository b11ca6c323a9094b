import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';

import { DateTimeField } from '@/components/ui/DateTimeField';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { HStack, VStack } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { ChurchTimeNote } from '@/features/events/presentation/components/ChurchTimeNote';
import { useStaffChurch } from '@/features/staff/presentation/hooks/useStaffChurch';
import { useTheme } from '@/theme/ThemeProvider';

import { type EventFormValues, moveStart } from '../../domain/eventForm';

const DATE_FIELD_FLEX = 1.5;

interface WallClockFieldsProps {
  dateLabel: string;
  /** Absent for an all-day event. */
  timeLabel: string | undefined;
  value: string;
  onChange: (value: string) => void;
}

function WallClockFields({ dateLabel, timeLabel, value, onChange }: WallClockFieldsProps) {
  const { isLargeText } = useTheme();
  const [date = '', time = ''] = value.split('T');
  const Container = isLargeText ? VStack : HStack;
  return (
    <Container gap="md" align="stretch">
      <VStack style={!isLargeText && { flex: DATE_FIELD_FLEX }}>
        <DateTimeField
          mode="date"
          label={dateLabel}
          value={date}
          onChange={(newDate) => onChange(`${newDate}T${time}`)}
        />
      </VStack>
      {timeLabel !== undefined && (
        <VStack fills={!isLargeText}>
          <DateTimeField
            mode="time"
            label={timeLabel}
            value={time}
            onChange={(newTime) => onChange(`${date}T${newTime}`)}
          />
        </VStack>
      )}
    </Container>
  );
}

export function TimeFields({ form }: { form: UseFormReturn<EventFormValues> }) {
  const { control } = form;
  const church = useStaffChurch();
  const [allDay, start, end] = useWatch({ control, name: ['allDay', 'start', 'end'] });
  const { errors } = useFormState({ control });
  const errorMessage = (errors.start ?? errors.end)?.message;

  function applyChanges(changes: Partial<EventFormValues>): void {
    form.setValues(changes, { shouldDirty: true });
    void form.trigger(['start', 'end', 'untilDate']);
  }

  return (
    <VStack gap="lg">
      <RowGroup>
        <SwitchRow
          title="All day"
          value={allDay}
          onChange={(value) => applyChanges({ allDay: value })}
        />
      </RowGroup>
      <WallClockFields
        dateLabel="Start date"
        timeLabel={allDay ? undefined : 'Start time'}
        value={start}
        onChange={(value) => applyChanges(moveStart(form.getValues(), value))}
      />
      <WallClockFields
        dateLabel="End date"
        timeLabel={allDay ? undefined : 'End time'}
        value={end}
        onChange={(value) => applyChanges({ end: value })}
      />
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      {!allDay && <ChurchTimeNote church={church} />}
    </VStack>
  );
}
