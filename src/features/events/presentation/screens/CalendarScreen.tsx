import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { HomeTabList } from '@/features/home/presentation/components/HomeTabList';
import { useChurchHome } from '@/features/home/presentation/hooks/useChurchHome';
import type { ChurchCache } from '@/features/sync/domain/churchCache';
import { routes } from '@/navigation/routes';
import { spacing } from '@/theme/metrics';

import { formatTimeOnDate } from '../../domain/eventText';
import { AgendaHeading } from '../components/AgendaHeading';
import { ChurchTimeNote } from '../components/ChurchTimeNote';
import { EventCard } from '../components/EventCard';
import { MonthGrid } from '../components/MonthGrid';
import { MonthToolbar } from '../components/MonthToolbar';
import { SubscribeRow } from '../components/SubscribeRow';
import { type CalendarView, useCalendarView } from '../hooks/useCalendarView';

function getEmptyText({ selectedDate, omitsPastDays }: CalendarView) {
  if (selectedDate) {
    return { title: 'Nothing on this day', subtitle: 'Days with a dot have something on.' };
  }
  return {
    title: omitsPastDays ? 'Nothing more this month' : 'Nothing on this month',
    subtitle: 'Try the next month. When the church adds an event, it will appear here.',
  };
}

export function CalendarScreen() {
  const { cache } = useChurchHome();
  return cache ? <CalendarList cache={cache} /> : <HomeTabList />;
}

function CalendarList({ cache: { church, events } }: { cache: ChurchCache }) {
  const view = useCalendarView(events, church.timeZone);
  return (
    <HomeTabList
      data={view.agendaEntries}
      keyExtractor={({ event, occurrence, date }) => `${date}/${event.id}/${occurrence.start}`}
      renderItem={({ item: { event, occurrence, date } }) => (
        <EventCard
          date={date}
          isToday={date === view.today}
          title={event.title}
          timeText={formatTimeOnDate(occurrence, date)}
          location={event.location}
          isCancelled={occurrence.cancelled}
          onPress={() => router.push(routes.event(church.id, event.id, occurrence.start))}
        />
      )}
      ListEmptyComponent={
        <RowGroup>
          <Row icon={CalendarDays} {...getEmptyText(view)} />
        </RowGroup>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          <SubscribeRow churchId={church.id} />
        </View>
      }
    >
      <MonthToolbar view={view} />
      <MonthGrid view={view} />
      <AgendaHeading view={view} />
      <ChurchTimeNote church={church} />
    </HomeTabList>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.xxl } });
