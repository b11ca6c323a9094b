import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/ui/AppText';
import { HStack, VStack } from '@/components/ui/Stack';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/theme/metrics';
import { formatWallClock } from '@/utils/dates';

import { DayCell } from './DayCell';
import { getMonthPart, listMonthWeeks } from '../../domain/calendarDates';
import type { CalendarView } from '../hooks/useCalendarView';

const SWIPE_START_DISTANCE = 15;
const SWIPE_DISTANCE = 50;

export function MonthGrid({ view }: { view: CalendarView }) {
  const { haptics } = useServices();
  const weeks = listMonthWeeks(view.month);
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE])
    .failOffsetY([-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) > SWIPE_DISTANCE) view.changeMonth(-Math.sign(translationX));
    });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View collapsable={false} role="radiogroup" aria-label="Days" style={styles.grid}>
        <HStack aria-hidden style={styles.weekdays}>
          {weeks[0]?.map((date, index) => (
            <VStack key={date} fills>
              <AppText
                variant="tabLabel"
                color={index === 0 ? 'accent' : 'textMuted'}
                numberOfLines={1}
                isCentered
              >
                {formatWallClock(date, 'shortWeekday')}
              </AppText>
            </VStack>
          ))}
        </HStack>
        {weeks.map((week) => (
          <HStack key={week[0]}>
            {week.map((date) =>
              getMonthPart(date) === view.month ? (
                <DayCell
                  key={date}
                  date={date}
                  today={view.today}
                  entries={view.monthEntries.filter((entry) => entry.date === date)}
                  isSelected={date === view.selectedDate}
                  onPress={() => {
                    haptics.playSelection();
                    view.toggleDate(date);
                  }}
                />
              ) : (
                <VStack key={date} fills />
              ),
            )}
          </HStack>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // Reaches into the gutters, so that seven 44-point cells fit a 320-point screen.
  grid: { marginHorizontal: -spacing.sm },
  weekdays: { paddingBottom: spacing.sm },
});
