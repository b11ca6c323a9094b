import { createChurchRequest } from '@/api/generated/sdk.gen';
import type { ChurchRequestInput } from '@/api/generated/types.gen';

export async function sendChurchRequest(body: ChurchRequestInput): Promise<void> {
  await createChurchRequest({ body });
}
