import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ChurchSummary } from '@/api/generated/types.gen';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';

import { buildSearchQuery } from '../../data/church.repository';

export const MIN_SEARCH_LENGTH = 2;
export const MAX_SEARCH_LENGTH = 100;
const DEBOUNCE_MS = 250;

export function useChurchSearchQuery(text: string): UseQueryResult<ChurchSummary[]> {
  const debouncedText = useDebouncedValue(text.trim(), DEBOUNCE_MS);
  return useQuery({
    ...buildSearchQuery(debouncedText),
    enabled: debouncedText.length >= MIN_SEARCH_LENGTH,
    placeholderData: keepPreviousData,
  });
}
