import MarkdownIt from 'markdown-it';

// A preview shows three lines, so a long body is not parsed whole.
const PREVIEW_SOURCE_LENGTH = 600;

/** HTML stays text, and images are off, so that a post makes no request to another host. */
export const markdownParser = new MarkdownIt({ linkify: true, typographer: false }).disable(
  'image',
);

/** Returns the start of `body` as plain text on one line. */
export function buildPreviewText(body: string): string {
  return markdownParser
    .parse(body.slice(0, PREVIEW_SOURCE_LENGTH), {})
    .map((block) =>
      block.children
        ? block.children
            .map((token) => (token.type.endsWith('break') ? ' ' : token.content))
            .join('')
        : block.content,
    )
    .join(' ')
    .replace(/\s+/g, ' ')
    .trim();
}
