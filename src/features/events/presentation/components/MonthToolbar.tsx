import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RoundButton } from '@/components/ui/RoundButton';
import { HStack } from '@/components/ui/Stack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatWallClock } from '@/utils/dates';

import type { CalendarView } from '../hooks/useCalendarView';

export function MonthToolbar({ view }: { view: CalendarView }) {
  const title = formatWallClock(`${view.month}-01`, 'monthAndYear');
  useAnnouncement(title);
  return (
    <HStack gap="xs" justify="space-between" wraps>
      <AppText variant="sectionTitle" role="heading">
        {title}
      </AppText>
      <HStack gap="xs">
        <RoundButton
          label="Previous month"
          icon={ChevronLeft}
          color="accent"
          isDisabled={view.month <= view.firstMonth}
          onPress={() => view.changeMonth(-1)}
        />
        <Button label="Today" variant="tinted" isCompact onPress={view.showToday} />
        <RoundButton
          label="Next month"
          icon={ChevronRight}
          color="accent"
          isDisabled={view.month >= view.lastMonth}
          onPress={() => view.changeMonth(1)}
        />
      </HStack>
    </HStack>
  );
}
