import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RoundButton } from '@/components/ui/RoundButton';
import { HStack, VStack } from '@/components/ui/Stack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/theme/ThemeProvider';
import { formatWallClock } from '@/utils/dates';

import type { CalendarView } from '../hooks/useCalendarView';

export function MonthToolbar({ view }: { view: CalendarView }) {
  const title = formatWallClock(`${view.month}-01`, 'monthAndYear');
  useAnnouncement(title);
  // The layout does not depend on the title's length, so the arrows stay under the finger.
  const Container = useTheme().isLargeText ? VStack : HStack;
  return (
    <Container gap="sm" justify="space-between">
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
    </Container>
  );
}
