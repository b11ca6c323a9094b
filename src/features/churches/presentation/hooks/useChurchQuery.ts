import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ChurchDetail } from '@/api/generated/types.gen';

import { buildChurchQuery } from '../../data/church.repository';

export function useChurchQuery(churchId: string): UseQueryResult<ChurchDetail> {
  return useQuery(buildChurchQuery(churchId));
}
