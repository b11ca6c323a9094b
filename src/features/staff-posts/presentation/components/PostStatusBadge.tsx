import type { PostStatus } from '@/api/generated/types.gen';
import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/theme/colors';

import { STATUS_LABELS } from '../../domain/postStatus';

const STATUS_TONES: Record<PostStatus, Tone> = {
  draft: 'warning',
  scheduled: 'info',
  published: 'success',
  withdrawn: 'danger',
};

export function PostStatusBadge({ status }: { status: PostStatus }) {
  return <Badge label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
