import { queryOptions } from '@tanstack/react-query';

import { getCustomApp, requestCustomApp } from '@/api/generated/sdk.gen';
import type { CustomAppRequestInput } from '@/api/generated/types.gen';
import { queryClient } from '@/api/queryClient';
import { buildStaffQueryKey, invalidateStaffChurch } from '@/features/staff/data/staffQueries';

export function buildCustomAppQuery(churchId: string) {
  return queryOptions({
    queryKey: buildStaffQueryKey(churchId, 'customApp'),
    queryFn: async () => (await getCustomApp({ path: { churchId } })).data,
  });
}

export async function sendCustomAppRequest(
  churchId: string,
  body: CustomAppRequestInput,
): Promise<void> {
  const { data } = await requestCustomApp({ path: { churchId }, body });
  queryClient.setQueryData(buildCustomAppQuery(churchId).queryKey, data);
  invalidateStaffChurch(churchId);
}
