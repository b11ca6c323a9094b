import MapPin from 'lucide-react-native/icons/map-pin';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import type { ReaderList, StaffEventDetail } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScrollScreen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { getDateInZone } from '@/features/events/domain/calendarDates';
import { TargetListsField } from '@/features/lists/presentation/components/TargetListsField';
import { RestoredNotice } from '@/features/staff/presentation/components/RestoredNotice';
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
  header: ReactNode;
  eventId: string;
  lists: ReaderList[];
  /** Absent for a new event. */
  event?: StaffEventDetail;
}

export function EventEditor({ header, eventId, lists, event }: EventEditorProps) {
  const church = useStaffChurch();
  const isOnline = useIsOnline();
  const today = getDateInZone(useNow(), church.timeZone);
  const { form, submitForm, confirmDeletion, isSaving, isDeleting, isRestored } = useEventForm({
    path: { churchId: church.id, eventId },
    lists,
    event,
    defaultValues: event ? buildEventValues(event, lists) : buildNewEventValues(today, lists),
  });
  const { control } = form;

  const footer = (
    <>
      <OfflineBanner detail="Saving needs a connection." />
      <FormError control={control} />
      <Button label="Save event" isBusy={isSaving} isDisabled={!isOnline} onPress={submitForm} />
    </>
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      {isRestored && <RestoredNotice />}
      <TextField control={control} name="title" label="Title" />
      {event && <EventDates event={event} />}
      {event?.recurrence && (
        <Notice message="Changes apply to every date of this event, and notify nobody." />
      )}
      <TimeFields form={form} />
      <RepeatFields control={control} today={today} />
      <TextField control={control} name="location" label="Location" icon={MapPin} isOptional />
      <TextField control={control} name="notes" label="Notes" multiline isOptional />
      <Controller
        control={control}
        name="listIds"
        render={({ field, fieldState }) => (
          <TargetListsField
            label="Who is it for?"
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
