import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { CustomApp } from '@/api/generated/types.gen';

import { buildCustomAppQuery } from '../../data/customApp.repository';

export function useCustomAppQuery(churchId: string): UseQueryResult<CustomApp> {
  return useQuery(buildCustomAppQuery(churchId));
}
