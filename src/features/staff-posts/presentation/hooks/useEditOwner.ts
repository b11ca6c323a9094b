import { useState } from 'react';

import { useStaffChurch } from '@/features/staff/presentation/hooks/useStaffChurch';
import { useStaffSessionStore } from '@/store/staffSession';

import type { EditOwner } from '../../domain/postEdit';

function getStaffUserId(): string {
  const { session } = useStaffSessionStore.getState();
  if (!session) throw new Error('useEditOwner must be called inside StaffChurchLayout');
  return session.staffUser.id;
}

/** Reads the user once: the end of a session unmounts every staff screen. */
export function useEditOwner(): EditOwner {
  const [staffUserId] = useState(getStaffUserId);
  return { staffUserId, churchId: useStaffChurch().id };
}
