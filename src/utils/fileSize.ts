import { formatNumber } from './text';

const KILOBYTE = 1024;
export const MEGABYTE = 1024 * KILOBYTE;

/** Returns `340 KB` or `2.5 MB`. It rounds up, so a file over a limit never reads as equal to it. */
export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / KILOBYTE);
  if (kilobytes < 1000) return `${kilobytes} KB`;
  return `${formatNumber(Math.ceil((sizeBytes * 10) / MEGABYTE) / 10)} MB`;
}
