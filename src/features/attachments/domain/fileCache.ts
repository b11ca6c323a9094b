import type { ReaderPost } from '@/api/generated/types.gen';
import { MEGABYTE } from '@/utils/fileSize';

export const MAX_CACHE_BYTES = 200 * MEGABYTE;
// Keeps the stored index small, however small the files are.
export const MAX_CACHE_ENTRIES = 1000;

/** `preview` is the reduced copy of a photo. */
export type FileVariant = 'original' | 'preview';

export interface CacheEntry {
  key: string;
  churchId: string;
  attachmentId: string;
  sizeBytes: number;
}

export function buildFileKey(attachmentId: string, variant: FileVariant): string {
  return `${attachmentId}-${variant}`;
}

export function sumEntryBytes(entries: CacheEntry[]): number {
  return entries.reduce((totalBytes, entry) => totalBytes + entry.sizeBytes, 0);
}

/** `entries` are most recently used first. Puts `entry` first, and evicts from the end. */
export function promoteEntry(entries: CacheEntry[], entry: CacheEntry): CacheEntry[] {
  const ordered = [entry, ...entries.filter(({ key }) => key !== entry.key)];
  let totalBytes = 0;
  return ordered.slice(0, MAX_CACHE_ENTRIES).filter(({ sizeBytes }) => {
    totalBytes += sizeBytes;
    return totalBytes <= MAX_CACHE_BYTES;
  });
}

/** Returns the IDs of the cached attachments that none of `posts` has. */
export function listUnmatchedAttachmentIds(entries: CacheEntry[], posts: ReaderPost[]): string[] {
  const postedIds = new Set(posts.flatMap((post) => post.attachments.map(({ id }) => id)));
  const cachedIds = new Set(entries.map((entry) => entry.attachmentId));
  return [...cachedIds].filter((id) => !postedIds.has(id));
}
