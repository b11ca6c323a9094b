import { queryOptions } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/errors';
import { getChurch, searchChurches } from '@/api/generated/sdk.gen';
import { queryClient } from '@/api/queryClient';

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

export function invalidateChurch(churchId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: buildChurchQuery(churchId).queryKey });
}

/** True if `error`, from a request about one church, says that it is hidden or does not exist. */
export function isChurchUnavailableError(error: unknown): boolean {
  return hasErrorCode(error, 'church_hidden', 'not_found');
}
