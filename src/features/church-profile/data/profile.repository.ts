import { queryOptions } from '@tanstack/react-query';

import { deleteLogo, getChurchProfile, updateChurchProfile } from '@/api/generated/sdk.gen';
import type { ChurchFields, ChurchProfile } from '@/api/generated/types.gen';
import { queryClient } from '@/api/queryClient';
import { uploadFile, type UploadOptions } from '@/api/uploads';
import { buildStaffQueryKey, invalidateStaffChurch } from '@/features/staff/data/staffQueries';
import type { PickedFile } from '@/services/files';

export function buildProfileQuery(churchId: string) {
  return queryOptions({
    queryKey: buildStaffQueryKey(churchId, 'profile'),
    queryFn: async () => (await getChurchProfile({ path: { churchId } })).data,
  });
}

function storeChanges(churchId: string, changes: Partial<ChurchProfile>): void {
  queryClient.setQueryData(
    buildProfileQuery(churchId).queryKey,
    (profile) => profile && { ...profile, ...changes },
  );
  invalidateStaffChurch(churchId);
}

export async function saveProfile(churchId: string, body: ChurchFields): Promise<void> {
  storeChanges(churchId, (await updateChurchProfile({ path: { churchId }, body })).data);
}

export async function uploadLogo(
  churchId: string,
  file: PickedFile,
  options: UploadOptions,
): Promise<void> {
  const path = `/staff/churches/${churchId}/logo`;
  storeChanges(
    churchId,
    await uploadFile<ChurchProfile>({ method: 'PUT', path, file, ...options }),
  );
}

export async function removeLogo(churchId: string): Promise<void> {
  await deleteLogo({ path: { churchId } });
  storeChanges(churchId, { logoUrl: null });
}
