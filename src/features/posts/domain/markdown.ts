import MarkdownIt from 'markdown-it';

// A preview shows three lines, so a long body is not parsed whole.
const PREVIEW_SOURCE_LENGTH = 600;
// More than a screen holds at the smallest text size.
const OPENING_LENGTH = 2000;

/** HTML stays text, and images are off, so that a post makes no request to another host. */
export const markdownParser = new MarkdownIt({ linkify: true, typographer: false }).disable(
  'image',
);

/** A heading or a list item has no final punctuation, and would run into the next block. */
function getSeparator(precedingText: string): string {
  if (precedingText === '') return '';
  return /[.!?:;,…]["”’)]?$/.test(precedingText) ? ' ' : ' · ';
}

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
    .map((text) => text.replace(/\s+/g, ' ').trim())
    .filter((text) => text !== '')
    .reduce((preview, text) => `${preview}${getSeparator(preview)}${text}`, '');
}

/** Returns `body` up to the first paragraph break that follows OPENING_LENGTH characters. */
export function getOpeningParagraphs(body: string): string {
  const breakIndex = body.indexOf('\n\n', OPENING_LENGTH);
  return breakIndex === -1 ? body : body.slice(0, breakIndex);
}
