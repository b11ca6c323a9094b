import { queryClient, STAFF_QUERY_KEY } from '@/api/queryClient';
import { invalidateSync } from '@/features/sync/data/sync.repository';

import { invalidateAccount } from './account.repository';

export function buildStaffQueryKey(churchId: string, ...segments: unknown[]): unknown[] {
  return [STAFF_QUERY_KEY, churchId, ...segments];
}

/** Call after every staff write: it refreshes the staff screens and this phone's reader view. */
export function invalidateStaffChurch(churchId: string): void {
  void queryClient.invalidateQueries({ queryKey: buildStaffQueryKey(churchId) });
  // The account holds the church's name, logo and time zone, and the user's role.
  void invalidateAccount();
  void invalidateSync(churchId);
}
