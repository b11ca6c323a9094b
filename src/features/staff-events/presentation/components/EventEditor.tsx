import MapPin from 'lucide-react-native/icons/map-pin';
import Trash from 'lucide-react-native/icons/trash';
import { Controller } from 'react-hook-form';

import type { ReaderList, StaffEventDetail } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { DetailHeader } from '@/components/ui/Headers';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScrollScreen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { getDateInZone } from '@/features/events/domain/calendarDates';
import { TargetListsField } from '@/features/lists/presentation/components/TargetListsField';
import { useStaffChurch } from '@/features/staff/presentation/hooks/useStaffChurch';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';

import { EventDates } from './EventDates';
import { ReminderField } from './ReminderField';
import { RepeatFields } from './RepeatFields';
import { TimeFields } from './TimeFields';
import { buildEventValues, buildNewEventValues } from '../../domain/eventForm';
import { useEventForm } from '../hooks/useEventForm';

interface EventEditorProps {
  title: string;
  eventId: string;
  lists: ReaderList[];
  /** Absent for a new event. */
  event?: StaffEventDetail;
}

export function EventEditor({ title, eventId, lists, event }: EventEditorProps) {
  const church = useStaffChurch();
  const isOnline = useIsOnline();
  const today = getDateInZone(useNow(), church.timeZone);
  const { form, submit, confirmDeletion, isDeleting } = useEventForm({
    path: { churchId: church.id, eventId },
    lists,
    event,
    defaultValues: event ? buildEventValues(event, lists) : buildNewEventValues(today, lists),
  });
  const { control } = form;

  const footer = (
    <>
      <OfflineBanner detail="You can save when you’re back online." />
      <FormError control={control} />
      <Button
        label="Save event"
        isBusy={form.formState.isSubmitting}
        isDisabled={!isOnline}
        onPress={submit}
      />
    </>
  );

  return (
    <ScrollScreen header={<DetailHeader title={title} />} footer={footer}>
      <TextField control={control} name="title" label="Title" />
      {event && <EventDates event={event} />}
      {event?.recurrence && <Notice message="Changes to this event apply to all of its dates." />}
      <TimeFields form={form} />
      <RepeatFields control={control} today={today} />
      <TextField control={control} name="location" label="Location" icon={MapPin} isOptional />
      <TextField control={control} name="notes" label="Notes" multiline isOptional />
      <Controller
        control={control}
        name="listIds"
        render={({ field, fieldState }) => (
          <TargetListsField
            label="Lists"
            helper="People who follow these lists will see the event."
            lists={lists}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <ReminderField control={control} />
      {event && (
        <Button
          label="Delete event"
          variant="destructive"
          icon={Trash}
          isBusy={isDeleting}
          isDisabled={!isOnline}
          onPress={confirmDeletion}
        />
      )}
    </ScrollScreen>
  );
}
