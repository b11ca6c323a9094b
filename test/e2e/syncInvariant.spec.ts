// The app's real merge function against the real server, under generated sequences of edits.
import { expect } from '@playwright/test';
import fc from 'fast-check';

import type { PageReaderPost, StaffEvent, StaffPost, SyncDelta } from '@/api/generated/types.gen';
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
  fc.record({ type: fc.constant('addEvent'), targetLists }),
  fc.record({ type: fc.constantFrom('retargetEvent', 'deleteEvent'), targetLists }),
  fc.record({ type: fc.constant('subscribe'), lists: fc.subarray([...PUBLIC_LISTS]) }),
);
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

interface Content {
  postTitles: string[];
  eventIds: string[];
}

function buildContent(posts: { title: string }[], events: { id: string }[]): Content {
  return {
    postTitles: posts.map(({ title }) => title),
    eventIds: events.map(({ id }) => id).sort(),
  };
}

class Scenario {
  private cache: ChurchCache | null = null;
  private subscribedLists: readonly (typeof PUBLIC_LISTS)[number][] = PUBLIC_LISTS;
  /** Newest first. */
  private posts: StaffPost[] = [];
  private events: StaffEvent[] = [];

  constructor(
    private readonly backend: Backend,
    private readonly church: TestChurch,
    private readonly deviceId: string,
  ) {}

  async apply(action: Step): Promise<void> {
    const listNames = 'targetLists' in action ? action.targetLists : [];
    const listIds = listNames.map((name) => this.church.listIds[name]);
    switch (action.type) {
      case 'subscribe':
        return this.subscribe(action.lists);
      case 'publish':
        return this.publishPosts(action.count, listIds);
      case 'retarget':
        return this.editPost(action.index, () => ({ listIds }));
      case 'rename':
        return this.editPost(action.index, ({ title }) => ({ title: `${title}!` }));
      case 'togglePin':
        return this.editPost(action.index, ({ pinned }) => ({ pinned: !pinned }));
      case 'toggleWithdrawal':
        return this.editPost(action.index, ({ status }) => ({
          status: status === 'published' ? 'withdrawn' : 'published',
        }));
      case 'addEvent':
        return this.addEvent(listIds);
      case 'retargetEvent':
        return this.retargetOldestEvent(listIds);
      case 'deleteEvent':
        return this.deleteOldestEvent();
    }
  }

  private async subscribe(listNames: Scenario['subscribedLists']): Promise<void> {
    const { id: churchId, listIds } = this.church;
    this.subscribedLists = listNames;
    const lists = PUBLIC_LISTS.map((name) => ({
      listId: listIds[name],
      subscribed: listNames.includes(name),
      pushEnabled: true,
    }));
    await this.call('PUT', '/subscriptions', { churchId, notifyEnabled: true, lists });
  }

  private async publishPosts(count: number, listIds: string[]): Promise<void> {
    for (let index = 0; index < count; index += 1) {
      const title = `Post ${this.posts.length}`;
      this.posts.unshift(await this.backend.publishPost(this.church, { title, listIds }));
    }
  }

  private async editPost(anyIndex: number, buildEdit: (post: StaffPost) => Partial<StaffPost>) {
    const index = anyIndex % this.posts.length;
    const post = this.posts[index];
    if (!post) return;
    const body = { ...post, ...buildEdit(post) };
    this.posts[index] = await this.backend.callAsOwner(
      this.church,
      'PUT',
      `/posts/${post.id}`,
      body,
    );
  }

  private async addEvent(listIds: string[]): Promise<void> {
    const event = { title: 'Talk', listIds, start: '2099-01-01T10:00', end: '2099-01-01T11:00' };
    this.events.push(await this.backend.callAsOwner(this.church, 'POST', '/events', event));
  }

  private async retargetOldestEvent(listIds: string[]): Promise<void> {
    const [event] = this.events;
    if (!event) return;
    const body = { ...event, listIds };
    this.events[0] = await this.backend.callAsOwner(
      this.church,
      'PUT',
      `/events/${event.id}`,
      body,
    );
  }

  private async deleteOldestEvent(): Promise<void> {
    const event = this.events.shift();
    if (event) await this.backend.callAsOwner(this.church, 'DELETE', `/events/${event.id}`);
  }

  /** Syncs, then returns the cached content, with the posts of every older page appended. */
  async getShownContent(): Promise<Content> {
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
    return buildContent(posts, this.cache?.events ?? []);
  }

  getExpectedContent(): Content {
    const visibleLists = this.subscribedLists.length > 0 ? this.subscribedLists : PUBLIC_LISTS;
    const isVisible = ({ listIds }: { listIds: string[] }) =>
      visibleLists.some((name) => listIds.includes(this.church.listIds[name]));
    const posts = this.posts
      .filter((post) => post.status === 'published' && isVisible(post))
      .sort((left, right) => Number(right.pinned) - Number(left.pinned));
    return buildContent(posts, this.events.filter(isVisible));
  }

  private call<Body>(method: string, path: string, data?: unknown): Promise<Body> {
    return this.backend.call(method, path, { data, headers: { 'X-Device-Id': this.deviceId } });
  }
}

test('after any edits and syncs, the cache and the older pages show exactly the visible content', async ({
  backend,
}) => {
  test.slow();
  const stepsBetweenSyncs = fc.array(fc.array(step, { minLength: 1, maxLength: 2 }), {
    minLength: 20,
    maxLength: 20,
  });

  const property = fc.asyncProperty(stepsBetweenSyncs, async (batches) => {
    const church = await backend.createChurch();
    const deviceId = await backend.createFollower(church, [...PUBLIC_LISTS]);
    const scenario = new Scenario(backend, church, deviceId);

    for (const batch of batches) {
      for (const action of batch) await scenario.apply(action);
      expect(await scenario.getShownContent()).toEqual(scenario.getExpectedContent());
    }
  });

  await fc.assert(property, { seed: 1, numRuns: 5, endOnFailure: true });
});
