import type { UseQueryResult } from '@tanstack/react-query';

import { QueryFallback } from '@/components/ui/QueryFallback';

import { ChurchUnavailableState } from './ChurchUnavailableState';
import { isChurchUnavailableError } from '../../data/church.repository';

export function ChurchQueryFallback({ query }: { query: UseQueryResult }) {
  return isChurchUnavailableError(query.error) ? (
    <ChurchUnavailableState />
  ) : (
    <QueryFallback query={query} />
  );
}
