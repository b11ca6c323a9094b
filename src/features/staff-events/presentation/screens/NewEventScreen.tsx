import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { DetailHeader } from '@/components/ui/Headers';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { ScrollScreen } from '@/components/ui/Screen';
import { useStaffListsQuery } from '@/features/lists/presentation/hooks/useStaffListsQuery';
import { useStaffChurch } from '@/features/staff/presentation/hooks/useStaffChurch';

import { EventEditor } from '../components/EventEditor';

const TITLE = 'New event';

export function NewEventScreen() {
  const listsQuery = useStaffListsQuery(useStaffChurch().id);
  // Every attempt to save sends this ID, so a retry cannot create a second event.
  const [eventId] = useState(() => randomUUID());

  if (listsQuery.data) {
    return <EventEditor title={TITLE} eventId={eventId} lists={listsQuery.data} />;
  }
  return (
    <ScrollScreen header={<DetailHeader title={TITLE} />}>
      <QueryFallback query={listsQuery} />
    </ScrollScreen>
  );
}
