import { matchQuery, queryOptions } from '@tanstack/react-query';

import { hasErrorCode } from '@/api/errors';
import { getAccount, updateAccount } from '@/api/generated/sdk.gen';
import type { AccountUpdate } from '@/api/generated/types.gen';
import { queryClient, STAFF_QUERY_KEY } from '@/api/queryClient';
import { saveStaffAccount } from '@/store/staffSession';

/** Refreshes the session's account, which screens read from the store. */
export const accountQuery = queryOptions({
  queryKey: [STAFF_QUERY_KEY, 'account'],
  queryFn: async ({ signal }) => {
    const { data } = await getAccount({ signal });
    await saveStaffAccount(data);
    return data;
  },
});

export function invalidateAccount(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: accountQuery.queryKey });
}

export async function saveAccountUpdate(body: AccountUpdate): Promise<void> {
  await saveStaffAccount((await updateAccount({ body })).data);
  void queryClient.invalidateQueries({ queryKey: [STAFF_QUERY_KEY] });
}

/**
 * Refreshes the account after each refusal that a removal or a new role would explain.
 * Returns a function that unsubscribes.
 */
export function subscribeToAccessRefusals(): () => void {
  function handleEvent({ action }: { type: string; action?: { type: string; error?: unknown } }) {
    if (action?.type === 'error' && hasErrorCode(action.error, 'not_found', 'owner_required')) {
      void invalidateAccount();
    }
  }
  const unsubscribeFromMutations = queryClient.getMutationCache().subscribe(handleEvent);
  const unsubscribeFromQueries = queryClient.getQueryCache().subscribe((event) => {
    // A refusal of the account's own request must not repeat that request.
    if (!matchQuery({ queryKey: accountQuery.queryKey }, event.query)) handleEvent(event);
  });
  return () => {
    unsubscribeFromMutations();
    unsubscribeFromQueries();
  };
}
