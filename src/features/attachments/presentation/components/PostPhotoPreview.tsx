import type { ReaderPost } from '@/api/generated/types.gen';

export function PostPhotoPreview(_props: { post: ReaderPost }) {
  return null;
}
