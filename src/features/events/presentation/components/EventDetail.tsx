import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { DetailHeader } from '@/components/ui/Headers';
import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/Screen';
import { VStack } from '@/components/ui/Stack';
import { formatListNames } from '@/features/subscriptions/domain/listChoices';
import type { ChurchCache } from '@/features/sync/domain/churchCache';
import { joinParts } from '@/utils/text';

import { AddFailureNotice } from './AddFailureNotice';
import { EventFacts } from './EventFacts';
import type { EventOccurrence } from '../../domain/occurrences';
import { useAddToCalendar } from '../hooks/useAddToCalendar';

interface EventDetailProps extends EventOccurrence {
  cache: ChurchCache;
  /** The `start` that the link to this screen named. */
  linkedStart: string | undefined;
}

export function EventDetail({ event, occurrence, cache, linkedStart }: EventDetailProps) {
  const { addToCalendar, isAdding, addedStart, failure } = useAddToCalendar({ event, occurrence });
  const isAdded = addedStart === occurrence.start;
  const hasMoved = [linkedStart, addedStart].some((start) => start && start !== occurrence.start);

  const footer = !occurrence.cancelled && (
    <>
      {failure && <AddFailureNotice failure={failure} />}
      <Button
        label={isAdded ? 'Added to my calendar' : 'Add to my calendar'}
        icon={isAdded ? CalendarCheck : CalendarPlus}
        variant={isAdded ? 'secondary' : 'primary'}
        isBusy={isAdding}
        onPress={addToCalendar}
      />
    </>
  );

  return (
    <ScrollScreen header={<DetailHeader title={cache.church.name} />} footer={footer}>
      <VStack gap="sm">
        <AppText variant="overline">{formatListNames(event.listIds, cache.lists)}</AppText>
        <AppText variant="screenTitle" role="heading">
          {event.title}
        </AppText>
      </VStack>
      {occurrence.cancelled && (
        <Notice
          tone="danger"
          icon={CalendarX}
          title="Cancelled"
          message={joinParts(
            [
              `This will not take place${event.recurrence ? ' on this date' : ''}.`,
              addedStart && 'You may want to delete it from your own calendar.',
            ],
            ' ',
          )}
        />
      )}
      {hasMoved && !occurrence.cancelled && (
        <Notice message="The date or time has changed. These are the latest details." />
      )}
      <EventFacts event={event} occurrence={occurrence} church={cache.church} />
      {event.notes !== null && (
        <AppText variant="reading" color="textBody" selectable>
          {event.notes}
        </AppText>
      )}
    </ScrollScreen>
  );
}
