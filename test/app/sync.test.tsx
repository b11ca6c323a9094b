import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, RefreshControl } from 'react-native';

import { routes } from '@/navigation/routes';
import {
  buildFollow,
  buildList,
  buildPost,
  buildSyncDelta,
  CHURCH_ID,
} from '@test/factories/churches';
import type { FakeServices } from '@test/fakes/services';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { NETWORK_FAILURE } from '@test/stubApi';

const SYNC_ROUTE = 'GET /sync';
const lists = [buildList(), buildList({ id: 'council', name: 'Council', visibility: 'private' })];
const posts = [buildPost(), buildPost({ id: 'post-2', title: 'Budget', listIds: ['council'] })];
const subscriptions = lists.map(({ id }) => ({ listId: id, pushEnabled: true }));

/** Resolves once the sync at launch has been answered. */
async function renderNews() {
  const app = await renderApp(routes.churchHome(CHURCH_ID), {
    follows: [buildFollow({ subscriptions })],
    handlers: { [SYNC_ROUTE]: () => buildSyncDelta({ lists, posts }) },
  });
  await screen.findByText('Budget');
  return app;
}

function getRefreshControl() {
  return screen.UNSAFE_getByType(RefreshControl);
}

function pullToRefresh(): void {
  fireEvent(getRefreshControl(), 'refresh');
}

function returnToForeground(): void {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener('background')));
  act(() => calls.forEach(([, listener]) => listener('active')));
}

function reconnect({ connectivity }: FakeServices): void {
  act(() => connectivity.setOnline(false));
  act(() => connectivity.setOnline(true));
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

test.each([
  ['a pull to refresh', pullToRefresh],
  ['a return to the foreground', returnToForeground],
  ['a reconnect', reconnect],
])('%s syncs, and a withdrawn post disappears', async (_, triggerSync) => {
  const { api, services } = await renderNews();
  api.handlers[SYNC_ROUTE] = () =>
    buildSyncDelta({ reset: false, lists, removedPostIds: ['post-2'] });

  triggerSync(services);

  await waitFor(() => expect(screen.queryByText('Budget')).not.toBeOnTheScreen());
  expect(screen.getByText('Harvest supper')).toBeOnTheScreen();
});

test.each([
  ['a deleted list', [buildList()]],
  ['a lost subscription', lists],
])('%s disappears at the next sync, even while it is the filter', async (_, newLists) => {
  const { api } = await renderNews();
  fireEvent.press(screen.getByRole('radio', { name: 'Council' }));
  api.handlers[SYNC_ROUTE] = () => buildSyncDelta({ lists: newLists, posts: [buildPost()] });
  api.handlers['PUT /devices/*'] = () => ({ follows: [buildFollow()] });

  pullToRefresh();

  expect(await screen.findByText('Harvest supper')).toBeOnTheScreen();
  expect(screen.queryByText('Budget')).not.toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Council' })).not.toBeOnTheScreen();
});

test('a failed sync can be repeated from a button', async () => {
  const { api } = await renderNews();
  api.handlers[SYNC_ROUTE] = () => NETWORK_FAILURE;
  pullToRefresh();
  await screen.findByText('Couldn’t update');
  api.handlers[SYNC_ROUTE] = () => buildSyncDelta();

  await pressButton('Try again');

  expect(await screen.findByText('No news yet')).toBeOnTheScreen();
});

test('a pull while offline shows no spinner', async () => {
  const { services } = await renderNews();
  act(() => services.connectivity.setOnline(false));

  pullToRefresh();

  expect(getRefreshControl().props.refreshing).toBe(false);
});

test('repeated pulls behind a hanging request make one more request', async () => {
  const { api } = await renderNews();
  let finishRequest = () => {};
  api.handlers[SYNC_ROUTE] = () => new Promise<void>((resolve) => (finishRequest = resolve));
  pullToRefresh();
  await waitFor(() => expect(api.getRequests(SYNC_ROUTE)).toHaveLength(2));
  api.handlers[SYNC_ROUTE] = () => undefined;

  pullToRefresh();
  pullToRefresh();
  finishRequest();

  await waitFor(() => expect(getRefreshControl().props.refreshing).toBe(false));
  expect(api.getRequests(SYNC_ROUTE)).toHaveLength(3);
});
