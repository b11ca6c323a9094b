import type { SyncDelta } from '@/api/generated/types.gen';
import { buildPost, buildSyncDelta } from '@test/factories/churches';

import { type ChurchCache, MAX_UNPINNED_POSTS, mergeSyncDelta } from './churchCache';

const SYNCED_AT = '2027-01-11T12:00:00Z';

function buildDatedPost(day: number, pinned = false) {
  return buildPost({
    id: `day-${day}`,
    publishAt: new Date(Date.UTC(2026, 0, day)).toISOString(),
    pinned,
  });
}

function buildCache(delta: Partial<SyncDelta>): ChurchCache {
  return mergeSyncDelta(null, buildSyncDelta(delta), SYNCED_AT);
}

function mergeChanges(cache: ChurchCache, delta: Partial<SyncDelta>): ChurchCache {
  return mergeSyncDelta(cache, buildSyncDelta({ reset: false, ...delta }), SYNCED_AT);
}

const listPostIds = (cache: ChurchCache) => cache.posts.map((post) => post.id);

test('orders pinned posts first, then newest first', () => {
  const cache = buildCache({
    posts: [buildDatedPost(2), buildDatedPost(1, true), buildDatedPost(3)],
  });

  expect(listPostIds(cache)).toEqual(['day-1', 'day-3', 'day-2']);
});

test('a reset replaces the cached posts', () => {
  const cache = buildCache({ posts: [buildDatedPost(1)] });

  const merged = mergeChanges(cache, { reset: true, posts: [buildDatedPost(2)] });

  expect(listPostIds(merged)).toEqual(['day-2']);
});

test('drops a removed post', () => {
  const cache = buildCache({ posts: [buildDatedPost(1), buildDatedPost(2)] });

  expect(listPostIds(mergeChanges(cache, { removedPostIds: ['day-2'] }))).toEqual(['day-1']);
});

test('does not cache a changed post that is older than the cached range', () => {
  const cache = buildCache({ posts: [buildDatedPost(5)], hasOlderPosts: true });

  expect(listPostIds(mergeChanges(cache, { posts: [buildDatedPost(1)] }))).toEqual(['day-5']);
});

test('caches a pinned post that is older than the cached range', () => {
  const cache = buildCache({ posts: [buildDatedPost(5)], hasOlderPosts: true });

  const merged = mergeChanges(cache, { posts: [buildDatedPost(1, true)] });

  expect(listPostIds(merged)).toEqual(['day-1', 'day-5']);
});

test('moves the paging cursor to the oldest kept post when the cache overflows', () => {
  const days = Array.from({ length: MAX_UNPINNED_POSTS }, (_, index) => index + 1);
  const cache = buildCache({ posts: days.map((day) => buildDatedPost(day)) });

  const merged = mergeChanges(cache, { posts: [buildDatedPost(200)] });

  expect(merged.olderPostsCursor).toBe(buildDatedPost(2).sortKey);
});
