import { useQuery } from '@tanstack/react-query';

import type { ChurchFollow } from '@/api/generated/types.gen';

import { followsQuery } from '../../data/follow.repository';

/** The stored follows. They are loaded before the first screen renders, and work offline. */
export function useFollows(): ChurchFollow[] {
  return useQuery(followsQuery).data ?? [];
}

export function useFollow(churchId: string): ChurchFollow | undefined {
  return useFollows().find((follow) => follow.church.id === churchId);
}
