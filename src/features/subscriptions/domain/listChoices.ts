import type { ChurchFollow, ListChoice, ReaderList } from '@/api/generated/types.gen';

/** A new follower starts with every public list on; an existing one with their subscriptions. */
export function getListChoice(list: ReaderList, follow: ChurchFollow | undefined): ListChoice {
  const subscription = follow?.subscriptions.find(({ listId }) => listId === list.id);
  return {
    listId: list.id,
    subscribed: follow ? subscription !== undefined : list.visibility === 'public',
    pushEnabled: subscription?.pushEnabled ?? true,
  };
}

/** False for a private list that the device has not joined. */
export function canChooseList(list: ReaderList, follow: ChurchFollow | undefined): boolean {
  return list.visibility === 'public' || getListChoice(list, follow).subscribed;
}

/** The lists whose content the cache holds: the subscribed ones, or else the public ones. */
export function selectVisibleLists(
  lists: ReaderList[],
  follow: ChurchFollow | undefined,
): ReaderList[] {
  const subscribedLists = lists.filter((list) => follow && getListChoice(list, follow).subscribed);
  return subscribedLists.length > 0
    ? subscribedLists
    : lists.filter((list) => list.visibility === 'public');
}

export function formatListNames(listIds: string[], lists: ReaderList[]): string {
  return lists
    .filter((list) => listIds.includes(list.id))
    .map((list) => list.name)
    .join(', ');
}
