import { fireEvent, screen } from '@testing-library/react-native';

import { routes } from '@/navigation/routes';
import {
  buildFollow,
  buildList,
  buildPost,
  buildSyncDelta,
  CHURCH_ID,
} from '@test/factories/churches';
import { renderApp } from '@test/renderApp';

const NEWS_URL = routes.churchHome(CHURCH_ID);
const follows = [buildFollow()];

test('shows cached posts while the server does not answer', async () => {
  await renderApp(NEWS_URL, {
    follows,
    cachedDelta: buildSyncDelta({ posts: [buildPost()] }),
    handlers: { 'GET /sync': () => new Promise(() => {}) },
  });

  expect(await screen.findByText('Harvest supper')).toBeOnTheScreen();
});

test('filters posts by list', async () => {
  const lists = [buildList(), buildList({ id: 'youth', name: 'Youth' })];
  const posts = [buildPost(), buildPost({ id: 'post-2', title: 'Bowling', listIds: ['youth'] })];
  await renderApp(NEWS_URL, { cachedDelta: buildSyncDelta({ lists, posts }) });

  fireEvent.press(await screen.findByRole('radio', { name: 'Youth' }));

  expect(screen.getByText('Bowling')).toBeOnTheScreen();
  expect(screen.queryByText('Harvest supper')).not.toBeOnTheScreen();
});

test('clears the unread mark of a post that was opened', async () => {
  await renderApp(NEWS_URL, { follows, cachedDelta: buildSyncDelta({ posts: [buildPost()] }) });

  fireEvent.press(await screen.findByRole('button', { name: /^Unread, Harvest supper/ }));
  fireEvent.press(await screen.findByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('button', { name: /^Harvest supper/ })).toBeOnTheScreen();
});
