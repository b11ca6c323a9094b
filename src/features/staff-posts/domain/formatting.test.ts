import { markdownParser } from '@/features/posts/domain/markdown';

import { insertLink, type SelectedText, toggleBlockStyle, toggleInlineStyle } from './formatting';

/** In `marked`, one `|` is the cursor, and two enclose the selection. */
function parseMarkedText(marked: string): SelectedText {
  const start = marked.indexOf('|');
  const end = Math.max(start, marked.lastIndexOf('|') - 1);
  return { text: marked.replaceAll('|', ''), selection: { start, end } };
}

test.each([
  ['bold', 'All |are| welcome', 'All |**are**| welcome'],
  ['bold', 'All |are |welcome', 'All |**are** |welcome'],
  ['bold', 'All a|re welcome', 'All **are**| welcome'],
  ['bold', 'All **|are|** welcome', 'All |are| welcome'],
  ['bold', 'All |', 'All **|**'],
  ['bold', 'All **|**', 'All |'],
  ['bold', '|- Tea\n\n- Cake|', '|- **Tea**\n\n- **Cake**|'],
  ['italic', '|**Tea**|', '|***Tea***|'],
  ['italic', '|***Tea***|', '|**Tea**|'],
  ['bold', '|*Tea*|', '|***Tea***|'],
] as const)('%s turns %j into %j', (style, source, expected) => {
  expect(toggleInlineStyle(parseMarkedText(source), style)).toEqual(parseMarkedText(expected));
});

test.each([
  ['heading', 'Intro\nNo|tices\nEnd', 'Intro\n## Notices|\nEnd'],
  ['heading', '## No|tices', 'Notices|'],
  ['bullets', '|', '- |'],
  ['bullets', 'T|ea\n\nCa|ke', '- Tea\n- Cake|'],
  ['bullets', '|1. Tea\n2. Cake|', '- Tea\n- Cake|'],
  ['quote', 'Rejoice|', '> Rejoice|'],
] as const)('%s turns %j into %j', (style, source, expected) => {
  expect(toggleBlockStyle(parseMarkedText(source), style)).toEqual(parseMarkedText(expected));
});

test('a link keeps the brackets of its label and address', () => {
  const { text } = insertLink(parseMarkedText('See |this|'), 'Rota ]', 'https://example.org/a)');

  expect(markdownParser.renderInline(text)).toBe('See <a href="https://example.org/a)">Rota ]</a>');
});
