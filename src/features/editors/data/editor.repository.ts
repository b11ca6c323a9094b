import { queryOptions } from '@tanstack/react-query';

import { inviteEditor, listEditors, removeEditor, updateEditor } from '@/api/generated/sdk.gen';
import type { StaffRole } from '@/api/generated/types.gen';
import { buildStaffQueryKey } from '@/features/staff/data/staffQueries';

export function buildEditorsQuery(churchId: string) {
  return queryOptions({
    queryKey: buildStaffQueryKey(churchId, 'editors'),
    queryFn: async () => (await listEditors({ path: { churchId } })).data.items,
  });
}

export async function inviteMember(churchId: string, email: string): Promise<void> {
  await inviteEditor({ path: { churchId }, body: { email } });
}

export async function saveMemberRole(churchId: string, staffUserId: string, role: StaffRole) {
  await updateEditor({ path: { churchId, staffUserId }, body: { role } });
}

export async function removeMember(churchId: string, staffUserId: string): Promise<void> {
  await removeEditor({ path: { churchId, staffUserId } });
}
