import { useState } from 'react';

import { useStaffSessionStore } from '@/store/staffSession';

function getStaffUserId(): string {
  const { session } = useStaffSessionStore.getState();
  if (!session) throw new Error('useStaffUserId must be called inside StaffLayout');
  return session.staffUser.id;
}

/** Reads the user once: the end of a session unmounts every staff screen. */
export function useStaffUserId(): string {
  const [staffUserId] = useState(getStaffUserId);
  return staffUserId;
}
