import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { DetailHeader } from '@/components/ui/Headers';
import { ScrollScreen } from '@/components/ui/Screen';
import { useStaffListsQuery } from '@/features/lists/presentation/hooks/useStaffListsQuery';
import { EditorFallback } from '@/features/staff/presentation/components/EditorFallback';
import { useStaffChurch } from '@/features/staff/presentation/hooks/useStaffChurch';

import { buildStaffEventQuery } from '../../data/event.repository';
import { EventEditor } from '../components/EventEditor';

const header = <DetailHeader title="Edit event" isClose />;

export function EditEventScreen() {
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const churchId = useStaffChurch().id;
  const listsQuery = useStaffListsQuery(churchId);
  const eventQuery = useQuery(buildStaffEventQuery({ churchId, eventId }));
  const { data: lists } = listsQuery;
  const { data: event } = eventQuery;

  if (lists && event) {
    return <EventEditor header={header} eventId={eventId} lists={lists} event={event} />;
  }
  return (
    <ScrollScreen header={header}>
      <EditorFallback itemName="event" query={event ? listsQuery : eventQuery} />
    </ScrollScreen>
  );
}
