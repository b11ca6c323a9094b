import { type Control, useController, useWatch } from 'react-hook-form';

import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

import type { EventFormValues } from '../../domain/eventForm';

export function ReminderField({ control }: { control: Control<EventFormValues> }) {
  const allDay = useWatch({ control, name: 'allDay' });
  const { field } = useController({ control, name: 'reminderMinutes' });
  const helper = allDay
    ? 'Sent at 9 in the morning to people who get notifications from these lists.'
    : 'Sent before the start to people who get notifications from these lists.';
  return (
    <Field label="Reminder" helper={field.value === null ? undefined : helper}>
      <SegmentedControl<EventFormValues['reminderMinutes']>
        label="Reminder"
        options={[
          { label: 'None', value: null },
          { label: allDay ? 'On the day' : '1 hour', value: 60 },
          { label: allDay ? 'Day before' : '1 day', value: 1440 },
        ]}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
