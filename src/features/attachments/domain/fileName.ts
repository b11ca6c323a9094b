// File systems allow 255 bytes; the rest is for the extension.
const MAX_STEM_BYTES = 240;
const DEFAULT_STEM = 'Attachment';
const EXTENSIONS: Record<string, string> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
};

function truncateToBytes(text: string, maxBytes: number): string {
  const characters = Array.from(text);
  while (new TextEncoder().encode(characters.join('')).length > maxBytes) characters.pop();
  return characters.join('');
}

/**
 * Returns `fileName` as a name that a phone can store. Viewers and the recipients of a shared file
 * go by its extension, so that follows `mimeType`.
 */
export function buildLocalFileName(fileName: string, mimeType: string): string {
  const stem = fileName
    .replace(/\.(pdf|jpe?g|png|heic)$/i, '')
    // Android parses a file's address with java.net.URI, which rejects brackets, `^` and `|`.
    .replaceAll('[', '(')
    .replaceAll(']', ')')
    .replace(/[/\\:*?"<>|^]/g, '-')
    .replace(/^[.\s]+/, '');
  return `${truncateToBytes(stem, MAX_STEM_BYTES) || DEFAULT_STEM}.${EXTENSIONS[mimeType]}`;
}
