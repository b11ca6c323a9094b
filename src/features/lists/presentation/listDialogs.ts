import type { ListVisibility, StaffList } from '@/api/generated/types.gen';
import { askChoice, askConfirmation } from '@/store/dialog';
import { formatCount, joinParts } from '@/utils/text';

function describeRemoval({ subscriberCount }: StaffList): string | false {
  const subscribers = formatCount(subscriberCount, 'subscriber');
  return subscriberCount > 0 && `Its ${subscribers} will be removed.`;
}

export function askToChangeVisibility(
  list: StaffList,
  visibility: ListVisibility,
): Promise<boolean> {
  if (visibility === 'public') {
    return askConfirmation({
      title: `Make ${list.name} public?`,
      message:
        'Anyone will be able to read everything on this list, including its past posts, files and events.',
      confirmLabel: 'Make public',
      isDestructive: true,
    });
  }
  return askConfirmation({
    title: `Make ${list.name} private?`,
    message: joinParts([describeRemoval(list), 'People will need the join code to read it.'], ' '),
    confirmLabel: 'Make private',
    isDestructive: true,
  });
}

export function askToDeleteList(list: StaffList): Promise<boolean> {
  const consequence =
    'Posts and events that are only on this list will be hidden from readers, but staff will still see them. This can’t be undone.';
  return askConfirmation({
    title: `Delete ${list.name}?`,
    message: joinParts([describeRemoval(list), consequence], ' '),
    confirmLabel: 'Delete',
    cancelLabel: 'Keep list',
    isDestructive: true,
  });
}

/** Resolves to null if the dialog is cancelled. */
export function askToChangeCode(list: StaffList): Promise<{ removeSubscribers: boolean } | null> {
  return askChoice({
    title: `Change the code for ${list.name}?`,
    message:
      'The old code will stop working. If the wrong people may have joined, remove everyone too, then share the new code with those who belong.',
    actions: [
      { label: 'Change code', value: { removeSubscribers: false } },
      {
        label: 'Change code and remove everyone',
        value: { removeSubscribers: true },
        variant: 'destructive',
      },
    ],
  });
}
