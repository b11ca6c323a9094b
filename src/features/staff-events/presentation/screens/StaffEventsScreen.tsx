import { useInfiniteQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { EventPeriod, StaffEvent } from '@/api/generated/types.gen';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { DetailHeader } from '@/components/ui/Headers';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { VStack } from '@/components/ui/Stack';
import { getDateInZone } from '@/features/events/domain/calendarDates';
import { describeRule } from '@/features/events/domain/recurrence';
import { EventCard } from '@/features/events/presentation/components/EventCard';
import { useStaffChurch } from '@/features/staff/presentation/hooks/useStaffChurch';
import { useNow } from '@/hooks/useNow';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { routes } from '@/navigation/routes';
import { spacing } from '@/theme/metrics';

import { buildStaffEventsQuery } from '../../data/event.repository';
import { formatListedTime, getListedDate } from '../../domain/eventSummary';

const EMPTY_TEXTS = {
  upcoming: {
    title: 'No upcoming events',
    message: 'Add your Sunday service once, and set it to repeat every week.',
  },
  past: { title: 'No past events', message: 'Events move here once they are over.' },
};

function StaffEventCard({ event, today }: { event: StaffEvent; today: string }) {
  const church = useStaffChurch();
  const date = getListedDate(event, church.timeZone);
  return (
    <EventCard
      date={date}
      isToday={date === today}
      title={event.title}
      timeText={formatListedTime(event, date, today)}
      location={event.location}
      recurrenceText={event.recurrence && describeRule(event.recurrence, date)}
      isCancelled={event.nextOccurrence?.cancelled ?? false}
      onPress={() => router.push(routes.editEvent(church.id, event.id))}
    />
  );
}

export function StaffEventsScreen() {
  const church = useStaffChurch();
  const today = getDateInZone(useNow(), church.timeZone);
  const [period, setPeriod] = useState<EventPeriod>('upcoming');
  const query = useInfiniteQuery(buildStaffEventsQuery(church.id, period));
  const refreshControl = usePullToRefresh(query.refetch);
  const events = query.data?.pages.flatMap((page) => page.items);
  const loadNextPage = () => query.fetchNextPage({ cancelRefetch: false });

  const listHeader = (
    <VStack gap="xl" style={styles.listHeader}>
      {events && <OfflineBanner detail="This list may be out of date." />}
      <Button
        label="Add an event"
        icon={Plus}
        onPress={() => router.push(routes.newEvent(church.id))}
      />
      <ChipRow label="Show events that are">
        <Chip
          label="Upcoming"
          isSelected={period === 'upcoming'}
          onPress={() => setPeriod('upcoming')}
        />
        <Chip label="Past" isSelected={period === 'past'} onPress={() => setPeriod('past')} />
      </ChipRow>
    </VStack>
  );

  return (
    <Screen header={<DetailHeader title="Events" />}>
      <CardList
        data={events ?? []}
        keyExtractor={(event) => event.id}
        renderItem={({ item }) => <StaffEventCard event={item} today={today} />}
        refreshControl={refreshControl}
        onEndReached={query.hasNextPage && !query.isFetchNextPageError ? loadNextPage : undefined}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          events ? (
            <EmptyState icon={CalendarDays} {...EMPTY_TEXTS[period]} />
          ) : (
            <QueryFallback query={query} />
          )
        }
        ListFooterComponent={
          query.isFetchNextPageError ? (
            <QueryFallback query={{ ...query, refetch: loadNextPage }} />
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ listHeader: { paddingBottom: spacing.lg } });
