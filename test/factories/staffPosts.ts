import type { StaffPost } from '@/api/generated/types.gen';

import { CHURCH_ID } from './churches';

export function buildStaffPost(overrides: Partial<StaffPost> = {}): StaffPost {
  return {
    id: 'post-1',
    churchId: CHURCH_ID,
    authorId: 'staff-1',
    listIds: ['general'],
    title: 'Harvest supper',
    body: 'All are welcome.',
    pinned: false,
    status: 'draft',
    publishAt: null,
    sendPush: false,
    pushText: null,
    pushStatus: 'none',
    pushRecipientCount: 0,
    pushDisplayedCount: 0,
    attachments: [],
    version: 1,
    editedAt: null,
    updatedAt: '2027-01-10T09:00:00Z',
    ...overrides,
  };
}
