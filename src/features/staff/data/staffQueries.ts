import { queryClient, STAFF_QUERY_KEY } from '@/api/queryClient';
import { invalidateSync } from '@/features/sync/data/sync.repository';

export function buildStaffQueryKey(churchId: string, ...segments: unknown[]): unknown[] {
  return [STAFF_QUERY_KEY, churchId, ...segments];
}

/** Call after every staff write: it refreshes the staff screens and this phone's reader view. */
export function invalidateStaffChurch(churchId: string): void {
  void queryClient.invalidateQueries({ queryKey: buildStaffQueryKey(churchId) });
  void invalidateSync(churchId);
}
