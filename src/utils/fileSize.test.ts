import { formatFileSize, MEGABYTE } from './fileSize';

test.each([
  [1, '1 KB'],
  [340 * 1024, '340 KB'],
  [1020 * 1024, '1 MB'],
  [20 * MEGABYTE, '20 MB'],
  [20 * MEGABYTE + 1, '20.1 MB'],
])('formats %d bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});
