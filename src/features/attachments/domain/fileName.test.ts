import { buildLocalFileName } from './fileName';

test.each([
  ['St Mary’s – Avent.pdf', 'application/pdf', 'St Mary’s – Avent.pdf'],
  ['주보.pdf', 'application/pdf', '주보.pdf'],
  ['Notices 14.03', 'application/pdf', 'Notices 14.03.pdf'],
  ['Flowers.JPEG', 'image/png', 'Flowers.png'],
  ['../Rota [1/2].pdf', 'application/pdf', '-Rota (1-2).pdf'],
  ['.pdf', 'application/pdf', 'Attachment.pdf'],
])('stores %s of type %s as %s', (fileName, mimeType, expected) => {
  expect(buildLocalFileName(fileName, mimeType)).toBe(expected);
});

test('shortens a long name to the byte limit of a file system, between characters', () => {
  expect(buildLocalFileName('🔔'.repeat(200), 'application/pdf')).toBe(`${'🔔'.repeat(60)}.pdf`);
});
