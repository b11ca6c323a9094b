import { queryOptions } from '@tanstack/react-query';

import { listStaffLists } from '@/api/generated/sdk.gen';
import { buildStaffQueryKey } from '@/features/staff/data/staffQueries';

export function buildStaffListsQuery(churchId: string) {
  return queryOptions({
    queryKey: buildStaffQueryKey(churchId, 'lists'),
    queryFn: async () => (await listStaffLists({ path: { churchId } })).data.items,
  });
}
