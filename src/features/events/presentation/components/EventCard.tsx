import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { PressableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconText } from '@/components/ui/IconText';
import { HStack, VStack } from '@/components/ui/Stack';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { formatWallClock } from '@/utils/dates';
import { joinParts } from '@/utils/text';

import { DateColumn } from './DateColumn';

interface EventCardProps {
  date: string;
  isToday: boolean;
  title: string;
  timeText: string;
  location: string | null;
  recurrenceText?: string | null;
  isCancelled: boolean;
  onPress: () => void;
}

export function EventCard(props: EventCardProps) {
  const { date, isToday, title, timeText, location, recurrenceText, isCancelled, onPress } = props;
  const { isLargeText } = useTheme();
  const dateText = isToday ? 'Today' : formatWallClock(date, 'weekdayAndShortDate');
  return (
    <PressableCard
      isFlush
      label={joinParts([
        isCancelled && 'Cancelled',
        title,
        dateText,
        timeText,
        location,
        recurrenceText,
      ])}
      onPress={() => onPress()}
    >
      <HStack>
        {!isLargeText && <DateColumn date={date} isToday={isToday} />}
        <HStack fills gap="sm" style={styles.content}>
          <VStack fills gap="xs">
            {isLargeText && <AppText variant="overline">{dateText}</AppText>}
            {isCancelled && <Badge label="Cancelled" tone="danger" />}
            <AppText
              variant="title"
              color={isCancelled ? 'textMuted' : 'textPrimary'}
              style={isCancelled && styles.cancelledTitle}
            >
              {title}
            </AppText>
            <IconText icon={Clock} text={timeText} />
            {location !== null && <IconText icon={MapPin} text={location} />}
            {recurrenceText ? <IconText icon={Repeat} text={recurrenceText} /> : null}
          </VStack>
          {!isLargeText && <Icon icon={ChevronRight} />}
        </HStack>
      </HStack>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  cancelledTitle: { textDecorationLine: 'line-through' },
});
