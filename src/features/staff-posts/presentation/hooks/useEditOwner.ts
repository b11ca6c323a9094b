import { useStaffChurch } from '@/features/staff/presentation/hooks/useStaffChurch';
import { useStaffUserId } from '@/features/staff/presentation/hooks/useStaffUserId';

import type { EditOwner } from '../../domain/postEdit';

export function useEditOwner(): EditOwner {
  return { staffUserId: useStaffUserId(), churchId: useStaffChurch().id };
}
