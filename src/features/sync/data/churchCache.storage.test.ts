import AsyncStorage from '@react-native-async-storage/async-storage';

import type { ReaderPost } from '@/api/generated/types.gen';
import { buildPost, buildSyncDelta, CHURCH_ID } from '@test/factories/churches';

import { loadChurchCache, saveChurchCache } from './churchCache.storage';
import { MAX_UNPINNED_POSTS, mergeSyncDelta } from '../domain/churchCache';

function buildCache(posts: ReaderPost[], cursor = 'cursor-1') {
  return mergeSyncDelta(null, buildSyncDelta({ posts, cursor }), '2027-01-11T12:00:00Z');
}

function buildLongPosts(): ReaderPost[] {
  const body = '주'.repeat(20_000);
  return Array.from({ length: 150 }, (_, index) => buildPost({ id: `post-${1000 + index}`, body }));
}

test('keeps the newest of 150 long posts across a restart', async () => {
  await saveChurchCache(buildCache(buildLongPosts()), null);

  const cache = await loadChurchCache(CHURCH_ID);

  expect(cache?.posts).toHaveLength(MAX_UNPINNED_POSTS);
  expect(cache?.posts[0]?.id).toBe('post-1149');
});

test('stores no value over 1 MB for 150 long posts', async () => {
  await saveChurchCache(buildCache(buildLongPosts()), null);

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  const sizes = entries.map(([, value]) => Buffer.byteLength(value ?? ''));
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
});

test('deletes the row of a post that left the cache', async () => {
  const storedCache = buildCache([buildPost()]);
  await saveChurchCache(storedCache, null);

  await saveChurchCache(buildCache([], 'cursor-2'), storedCache);

  expect(await AsyncStorage.getAllKeys()).toEqual([`churchCache/${CHURCH_ID}/manifest`]);
});

test('keeps the old cursor when writing the rows fails', async () => {
  const storedCache = buildCache([]);
  await saveChurchCache(storedCache, null);
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('Disk is full'));

  await expect(
    saveChurchCache(buildCache([buildPost()], 'cursor-2'), storedCache),
  ).rejects.toThrow();

  expect((await loadChurchCache(CHURCH_ID))?.cursor).toBe('cursor-1');
});

test('treats a cache with a corrupt row as absent', async () => {
  await saveChurchCache(buildCache([buildPost()]), null);

  await AsyncStorage.setItem(`churchCache/${CHURCH_ID}/posts/post-1`, '{"id":');

  expect(await loadChurchCache(CHURCH_ID)).toBeNull();
});
