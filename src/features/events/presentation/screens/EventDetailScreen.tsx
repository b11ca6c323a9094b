import { useLocalSearchParams } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';

import { hasErrorCode } from '@/api/errors';
import { EmptyState } from '@/components/ui/EmptyState';
import { DetailHeader } from '@/components/ui/Headers';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { ScrollScreen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useSyncedChurch } from '@/features/sync/presentation/hooks/useSyncedChurch';
import { useNow } from '@/hooks/useNow';

import { findLinkedOccurrence } from '../../domain/occurrences';
import { EventDetail } from '../components/EventDetail';

export function EventDetailScreen() {
  const { churchId, eventId, start } = useLocalSearchParams<{
    churchId: string;
    eventId: string;
    start?: string;
  }>();
  const { cache, sync } = useSyncedChurch(churchId);
  const now = useNow();
  const event = cache?.events.find(({ id }) => id === eventId);
  const occurrence =
    cache && event && findLinkedOccurrence(event, start, now, cache.church.timeZone);
  if (occurrence) {
    return <EventDetail event={event} occurrence={occurrence} cache={cache} linkedStart={start} />;
  }

  // A push can name an event that is newer than the cache, so only a finished sync proves it gone.
  const isUnavailable =
    (sync.isSuccess && sync.fetchStatus === 'idle') ||
    hasErrorCode(sync.error, 'not_found', 'church_hidden');
  return (
    <ScrollScreen header={<DetailHeader title={cache?.church.name ?? ''} />}>
      {isUnavailable ? (
        <EmptyState
          icon={CalendarOff}
          tone="neutral"
          title="This event is no longer available"
          message="The church has removed it, or it is in a list that you don’t follow."
        />
      ) : (
        <QueryFallback query={sync} skeleton={<Skeleton cardCount={1} lineCount={3} />} />
      )}
    </ScrollScreen>
  );
}
