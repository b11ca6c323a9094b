// The app's real merge function against the real server, under generated sequences of edits.
import { expect } from '@playwright/test';
import fc from 'fast-check';

import type { PageReaderPost, StaffPost, SyncDelta } from '@/api/generated/types.gen';
import { type ChurchCache, mergeSyncDelta } from '@/features/sync/domain/churchCache';

import type { Backend, TestChurch } from './support/backend';
import { test } from './support/fixtures';

const PUBLIC_LISTS = ['General', 'Youth', 'Choir'] as const;
const listName = fc.constantFrom(...PUBLIC_LISTS, 'Church council');
const targetLists = fc.uniqueArray(listName, { minLength: 1, maxLength: 2 });

// A batch of 45 fits one delta, so three overflow the cache; a batch of 55 forces a reset.
const step = fc.oneof(
  fc.record({ type: fc.constant('publish'), count: fc.constantFrom(1, 45, 45, 55), targetLists }),
  fc.record({ type: fc.constant('retarget'), index: fc.nat(), targetLists }),
  fc.record({ type: fc.constantFrom('rename', 'togglePin', 'toggleWithdrawal'), index: fc.nat() }),
  fc.record({ type: fc.constant('subscribe'), lists: fc.subarray([...PUBLIC_LISTS]) }),
);
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

class Scenario {
  private cache: ChurchCache | null = null;
  private subscribedLists: readonly (typeof PUBLIC_LISTS)[number][] = PUBLIC_LISTS;
  /** Newest first. */
  private posts: StaffPost[] = [];

  constructor(
    private readonly backend: Backend,
    private readonly church: TestChurch,
    private readonly deviceId: string,
  ) {}

  async apply(action: Step): Promise<void> {
    const { backend, church } = this;
    const listIds =
      'targetLists' in action ? action.targetLists.map((name) => church.listIds[name]) : [];
    if (action.type === 'subscribe') {
      this.subscribedLists = action.lists;
      const lists = PUBLIC_LISTS.map((name) => ({
        listId: church.listIds[name],
        subscribed: action.lists.includes(name),
        pushEnabled: true,
      }));
      await this.call('PUT', '/subscriptions', { churchId: church.id, notifyEnabled: true, lists });
    } else if (action.type === 'publish') {
      for (let index = 0; index < action.count; index += 1) {
        const title = `Post ${this.posts.length}`;
        this.posts.unshift(await backend.publishPost(church, { title, listIds }));
      }
    } else {
      const index = action.index % this.posts.length;
      const post = this.posts[index];
      if (!post) return;
      const edits = {
        retarget: { listIds },
        rename: { title: `${post.title}!` },
        togglePin: { pinned: !post.pinned },
        toggleWithdrawal: { status: post.status === 'published' ? 'withdrawn' : 'published' },
      };
      const body = { ...post, ...edits[action.type] };
      this.posts[index] = await backend.callAsOwner(church, 'PUT', `/posts/${post.id}`, body);
    }
  }

  /** Syncs, then returns the cached titles followed by those of every older page. */
  async listShownTitles(): Promise<string[]> {
    const query = `churchId=${this.church.id}&since=${this.cache?.cursor ?? ''}`;
    const delta = await this.call<SyncDelta | undefined>('GET', `/sync?${query}`);
    if (delta) this.cache = mergeSyncDelta(this.cache, delta, new Date().toISOString());

    const posts = [...(this.cache?.posts ?? [])];
    for (let cursor = this.cache?.olderPostsCursor; cursor;) {
      const path = `/churches/${this.church.id}/posts?cursor=${cursor}`;
      const page: PageReaderPost = await this.call('GET', path);
      posts.push(...page.items);
      cursor = page.nextCursor;
    }
    return posts.map((post) => post.title);
  }

  listExpectedTitles(): string[] {
    const visibleLists = this.subscribedLists.length > 0 ? this.subscribedLists : PUBLIC_LISTS;
    const visibleListIds = visibleLists.map((name) => this.church.listIds[name]);
    return this.posts
      .filter((post) => post.status === 'published')
      .filter((post) => post.listIds.some((listId) => visibleListIds.includes(listId)))
      .sort((left, right) => Number(right.pinned) - Number(left.pinned))
      .map((post) => post.title);
  }

  private call<Body>(method: string, path: string, data?: unknown): Promise<Body> {
    return this.backend.call(method, path, { data, headers: { 'X-Device-Id': this.deviceId } });
  }
}

test('after any edits and syncs, the cache and the older pages show exactly the visible posts', async ({
  backend,
}) => {
  test.slow();
  const stepsBetweenSyncs = fc.array(fc.array(step, { minLength: 1, maxLength: 2 }), {
    minLength: 14,
    maxLength: 14,
  });

  const property = fc.asyncProperty(stepsBetweenSyncs, async (batches) => {
    const church = await backend.createChurch();
    const deviceId = await backend.createFollower(church, [...PUBLIC_LISTS]);
    const scenario = new Scenario(backend, church, deviceId);

    for (const batch of batches) {
      for (const action of batch) await scenario.apply(action);
      expect(await scenario.listShownTitles()).toEqual(scenario.listExpectedTitles());
    }
  });

  await fc.assert(property, { seed: 1, numRuns: 5, endOnFailure: true });
});
