import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { DetailHeader } from '@/components/ui/Headers';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { ScrollScreen } from '@/components/ui/Screen';
import { useStaffListsQuery } from '@/features/lists/presentation/hooks/useStaffListsQuery';
import { useStaffChurch } from '@/features/staff/presentation/hooks/useStaffChurch';

import { buildStaffEventQuery } from '../../data/event.repository';
import { EventEditor } from '../components/EventEditor';

const TITLE = 'Edit event';

export function EditEventScreen() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const churchId = useStaffChurch().id;
  const listsQuery = useStaffListsQuery(churchId);
  const eventQuery = useQuery(buildStaffEventQuery({ churchId, eventId }));
  const { data: lists } = listsQuery;
  const { data: event } = eventQuery;

  if (lists && event) {
    return <EventEditor title={TITLE} eventId={eventId} lists={lists} event={event} />;
  }
  return (
    <ScrollScreen header={<DetailHeader title={TITLE} />}>
      <QueryFallback query={event ? listsQuery : eventQuery} />
    </ScrollScreen>
  );
}
