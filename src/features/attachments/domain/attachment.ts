import type { PostAttachment } from '@/api/generated/types.gen';
import { formatFileSize } from '@/utils/fileSize';
import { formatCount, joinParts } from '@/utils/text';

export const MAX_ATTACHMENTS_PER_POST = 5;

export function isPhoto({ mimeType }: Pick<PostAttachment, 'mimeType'>): boolean {
  return mimeType.startsWith('image/');
}

/** Returns `PDF · 4 pages · 2.5 MB` or `Photo · 340 KB`. */
export function describeAttachment(attachment: PostAttachment): string {
  const { pageCount, sizeBytes } = attachment;
  return joinParts(
    [
      isPhoto(attachment) ? 'Photo' : 'PDF',
      pageCount !== null && formatCount(pageCount, 'page'),
      formatFileSize(sizeBytes),
    ],
    ' · ',
  );
}

export function getAspectRatio({ width, height }: PostAttachment): number {
  return width && height ? width / height : 1;
}
