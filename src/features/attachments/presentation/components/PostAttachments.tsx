import type { ReaderPost } from '@/api/generated/types.gen';

export function PostAttachments(_props: { post: ReaderPost }) {
  return null;
}
