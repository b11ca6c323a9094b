import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Gradient } from '@/components/ui/Gradient';
import { HStack } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/theme/colors';
import { createStyles } from '@/theme/createStyles';
import { radii, spacing } from '@/theme/metrics';
import { formatWallClock } from '@/utils/dates';
import { formatCount, joinParts } from '@/utils/text';

import type { AgendaEntry } from '../../domain/agenda';
import { parseDate } from '../../domain/calendarDates';

const MAX_DOT_COUNT = 3;
const DISC_SIZE = 36;
const DOT_SIZE = 6;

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
      <View style={[styles.disc, date === today && !isSelected && styles.today]}>
        {isSelected && <Gradient style={styles.selection} />}
        <AppText variant="barTitle" color={getNumberColor(props)}>
          {parseDate(date).getDate()}
        </AppText>
      </View>
      <HStack gap="xxs" style={styles.dots}>
        {entries.slice(0, MAX_DOT_COUNT).map(({ event, occurrence }) => (
          <View
            key={event.id + occurrence.start}
            style={[styles.dot, occurrence.cancelled ? styles.cancelledDot : styles.activeDot]}
          />
        ))}
      </HStack>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  cell: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingBottom: spacing.xxs },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  today: { borderWidth: 1.5, borderColor: colors.accent, backgroundColor: colors.accentTint },
  selection: { ...StyleSheet.absoluteFill, borderRadius: radii.full, boxShadow: shadows.button },
  dots: { height: DOT_SIZE },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.full },
  activeDot: { backgroundColor: colors.accent },
  cancelledDot: { borderWidth: 1, borderColor: colors.textMuted },
}));
