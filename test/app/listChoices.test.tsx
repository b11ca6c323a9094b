import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ChurchFollow, SubscriptionsInput } from '@/api/generated/types.gen';
import { routes } from '@/navigation/routes';
import { buildChurchDetail, buildFollow, buildList, CHURCH_ID } from '@test/factories/churches';
import { renderApp } from '@test/renderApp';
import { StubError, type StubHandlers } from '@test/stubApi';

const SAVE_ROUTE = 'PUT /subscriptions';
const JOIN_ROUTE = 'POST /lists/*/join';
const lists = [buildList(), buildList({ id: 'council', name: 'Council', visibility: 'private' })];

function buildFollowOf(...listIds: string[]): ChurchFollow {
  return buildFollow({ subscriptions: listIds.map((listId) => ({ listId, pushEnabled: true })) });
}

function renderListChoices(handlers: StubHandlers = {}, follows: ChurchFollow[] = []) {
  return renderApp(routes.listChoices(CHURCH_ID), {
    follows,
    handlers: {
      'GET /churches/*': () => buildChurchDetail({ lists }),
      [SAVE_ROUTE]: () => buildFollow(),
      ...handlers,
    },
  });
}

async function submitJoinCode(): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name: 'Council, Needs a join code' }));
  fireEvent.changeText(screen.getByLabelText('Join code'), 'candle27');
  fireEvent.press(screen.getByRole('button', { name: 'Join' }));
}

test('saving follows the church, plays the success haptic and opens its home', async () => {
  const { services, getPathname } = await renderListChoices();

  fireEvent.press(await screen.findByRole('switch', { name: 'Notifications for General' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(getPathname()).toBe(routes.churchHome(CHURCH_ID)));
  expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
});

test('explains what happens with no list on', async () => {
  await renderListChoices();

  fireEvent.press(await screen.findByRole('switch', { name: 'General' }));

  expect(screen.getByText(/you’ll see the church’s public posts/)).toBeOnTheScreen();
});

test('a new follower who joins a private list keeps the public lists', async () => {
  const { api } = await renderListChoices({
    [JOIN_ROUTE]: () => buildFollowOf('council'),
    [SAVE_ROUTE]: () => buildFollowOf('general', 'council'),
  });

  await submitJoinCode();

  await screen.findByText('You have joined Council');
  expect(screen.getByRole('switch', { name: 'Council' })).toBeChecked();
  expect(screen.getByRole('switch', { name: 'General' })).toBeChecked();
  expect(api.getRequests(SAVE_ROUTE)[0]?.body).toMatchObject({
    lists: [{ listId: 'general', subscribed: true }],
  });
});

test('counts a lockout down, and then accepts a code again', async () => {
  await renderListChoices({
    [JOIN_ROUTE]: () => new StubError(429, 'rate_limited', { headers: { 'retry-after': '90' } }),
  });
  await submitJoinCode();
  await screen.findByText('You can try again in 2 minutes.');

  act(() => jest.advanceTimersByTime(35_000));
  expect(screen.getByText('You can try again in 1 minute.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Join' })).toBeDisabled();

  act(() => jest.advanceTimersByTime(60_000));
  expect(screen.getByRole('button', { name: 'Join' })).toBeEnabled();
});

test.each([
  ['Leave list', false],
  ['Stay in list', true],
])('"%s" saves a private list with subscribed=%s', async (buttonName, subscribed) => {
  const { api } = await renderListChoices({}, [buildFollowOf('general', 'council')]);

  fireEvent.press(await screen.findByRole('switch', { name: 'Council' }));
  await act(async () => fireEvent.press(screen.getByRole('button', { name: buttonName })));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(api.getRequests(SAVE_ROUTE)).toHaveLength(1));
  const body = api.getRequests(SAVE_ROUTE)[0]?.body as SubscriptionsInput;
  expect(body.lists).toContainEqual({ listId: 'council', subscribed, pushEnabled: true });
});
