import { act, fireEvent, screen } from '@testing-library/react-native';

import { syncChurch } from '@/features/sync/data/sync.repository';
import { routes } from '@/navigation/routes';
import { buildList, buildPost, buildSyncDelta, CHURCH_ID } from '@test/factories/churches';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { NETWORK_FAILURE, StubError } from '@test/stubApi';

const PAGE_ROUTE = 'GET /churches/*/posts';
const POST_ROUTE = 'GET /posts/*';
const NEWS_URL = routes.churchHome(CHURCH_ID);
const lists = [buildList(), buildList({ id: 'youth', name: 'Youth' })];
const olderPost = buildPost({
  id: 'post-0',
  title: 'Advent carols',
  publishAt: '2026-12-01T09:00:00Z',
});

/** Resolves once `olderPost`, which the cache does not hold, is on the screen. */
async function renderOlderPost(url: string) {
  const app = await renderApp(url, {
    cachedDelta: buildSyncDelta({ lists, posts: [buildPost()], hasOlderPosts: true }),
    handlers: {
      [PAGE_ROUTE]: () => ({ items: [olderPost], nextCursor: null }),
      [POST_ROUTE]: () => olderPost,
    },
  });
  await screen.findByText('Advent carols');
  return app;
}

test('requests the older posts from the end of the cached range', async () => {
  const { api } = await renderOlderPost(NEWS_URL);

  expect(api.getRequests(PAGE_ROUTE)[0]?.query.cursor).toBe(buildPost().sortKey);
});

test('requests a failed page again only from the button', async () => {
  const { api } = await renderOlderPost(NEWS_URL);
  api.handlers[PAGE_ROUTE] = () => NETWORK_FAILURE;
  fireEvent.press(screen.getByRole('radio', { name: 'General' }));
  await screen.findByText(/We couldn’t connect/);
  api.handlers[PAGE_ROUTE] = () => ({ items: [olderPost], nextCursor: null });

  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(api.getRequests(PAGE_ROUTE)).toHaveLength(2);

  await pressButton('Show older posts');
  expect(await screen.findByText('Advent carols')).toBeOnTheScreen();
});

test('opens an older post of the feed after the connection is lost', async () => {
  const { services } = await renderOlderPost(NEWS_URL);
  act(() => services.connectivity.setOnline(false));

  await pressButton(/^Advent carols/);

  expect(await screen.findByRole('heading', { name: 'Advent carols' })).toBeOnTheScreen();
});

test.each([
  ['corrected', { ...olderPost, title: 'Advent readings' }, 'Advent readings'],
  ['withdrawn', new StubError(404, 'not_found'), 'This post is no longer available'],
])('updates an open older post that is %s', async (_, response, expectedText) => {
  const { api } = await renderOlderPost(routes.post(CHURCH_ID, olderPost.id));
  api.handlers[POST_ROUTE] = () => response;
  api.handlers['GET /sync'] = () => buildSyncDelta({ reset: false, cursor: 'cursor-2' });

  await act(() => syncChurch(CHURCH_ID));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
