import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo } from 'react';

import { AppText } from '@/components/ui/AppText';
import { PressableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { HStack, VStack } from '@/components/ui/Stack';
import { useChurchHome } from '@/features/home/presentation/hooks/useChurchHome';
import { useNow } from '@/hooks/useNow';
import { routes } from '@/navigation/routes';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

import { getDateInZone } from '../../domain/calendarDates';
import { formatTimeOnDate, formatUpcomingDate } from '../../domain/eventText';
import { findNextEvent } from '../../domain/occurrences';

export function NextEventCard() {
  const { churchId, cache } = useChurchHome();
  const now = useNow();
  const { isLargeText } = useTheme();
  const nextEvent = useMemo(
    () => cache && findNextEvent(cache.events, now, cache.church.timeZone),
    [cache, now],
  );
  if (!nextEvent) return null;

  const { event, occurrence } = nextEvent;
  const today = getDateInZone(now, occurrence.timeZone);
  const date = occurrence.firstDate > today ? occurrence.firstDate : today;
  const timeText = `${formatUpcomingDate(date, today)} · ${formatTimeOnDate(occurrence, date)}`;
  return (
    <PressableCard
      label={`Next event: ${event.title}, ${timeText}`}
      style={{ paddingVertical: spacing.md }}
      onPress={() => router.push(routes.event(churchId, event.id, occurrence.start))}
    >
      <HStack gap="md">
        {!isLargeText && <IconTile icon={CalendarClock} shape="largeTile" />}
        <VStack fills>
          <AppText variant="overline">Next event</AppText>
          <AppText variant="title" numberOfLines={2}>
            {event.title}
          </AppText>
          <AppText variant="caption">{timeText}</AppText>
        </VStack>
        <Icon icon={ChevronRight} />
      </HStack>
    </PressableCard>
  );
}
