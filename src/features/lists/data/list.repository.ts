import { queryOptions } from '@tanstack/react-query';

import * as sdk from '@/api/generated/sdk.gen';
import type { ListCreation, ListUpdate } from '@/api/generated/types.gen';
import { queryClient } from '@/api/queryClient';
import { buildStaffQueryKey } from '@/features/staff/data/staffQueries';

export function buildStaffListsQuery(churchId: string) {
  return queryOptions({
    queryKey: buildStaffQueryKey(churchId, 'lists'),
    queryFn: async () => (await sdk.listStaffLists({ path: { churchId } })).data.items,
  });
}

export async function createList(churchId: string, body: ListCreation): Promise<void> {
  await sdk.createList({ path: { churchId }, body });
}

export async function updateList(
  churchId: string,
  listId: string,
  body: ListUpdate,
): Promise<void> {
  await sdk.updateList({ path: { churchId, listId }, body });
}

export async function deleteList(churchId: string, listId: string): Promise<void> {
  await sdk.deleteList({ path: { churchId, listId } });
}

/** The new code is in the cache when this resolves, so the old one cannot be shared again. */
export async function replaceJoinCode(
  churchId: string,
  listId: string,
  removeSubscribers: boolean,
): Promise<void> {
  const { data } = await sdk.replaceJoinCode({
    path: { churchId, listId },
    body: { removeSubscribers },
  });
  queryClient.setQueryData(buildStaffListsQuery(churchId).queryKey, (lists) =>
    lists?.map((list) => (list.id === listId ? data : list)),
  );
}
