import { type Control, useController } from 'react-hook-form';

import { DateTimeField } from '@/components/ui/DateTimeField';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { VStack } from '@/components/ui/Stack';
import { ChurchTimeNote } from '@/features/events/presentation/components/ChurchTimeNote';
import { useStaffChurch } from '@/features/staff/presentation/hooks/useStaffChurch';

import type { PostFormValues } from '../../domain/postForm';

const LABEL = 'When should it go out?';
const OPTIONS = [
  { label: 'Now', value: false },
  { label: 'Later', value: true },
];

export function ScheduleField({ control }: { control: Control<PostFormValues> }) {
  const church = useStaffChurch();
  const { field: isScheduled } = useController({ control, name: 'isScheduled' });
  const { field: publishAt, fieldState } = useController({ control, name: 'publishAt' });
  const [date = '', time = ''] = publishAt.value.split('T');

  return (
    <VStack gap="lg">
      <Field label={LABEL}>
        <SegmentedControl
          label={LABEL}
          options={OPTIONS}
          value={isScheduled.value}
          onChange={isScheduled.onChange}
        />
      </Field>
      {isScheduled.value && (
        <>
          <DateTimeField
            label="Date"
            mode="date"
            value={date}
            onChange={(newDate) => publishAt.onChange(`${newDate}T${time}`)}
          />
          <DateTimeField
            label="Time"
            mode="time"
            value={time}
            error={fieldState.error?.message}
            onChange={(newTime) => publishAt.onChange(`${date}T${newTime}`)}
          />
          <ChurchTimeNote church={church} />
        </>
      )}
    </VStack>
  );
}
