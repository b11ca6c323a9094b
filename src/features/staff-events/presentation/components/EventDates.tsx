import { useState } from 'react';

import type { StaffEventDetail } from '@/api/generated/types.gen';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { buildDatedOccurrence } from '@/features/events/domain/occurrences';
import { useStaffChurch } from '@/features/staff/presentation/hooks/useStaffChurch';

import { OccurrenceRow } from './OccurrenceRow';

const PREVIEW_DATE_COUNT = 2;

/** The event's upcoming dates, as they were last saved. */
export function EventDates({ event }: { event: StaffEventDetail }) {
  const church = useStaffChurch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { occurrences } = event;
  if (occurrences.length === 0) return null;

  const renderRows = (count: number) =>
    occurrences
      .slice(0, count)
      .map((occurrence) => (
        <OccurrenceRow
          key={occurrence.start}
          path={{ churchId: church.id, eventId: event.id }}
          occurrence={buildDatedOccurrence(occurrence, church.timeZone)}
        />
      ));

  return (
    <>
      <RowGroup heading={event.recurrence ? 'Next dates' : undefined}>
        {renderRows(PREVIEW_DATE_COUNT)}
        {occurrences.length > PREVIEW_DATE_COUNT && (
          <Row title="See all dates" onPress={() => setIsSheetOpen(true)} />
        )}
      </RowGroup>
      {isSheetOpen && (
        <Sheet title="All dates" onClose={() => setIsSheetOpen(false)}>
          <RowGroup>{renderRows(occurrences.length)}</RowGroup>
        </Sheet>
      )}
    </>
  );
}
