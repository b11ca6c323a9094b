import { type CacheEntry, MAX_CACHE_BYTES, MAX_CACHE_ENTRIES, promoteEntry } from './fileCache';

const HALF_CACHE_BYTES = MAX_CACHE_BYTES / 2;

function buildEntry(key: string, sizeBytes = 1): CacheEntry {
  return { key, churchId: 'church-1', attachmentId: key, sizeBytes };
}

const listKeys = (entries: CacheEntry[]) => entries.map(({ key }) => key);

test('moves a cached entry to the front', () => {
  const entries = promoteEntry([buildEntry('a'), buildEntry('b')], buildEntry('b'));

  expect(listKeys(entries)).toEqual(['b', 'a']);
});

test.each([
  [HALF_CACHE_BYTES - 1, ['new', 'recent', 'old']],
  [HALF_CACHE_BYTES, ['new', 'recent']],
])('evicts the least recently used entry only over the limit: %d', (sizeBytes, expectedKeys) => {
  const entries = [buildEntry('recent', HALF_CACHE_BYTES), buildEntry('old')];

  expect(listKeys(promoteEntry(entries, buildEntry('new', sizeBytes)))).toEqual(expectedKeys);
});

test('bounds the number of entries', () => {
  const entries = Array.from({ length: MAX_CACHE_ENTRIES }, (_, index) => buildEntry(`${index}`));

  expect(promoteEntry(entries, buildEntry('new'))).toHaveLength(MAX_CACHE_ENTRIES);
});
