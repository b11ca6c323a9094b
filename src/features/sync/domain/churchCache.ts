import type {
  ReaderChurch,
  ReaderEvent,
  ReaderLink,
  ReaderList,
  ReaderPost,
  SyncDelta,
} from '@/api/generated/types.gen';

export const MAX_UNPINNED_POSTS = 100;

/**
 * What the phone holds of one church.
 *
 * Invariant: `posts` holds every visible pinned post, and every visible unpinned post whose
 * `sortKey` is at least `olderPostsCursor`. The server pages the rest from that cursor.
 */
export interface ChurchCache {
  cursor: string;
  lastSyncedAt: string;
  church: ReaderChurch;
  lists: ReaderList[];
  links: ReaderLink[];
  /** Pinned posts first, then newest first. */
  posts: ReaderPost[];
  events: ReaderEvent[];
  /** Null when the cache holds every visible post. */
  olderPostsCursor: string | null;
}

function applyChanges<Item extends { id: string }>(
  items: Item[],
  changedItems: Item[],
  removedIds: string[],
): Item[] {
  const outdatedIds = new Set([...removedIds, ...changedItems.map((item) => item.id)]);
  return [...items.filter((item) => !outdatedIds.has(item.id)), ...changedItems];
}

export function mergeSyncDelta(
  cache: ChurchCache | null,
  delta: SyncDelta,
  syncedAt: string,
): ChurchCache {
  const base = delta.reset ? null : cache;
  const posts = applyChanges(base?.posts ?? [], delta.posts, delta.removedPostIds).sort(
    (left, right) => (left.sortKey < right.sortKey ? 1 : -1),
  );

  // A changed post below the cursor is left to paging: caching it would leave a gap in the range.
  const baseCursor = base?.olderPostsCursor ?? null;
  const postsInRange = posts.filter((post) => !post.pinned && post.sortKey >= (baseCursor ?? ''));
  const keptPosts = postsInRange.slice(0, MAX_UNPINNED_POSTS);
  const hasNewRangeEnd = delta.hasOlderPosts || keptPosts.length < postsInRange.length;

  return {
    cursor: delta.cursor,
    lastSyncedAt: syncedAt,
    church: delta.church,
    lists: delta.lists,
    links: delta.links,
    posts: [...posts.filter((post) => post.pinned), ...keptPosts],
    events: applyChanges(base?.events ?? [], delta.events, delta.removedEventIds),
    olderPostsCursor: hasNewRangeEnd ? (keptPosts.at(-1)?.sortKey ?? null) : baseCursor,
  };
}
