import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Gradient } from '@/components/ui/Gradient';
import { createStyles } from '@/theme/createStyles';
import { spacing } from '@/theme/metrics';
import { formatWallClock } from '@/utils/dates';

import { parseDate } from '../../domain/calendarDates';

const COLUMN_WIDTH = 72;

/** The left edge of an event card. */
export function DateColumn({ date, isToday }: { date: string; isToday: boolean }) {
  const styles = useStyles();
  const Container = isToday ? Gradient : View;
  const color = isToday ? 'onAccent' : undefined;
  return (
    <Container style={[styles.column, !isToday && styles.divided]}>
      <AppText variant="overline" color={color}>
        {formatWallClock(date, 'shortMonth')}
      </AppText>
      <AppText variant="number" color={color}>
        {parseDate(date).getDate()}
      </AppText>
      <AppText variant="caption" color={color}>
        {isToday ? 'Today' : formatWallClock(date, 'shortWeekday')}
      </AppText>
    </Container>
  );
}

const useStyles = createStyles(({ colors }) => ({
  column: {
    minWidth: COLUMN_WIDTH,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  divided: { marginVertical: spacing.md, borderRightWidth: 1, borderRightColor: colors.divider },
}));
