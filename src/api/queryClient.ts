import { QueryClient } from '@tanstack/react-query';

import { isTransientError } from './errors';

const MAX_RETRY_COUNT = 1;

/** For a query that reads the phone's storage: it works offline, and only writers update it. */
export const LOCAL_QUERY_OPTIONS = {
  networkMode: 'always',
  staleTime: Infinity,
  gcTime: Infinity,
} as const;

/** The first key segment of every query that needs a staff session. */
export const STAFF_QUERY_KEY = 'staff';

/** Shared by the screens and the background task, so both see one cache. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      retry: (failureCount, error) => isTransientError(error) && failureCount < MAX_RETRY_COUNT,
    },
    // A paused mutation would run unannounced on reconnect; an offline one fails at once instead.
    mutations: { networkMode: 'always' },
  },
});
