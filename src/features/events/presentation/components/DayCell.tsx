import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Gradient } from '@/components/ui/Gradient';
import { HStack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { formatWallClock } from '@/utils/dates';
import { formatCount, joinParts } from '@/utils/text';

import type { AgendaEntry } from '../../domain/agenda';
import { parseDate } from '../../domain/calendarDates';

const MAX_DOT_COUNT = 3;
const DISC_SIZE = 42;
const DOT_SIZE = 5;

interface DayCellProps {
  date: string;
  today: string;
  entries: AgendaEntry[];
  isSelected: boolean;
  onPress: () => void;
}

function getNumberColor({ date, today, isSelected }: DayCellProps): ColorName {
  if (isSelected) return 'onAccent';
  if (date === today) return 'accent';
  return date < today ? 'textMuted' : 'textPrimary';
}

export function DayCell(props: DayCellProps) {
  const { date, today, entries, isSelected, onPress } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const dotColor = isSelected ? colors.onAccent : colors.accent;
  const cancelledCount = entries.filter(({ occurrence }) => occurrence.cancelled).length;
  const label = joinParts([
    date === today && 'Today',
    formatWallClock(date, 'longDate'),
    entries.length > 0 && formatCount(entries.length, 'event'),
    cancelledCount > 0 && `${cancelledCount} cancelled`,
  ]);
  return (
    <Touchable
      label={label}
      role="radio"
      aria-checked={isSelected}
      pressedScale={0.9}
      onPress={() => onPress()}
      style={styles.cell}
    >
      <View style={styles.disc}>
        {date === today && !isSelected && <View style={[styles.fill, styles.today]} />}
        {isSelected && <Gradient style={[styles.fill, styles.selection]} />}
        <AppText variant="barTitle" color={getNumberColor(props)}>
          {parseDate(date).getDate()}
        </AppText>
        <HStack gap="xxs" style={styles.dots}>
          {entries.slice(0, MAX_DOT_COUNT).map(({ event, occurrence }) => (
            <View
              key={event.id + occurrence.start}
              style={[
                styles.dot,
                { borderColor: dotColor },
                !occurrence.cancelled && { backgroundColor: dotColor },
              ]}
            />
          ))}
        </HStack>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  fill: { ...StyleSheet.absoluteFill, borderRadius: radii.full },
  today: { borderWidth: 1.5, borderColor: colors.accent, backgroundColor: colors.accentTint },
  selection: { boxShadow: shadows.button },
  dots: { position: 'absolute', bottom: spacing.xs },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderWidth: 1, borderRadius: radii.full },
}));
