import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { DetailHeader } from '@/components/ui/Headers';
import { ScrollScreen } from '@/components/ui/Screen';
import { useStaffListsQuery } from '@/features/lists/presentation/hooks/useStaffListsQuery';
import { EditorFallback } from '@/features/staff/presentation/components/EditorFallback';
import { useStaffChurch } from '@/features/staff/presentation/hooks/useStaffChurch';

import { EventEditor } from '../components/EventEditor';

const header = <DetailHeader title="New event" isClose />;

export function NewEventScreen() {
  const listsQuery = useStaffListsQuery(useStaffChurch().id);
  // Every attempt to save sends this ID, so a retry cannot create a second event.
  const [eventId] = useState(() => randomUUID());

  if (listsQuery.data) {
    return <EventEditor header={header} eventId={eventId} lists={listsQuery.data} />;
  }
  return (
    <ScrollScreen header={header}>
      <EditorFallback itemName="event" query={listsQuery} />
    </ScrollScreen>
  );
}
