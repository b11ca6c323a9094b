import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useChurchHome } from '@/features/home/presentation/hooks/useChurchHome';
import { useNow } from '@/hooks/useNow';
import { routes } from '@/navigation/routes';

import { getDateInZone } from '../../domain/calendarDates';
import { formatTimeOnDate, formatUpcomingDate } from '../../domain/eventText';
import { findNextEvent } from '../../domain/occurrences';

export function NextEventCard() {
  const { churchId, cache } = useChurchHome();
  const now = useNow();
  const nextEvent = cache && findNextEvent(cache.events, now, cache.church.timeZone);
  if (!nextEvent) return null;

  const { event, occurrence } = nextEvent;
  const today = getDateInZone(now, occurrence.timeZone);
  const date = occurrence.firstDate > today ? occurrence.firstDate : today;
  const timeText = `${formatUpcomingDate(date, today)} · ${formatTimeOnDate(occurrence, date)}`;
  return (
    <Card isFlush>
      <Row
        icon={CalendarClock}
        title={event.title}
        subtitle={timeText}
        spokenLabel={`Next event: ${event.title}, ${timeText}`}
        onPress={() => router.push(routes.event(churchId, event.id, occurrence.start))}
      />
    </Card>
  );
}
