import { queryOptions } from '@tanstack/react-query';

import { getChurch, searchChurches } from '@/api/generated/sdk.gen';

const SEARCH_STALE_TIME_MS = 30_000;

export function buildSearchQuery(text: string) {
  return queryOptions({
    queryKey: ['churchSearch', text],
    queryFn: async ({ signal }) =>
      (await searchChurches({ query: { q: text }, signal })).data.items,
    staleTime: SEARCH_STALE_TIME_MS,
  });
}

export function buildChurchQuery(churchId: string) {
  return queryOptions({
    queryKey: ['church', churchId],
    queryFn: async () => (await getChurch({ path: { churchId } })).data,
  });
}
