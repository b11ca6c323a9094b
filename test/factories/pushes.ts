import type { Push } from '@/api/generated/types.gen';

import { buildChurch, buildPost } from './churches';

export function buildPush(overrides: Partial<Push> = {}): Push {
  const { postId = buildPost().id } = overrides;
  return {
    id: `push-${postId}`,
    key: `post:${postId}`,
    kind: 'post',
    churchId: buildChurch().id,
    churchName: buildChurch().name,
    text: 'Harvest supper',
    postId,
    eventId: null,
    occurrenceStart: null,
    createdAt: '2027-01-10T09:00:00Z',
    ...overrides,
  };
}
