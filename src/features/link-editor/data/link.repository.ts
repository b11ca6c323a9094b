import { queryOptions } from '@tanstack/react-query';

import * as sdk from '@/api/generated/sdk.gen';
import type { LinkCreation, LinkUpdate } from '@/api/generated/types.gen';
import { buildStaffQueryKey } from '@/features/staff/data/staffQueries';

export function buildStaffLinksQuery(churchId: string) {
  return queryOptions({
    queryKey: buildStaffQueryKey(churchId, 'links'),
    queryFn: async () => (await sdk.listLinks({ path: { churchId } })).data.items,
  });
}

export async function createLink(churchId: string, body: LinkCreation): Promise<void> {
  await sdk.createLink({ path: { churchId }, body });
}

export async function updateLink(
  churchId: string,
  linkId: string,
  body: LinkUpdate,
): Promise<void> {
  await sdk.updateLink({ path: { churchId, linkId }, body });
}

export async function deleteLink(churchId: string, linkId: string): Promise<void> {
  await sdk.deleteLink({ path: { churchId, linkId } });
}
