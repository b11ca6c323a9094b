import { queryOptions } from '@tanstack/react-query';

import { deleteLogo, getChurchProfile, updateChurchProfile } from '@/api/generated/sdk.gen';
import type { ChurchProfile } from '@/api/generated/types.gen';
import { queryClient } from '@/api/queryClient';
import { uploadFile, type UploadOptions } from '@/api/uploads';
import { buildStaffQueryKey, invalidateStaffChurch } from '@/features/staff/data/staffQueries';
import type { PickedFile } from '@/services/files';

import {
  buildChurchFields,
  buildProfileFormValues,
  type ProfileFormValues,
} from '../domain/profileForm';

async function fetchProfile(churchId: string): Promise<ChurchProfile> {
  return (await getChurchProfile({ path: { churchId } })).data;
}

export function buildProfileQuery(churchId: string) {
  return queryOptions({
    queryKey: buildStaffQueryKey(churchId, 'profile'),
    queryFn: () => fetchProfile(churchId),
  });
}

function storeChanges(churchId: string, changes: Partial<ChurchProfile>): void {
  queryClient.setQueryData(
    buildProfileQuery(churchId).queryKey,
    (profile) => profile && { ...profile, ...changes },
  );
  invalidateStaffChurch(churchId);
}

/** The server replaces every field, so `changes` are applied to its latest copy. */
export async function saveProfile(
  churchId: string,
  changes: Partial<ProfileFormValues>,
): Promise<void> {
  const latestValues = buildProfileFormValues(await fetchProfile(churchId));
  const body = buildChurchFields({ ...latestValues, ...changes });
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
