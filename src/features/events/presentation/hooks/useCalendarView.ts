import { useMemo, useState } from 'react';

import type { ReaderEvent } from '@/api/generated/types.gen';
import { useNow } from '@/hooks/useNow';

import {
  type AgendaEntry,
  getMonthRange,
  listMonthEntries,
  type MonthRange,
} from '../../domain/agenda';
import { getDateInZone, getMonthPart, shiftMonth } from '../../domain/calendarDates';

interface Selection {
  /** Absent until the reader leaves the current month. */
  month?: string;
  date?: string;
  includesPastDays?: boolean;
}

export interface CalendarView extends MonthRange {
  today: string;
  month: string;
  selectedDate: string | undefined;
  monthEntries: AgendaEntry[];
  agendaEntries: AgendaEntry[];
  /** True while the agenda starts at today, and omits the month's earlier events. */
  omitsPastDays: boolean;
  changeMonth: (monthCount: number) => void;
  toggleDate: (date: string) => void;
  showWholeMonth: () => void;
  showToday: () => void;
}

export function useCalendarView(events: ReaderEvent[], timeZone: string): CalendarView {
  const today = getDateInZone(useNow(), timeZone);
  const [selection, setSelection] = useState<Selection>({});
  const { month = getMonthPart(today), date: selectedDate, includesPastDays } = selection;
  const range = useMemo(() => getMonthRange(events, today, timeZone), [events, today, timeZone]);
  const monthEntries = useMemo(
    () => listMonthEntries(events, month, timeZone),
    [events, month, timeZone],
  );
  const omitsPastDays =
    !selectedDate &&
    !includesPastDays &&
    month === getMonthPart(today) &&
    monthEntries.some(({ date }) => date < today);

  return {
    ...range,
    today,
    month,
    selectedDate,
    monthEntries,
    omitsPastDays,
    agendaEntries: monthEntries.filter(({ date }) =>
      selectedDate ? date === selectedDate : !omitsPastDays || date >= today,
    ),
    changeMonth: (monthCount) => {
      const newMonth = shiftMonth(month, monthCount);
      const isInRange = monthCount < 0 ? newMonth >= range.firstMonth : newMonth <= range.lastMonth;
      if (isInRange) setSelection({ month: newMonth });
    },
    toggleDate: (date) => setSelection(date === selectedDate ? { month } : { month, date }),
    showWholeMonth: () => setSelection({ month, includesPastDays: true }),
    showToday: () => setSelection({}),
  };
}
