import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { runBackgroundRefresh } from '@/features/notifications/data/backgroundRefresh';
import { routes } from '@/navigation/routes';
import { createDeviceId, getDeviceId } from '@/store/deviceId';
import {
  buildChurch,
  buildFollow,
  buildPost,
  buildSyncDelta,
  CHURCH_ID,
} from '@test/factories/churches';
import { buildEvent } from '@test/factories/events';
import { buildPush } from '@test/factories/pushes';
import { createFakeServices } from '@test/fakes/services';
import { renderApp } from '@test/renderApp';
import { StubError, type StubHandlers } from '@test/stubApi';

const NEWS_URL = routes.churchHome(CHURCH_ID);
const secondChurch = buildChurch({ id: 'church-2', name: 'Bethel Chapel' });
const secondPost = buildPost({ id: 'post-2', churchId: secondChurch.id, title: 'Bowling night' });
const secondPush = buildPush({ churchId: secondChurch.id, postId: secondPost.id });
const follows = [buildFollow(), buildFollow({ church: secondChurch })];
const firstDelta = buildSyncDelta({ posts: [buildPost()], events: [buildEvent()] });
const handlers: StubHandlers = {
  'GET /sync': ({ query }) =>
    query.churchId === CHURCH_ID
      ? firstDelta
      : buildSyncDelta({ church: secondChurch, posts: [secondPost] }),
  'GET /posts/*': ({ path }) =>
    path.endsWith(secondPost.id) ? secondPost : new StubError(404, 'not_found'),
};

async function renderNews() {
  const app = await renderApp(NEWS_URL, { follows, handlers });
  await screen.findByText('Harvest supper');
  return app;
}

function publishPost({ api, services }: Awaited<ReturnType<typeof renderApp>>): void {
  const post = buildPost({ id: 'post-3', title: 'Snow day', publishAt: '2027-01-11T09:00:00Z' });
  api.handlers['GET /sync'] = () => buildSyncDelta({ posts: [post, buildPost()] });
  services.pushGateway.connection?.listener.onChurchChanged(CHURCH_ID);
}

test('shows once a push that arrives by socket and again by background fetch', async () => {
  const { services } = await renderNews();
  services.pushGateway.pendingPushes = [buildPush()];

  await act(() =>
    Promise.all([services.pushGateway.triggerPush(buildPush()), runBackgroundRefresh(services)]),
  );

  expect(services.notifier.show).toHaveBeenCalledTimes(1);
});

test('updates the open church when it changes', async () => {
  const app = await renderNews();

  publishPost(app);

  expect(await screen.findByText('Snow day')).toBeOnTheScreen();
});

test('holds a new post behind New posts while the reader is scrolled down', async () => {
  const app = await renderNews();
  fireEvent.scroll(screen.getByText('Harvest supper'), {
    nativeEvent: { contentOffset: { x: 0, y: 201 } },
  });

  publishPost(app);
  const button = await screen.findByRole('button', { name: 'New posts' });
  expect(screen.queryByText('Snow day')).not.toBeOnTheScreen();

  fireEvent.press(button);
  expect(await screen.findByText('Snow day')).toBeOnTheScreen();
});

test('counts the unread posts of every church on the icon', async () => {
  const { services } = await renderNews();
  services.pushGateway.connection?.listener.onConnected();
  await waitFor(() => expect(services.notifier.setBadgeCount).toHaveBeenLastCalledWith(2));

  fireEvent.press(screen.getByRole('button', { name: /^Unread, Harvest supper/ }));

  await waitFor(() => expect(services.notifier.setBadgeCount).toHaveBeenLastCalledWith(1));
});

test('reconnects on return to the foreground', async () => {
  const { services } = await renderNews();

  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));

  expect(services.pushGateway.reconnect).toHaveBeenCalledTimes(1);
});

test('reconnects as the new device when the device ID is replaced', async () => {
  const { services } = await renderNews();

  await act(() => createDeviceId(services.secureStorage));

  expect(services.pushGateway.connection?.deviceId).toBe(getDeviceId());
});

test.each([
  ['launches the app', null],
  ['comes while another church is open', NEWS_URL],
  ['comes while another church’s post is open', routes.post(CHURCH_ID, buildPost().id)],
])('opens the post above its church for a tap that %s', async (_situation, openUrl) => {
  const services = createFakeServices();
  if (!openUrl) services.notifier.triggerTap(secondPush);
  const { getPathname } = await renderApp(openUrl ?? '/', { follows, handlers, services });
  if (openUrl) {
    await screen.findByText('Harvest supper');
    act(() => services.notifier.triggerTap(secondPush));
  }

  await screen.findByRole('heading', { name: secondPost.title });
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('heading', { name: secondChurch.name })).toBeOnTheScreen();
  expect(getPathname()).toBe(routes.churchHome(secondChurch.id));
});

test('opens the event of a tapped reminder', async () => {
  const { services, getPathname } = await renderNews();
  const { id: eventId, occurrences } = buildEvent();
  const occurrenceStart = occurrences[0]?.start;

  act(() => services.notifier.triggerTap(buildPush({ postId: null, eventId, occurrenceStart })));

  await waitFor(() => expect(getPathname()).toBe(`${NEWS_URL}/events/${eventId}`));
});

test('explains that a tapped post was withdrawn', async () => {
  const { services } = await renderNews();

  act(() => services.notifier.triggerTap(buildPush({ postId: 'withdrawn-post' })));

  expect(await screen.findByText('This post is no longer available')).toBeOnTheScreen();
});
