import type { UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch: () => unknown };
  skeleton?: ReactElement;
}

/** The offline, error or loading state of a query that has no data yet. */
export function QueryFallback({ query, skeleton = <Skeleton /> }: QueryFallbackProps) {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="neutral"
        title="You’re offline"
        message="This will load by itself when you have signal or wi-fi again."
      />
    );
  }
  if (query.error) {
    return (
      <ErrorState
        error={query.error}
        isRetrying={query.isFetching}
        onRetry={() => query.refetch()}
      />
    );
  }
  return skeleton;
}
