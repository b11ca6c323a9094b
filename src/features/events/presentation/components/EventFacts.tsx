import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';

import type { ReaderChurch } from '@/api/generated/types.gen';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { HStack, VStack } from '@/components/ui/Stack';
import { useTheme } from '@/theme/ThemeProvider';

import { ChurchTimeNote } from './ChurchTimeNote';
import { listTimeDetails } from '../../domain/eventText';
import type { EventOccurrence } from '../../domain/occurrences';
import { describeRule } from '../../domain/recurrence';

function Fact({ icon, label, text }: { icon: LucideIcon; label: string; text: string }) {
  const { isLargeText } = useTheme();
  return (
    <HStack gap="md">
      {!isLargeText && <IconTile icon={icon} />}
      <VStack fills>
        <AppText variant="groupHeading">{label}</AppText>
        <AppText variant="title" selectable>
          {text}
        </AppText>
      </VStack>
    </HStack>
  );
}

export function EventFacts(props: EventOccurrence & { church: ReaderChurch }) {
  const { event, occurrence, church } = props;
  return (
    <Card>
      <VStack gap="lg">
        {listTimeDetails(occurrence).map((detail) => (
          <Fact
            key={detail.label}
            icon={detail.label === 'Time' ? Clock : CalendarDays}
            {...detail}
          />
        ))}
        {event.location !== null && <Fact icon={MapPin} label="Where" text={event.location} />}
        {event.recurrence !== null && (
          <Fact
            icon={Repeat}
            label="Repeats"
            text={describeRule(event.recurrence, occurrence.firstDate)}
          />
        )}
        {!occurrence.allDay && <ChurchTimeNote church={church} instant={occurrence.start} />}
      </VStack>
    </Card>
  );
}
