import type { StaffRole } from '@/api/generated/types.gen';

export const ROLE_LABELS: Record<StaffRole, string> = { owner: 'Owner', editor: 'Editor' };
