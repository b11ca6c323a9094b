import { createContext, use } from 'react';

import type { StaffChurch } from '@/api/generated/types.gen';

export const StaffChurchContext = createContext<StaffChurch | null>(null);

/** The church that the screens under `/staff/[churchId]` manage. */
export function useStaffChurch(): StaffChurch {
  const church = use(StaffChurchContext);
  if (!church) throw new Error('useStaffChurch must be called inside StaffChurchLayout');
  return church;
}
