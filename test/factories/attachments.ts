import type { PostAttachment } from '@/api/generated/types.gen';
import type { PickedFile } from '@/services/files';

export function buildPickedFile(overrides: Partial<PickedFile> = {}): PickedFile {
  const file = { uri: 'file:///cache/picked.pdf', name: 'Newsletter.pdf' };
  return { ...file, type: 'application/pdf', size: 3 * 1024 * 1024, ...overrides };
}

export function buildAttachment(overrides: Partial<PostAttachment> = {}): PostAttachment {
  return {
    id: 'attachment-1',
    fileName: 'Newsletter.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 3 * 1024 * 1024,
    pageCount: 4,
    width: null,
    height: null,
    ...overrides,
  };
}

export function buildPhotoAttachment(overrides: Partial<PostAttachment> = {}): PostAttachment {
  return buildAttachment({
    id: 'photo-1',
    fileName: 'Harvest.jpg',
    mimeType: 'image/jpeg',
    pageCount: null,
    width: 1600,
    height: 1200,
    ...overrides,
  });
}
