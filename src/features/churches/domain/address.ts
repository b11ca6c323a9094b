import type { ChurchSummary } from '@/api/generated/types.gen';
import { joinParts } from '@/utils/text';

export function formatAddress({ address, suburb, town, postcode }: ChurchSummary): string {
  return joinParts([address, suburb, town, postcode]);
}
