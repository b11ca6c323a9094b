import { queryOptions } from '@tanstack/react-query';

import { getDashboard } from '@/api/generated/sdk.gen';

import { buildStaffQueryKey } from './staffQueries';

export function buildDashboardQuery(churchId: string) {
  return queryOptions({
    queryKey: buildStaffQueryKey(churchId, 'dashboard'),
    queryFn: async () => (await getDashboard({ path: { churchId } })).data,
  });
}
