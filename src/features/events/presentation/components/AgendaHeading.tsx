import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { HStack, VStack } from '@/components/ui/Stack';
import { useTheme } from '@/theme/ThemeProvider';
import { formatWallClock } from '@/utils/dates';

import type { CalendarView } from '../hooks/useCalendarView';

function getTitle({ selectedDate, omitsPastDays, month }: CalendarView): string {
  if (selectedDate) return formatWallClock(selectedDate, 'weekdayAndShortDate');
  return omitsPastDays ? 'From today' : formatWallClock(`${month}-01`, 'monthAndYear');
}

export function AgendaHeading({ view }: { view: CalendarView }) {
  const { isLargeText } = useTheme();
  const wholeMonthButton = (view.omitsPastDays || view.selectedDate !== undefined) && (
    <Button label="Whole month" variant="link" isCompact onPress={view.showWholeMonth} />
  );
  return (
    <VStack gap="sm">
      <SectionHeading
        overline="What’s on"
        title={getTitle(view)}
        trailing={!isLargeText && wholeMonthButton}
      />
      {isLargeText && <HStack>{wholeMonthButton}</HStack>}
      {view.month > view.lastCompleteMonth && (
        <Notice message="Regular services and groups are shown up to a year ahead." />
      )}
    </VStack>
  );
}
