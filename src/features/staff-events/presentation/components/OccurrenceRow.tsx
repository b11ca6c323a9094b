import { useMutation } from '@tanstack/react-query';

import { describeError } from '@/api/errorMessages';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { HStack, VStack } from '@/components/ui/Stack';
import type { DatedOccurrence } from '@/features/events/domain/occurrences';
import { useIsOnline } from '@/hooks/useIsOnline';
import { askChoice } from '@/store/dialog';
import { showToast } from '@/store/toast';
import { spacing } from '@/theme/metrics';
import { formatWallClock } from '@/utils/dates';

import {
  changeOccurrence,
  type EventPath,
  type OccurrenceChange,
} from '../../data/event.repository';

const RESULT_MESSAGES: Record<OccurrenceChange, string> = {
  cancelAndNotify: 'Cancelled. We’re telling subscribers.',
  cancel: 'Cancelled',
  restore: 'It’s back on. Write a post if you want to tell people.',
};

interface OccurrenceRowProps {
  path: EventPath;
  occurrence: DatedOccurrence;
}

/** One date of an event, with the button that cancels or restores it. */
export function OccurrenceRow({ path, occurrence: { firstDate, cancelled } }: OccurrenceRowProps) {
  const isOnline = useIsOnline();
  const dateText = formatWallClock(firstDate, 'mediumDate');
  const mutation = useMutation({
    mutationFn: (change: OccurrenceChange) => changeOccurrence(path, firstDate, change),
    onSuccess: (_result, change) => showToast(RESULT_MESSAGES[change]),
    onError: (error) => showToast(describeError(error), 'danger'),
  });

  async function confirmCancellation(): Promise<void> {
    const change = await askChoice({
      title: `Cancel ${formatWallClock(firstDate, 'longDate')}?`,
      message: 'It will stay in the calendar, marked as cancelled, and will have no reminder.',
      actions: [
        { label: 'Cancel and tell subscribers', value: 'cancelAndNotify', variant: 'primary' },
        { label: 'Cancel without telling', value: 'cancel', variant: 'secondary' },
      ],
      cancelLabel: 'Keep this date',
    });
    if (change) mutation.mutate(change);
  }

  const action = cancelled ? 'Restore' : 'Cancel';
  return (
    <HStack
      gap="sm"
      justify="space-between"
      wraps
      style={{ paddingHorizontal: spacing.lg, paddingVertical: spacing.sm }}
    >
      <VStack gap="xs" style={{ flexShrink: 1 }}>
        <AppText variant="title">{dateText}</AppText>
        {cancelled && <Badge label="Cancelled" tone="danger" />}
      </VStack>
      <Button
        label={cancelled ? action : 'Cancel date'}
        spokenLabel={`${action} ${dateText}`}
        variant={cancelled ? 'tinted' : 'secondary'}
        isCompact
        isBusy={mutation.isPending}
        isDisabled={!isOnline}
        onPress={cancelled ? () => mutation.mutate('restore') : confirmCancellation}
      />
    </HStack>
  );
}
