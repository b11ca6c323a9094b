export interface TextSelection {
  start: number;
  end: number;
}

export interface SelectedText {
  text: string;
  selection: TextSelection;
}

type InlineStyle = 'bold' | 'italic';
type BlockStyle = 'heading' | 'bullets' | 'quote';

const ASTERISK_COUNTS: Record<InlineStyle, number> = { bold: 2, italic: 1 };

const BLOCK_PREFIXES: Record<BlockStyle, string> = { heading: '## ', bullets: '- ', quote: '> ' };
const ANY_BLOCK_PREFIX = /^(#+|[-*>]|\d+\.) /;

// Captures a line's indent and block prefix, its opening asterisks, its words, and the rest.
const INLINE_PARTS = /^(\s*(?:(?:#+|[-*>]|\d+\.) +)?)(\**)(.*?)(\**)(\s*)$/;

/** Moves both ends of `selection` outwards over the characters that match `pattern`. */
function expandSelection({ text, selection }: SelectedText, pattern: RegExp): TextSelection {
  let { start, end } = selection;
  while (pattern.test(text.charAt(start - 1))) start -= 1;
  while (pattern.test(text.charAt(end))) end += 1;
  return { start, end };
}

/** Replaces `range`, and selects the replacement. */
function replaceRange(text: string, range: TextSelection, replacement: string): SelectedText {
  return {
    text: text.slice(0, range.start) + replacement + text.slice(range.end),
    selection: { start: range.start, end: range.start + replacement.length },
  };
}

function collapseSelection({ text, selection }: SelectedText, offsetFromEnd = 0): SelectedText {
  const index = selection.end - offsetFromEnd;
  return { text, selection: { start: index, end: index } };
}

function toggleAsterisks(line: string, style: InlineStyle): string {
  const [, lead, opening = '', words, closing = '', trail] = INLINE_PARTS.exec(line) ?? [];
  if (!words) return line;

  const count = Math.min(opening.length, closing.length);
  const hasStyle = style === 'bold' ? count >= 2 : count % 2 === 1;
  const marker = '*'.repeat(count + (hasStyle ? -1 : 1) * ASTERISK_COUNTS[style]);
  return `${lead}${marker}${opening.slice(count)}${words}${closing.slice(count)}${marker}${trail}`;
}

/** Styles the selection, or else the word at the cursor. Emphasis cannot span lines. */
export function toggleInlineStyle(source: SelectedText, style: InlineStyle): SelectedText {
  const isCursor = source.selection.start === source.selection.end;
  const range = expandSelection(source, isCursor ? /\S/ : /\*/);
  const selectedText = source.text.slice(range.start, range.end);
  const marker = '*'.repeat(ASTERISK_COUNTS[style]);

  if (selectedText === marker + marker) return replaceRange(source.text, range, '');
  if (selectedText === '') {
    return collapseSelection(replaceRange(source.text, range, marker + marker), marker.length);
  }
  const lines = selectedText.split('\n').map((line) => toggleAsterisks(line, style));
  const result = replaceRange(source.text, range, lines.join('\n'));
  return isCursor ? collapseSelection(result) : result;
}

/** Styles each line that the selection touches, or unstyles them if all have `style`. */
export function toggleBlockStyle(source: SelectedText, style: BlockStyle): SelectedText {
  const prefix = BLOCK_PREFIXES[style];
  const range = expandSelection(source, /[^\n]/);
  const lines = source.text.slice(range.start, range.end).split('\n');
  const filledLines = lines.length > 1 ? lines.filter((line) => line.trim() !== '') : lines;

  if (filledLines.every((line) => line.startsWith(prefix))) {
    const plainText = lines.map((line) => line.replace(ANY_BLOCK_PREFIX, '')).join('\n');
    return collapseSelection(replaceRange(source.text, range, plainText));
  }
  const styledText = filledLines
    .map((line) => prefix + line.replace(ANY_BLOCK_PREFIX, ''))
    .join('\n');
  return collapseSelection(replaceRange(source.text, range, styledText));
}

export function getSelectedText({ text, selection }: SelectedText): string {
  return text.slice(selection.start, selection.end);
}

/** Replaces the selection with a link. An empty `label` shows the address. */
export function insertLink(source: SelectedText, label: string, url: string): SelectedText {
  const escapedLabel = (label || url).replace(/[[\]\\]/g, '\\$&');
  const escapedUrl = url.replace(/[()\\]/g, '\\$&');
  return collapseSelection(
    replaceRange(source.text, source.selection, `[${escapedLabel}](${escapedUrl})`),
  );
}
