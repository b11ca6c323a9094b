import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { StaffList } from '@/api/generated/types.gen';

import { buildStaffListsQuery } from '../../data/list.repository';

export function useStaffListsQuery(churchId: string): UseQueryResult<StaffList[]> {
  return useQuery(buildStaffListsQuery(churchId));
}
