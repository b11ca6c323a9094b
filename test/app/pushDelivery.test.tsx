import { act, fireEvent, screen } from '@testing-library/react-native';

import type { StaffPost } from '@/api/generated/types.gen';
import { routes } from '@/navigation/routes';
import { buildStaffList, buildStaffSession, CHURCH_ID } from '@test/factories/churches';
import { buildStaffPost } from '@test/factories/staffPosts';
import { renderApp } from '@test/renderApp';
import { StubError } from '@test/stubApi';

const POST_ROUTE = 'GET /staff/churches/*/posts/*';
const RETRY_ROUTE = 'POST /staff/churches/*/posts/*/push/retry';
const SENT = { pushStatus: 'sent', pushDisplayedCount: 41, pushRecipientCount: 58 } as const;

async function renderDelivery(overrides: Partial<StaffPost>) {
  const publishAt = '2026-01-10T09:00:00Z';
  const post = buildStaffPost({ status: 'published', sendPush: true, publishAt, ...overrides });
  const { api } = await renderApp(routes.staffPosts(CHURCH_ID), {
    staffSession: buildStaffSession(),
    handlers: {
      'GET /staff/churches/*/lists': () => ({ items: [buildStaffList()] }),
      'GET /staff/churches/*/post-counts': () => ({
        draft: 0,
        scheduled: 0,
        published: 1,
        withdrawn: 0,
      }),
      'GET /staff/churches/*/posts': () => ({ items: [{ ...post }], nextCursor: null }),
      [POST_ROUTE]: () => ({ ...post }),
      [RETRY_ROUTE]: () => void Object.assign(post, SENT),
    },
  });
  return { api, post };
}

test.each([
  [SENT, 'Reached 41 of 58 phones'],
  [{ pushStatus: 'sent' }, 'No phones had notifications on'],
  [{ pushStatus: 'none' }, 'No notification was sent'],
  [{ pushStatus: 'failed', status: 'withdrawn' }, 'No notification was sent'],
] as const)('describes the push of %j, without polling', async (overrides, expectedText) => {
  const { api } = await renderDelivery(overrides);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(api.getRequests(POST_ROUTE)).toEqual([]);
});

test('follows a queued push until it is sent', async () => {
  const { post } = await renderDelivery({ pushStatus: 'queued' });
  await screen.findByText('Sending notification…');

  Object.assign(post, SENT);
  await act(() => jest.advanceTimersByTimeAsync(3000));

  expect(await screen.findByText('Reached 41 of 58 phones')).toBeOnTheScreen();
});

test('retries a failed push', async () => {
  await renderDelivery({ pushStatus: 'failed' });

  fireEvent.press(await screen.findByRole('button', { name: /^Retry the notification/ }));

  expect(await screen.findByText('Reached 41 of 58 phones')).toBeOnTheScreen();
});

test('explains that an expired push cannot be retried', async () => {
  const { api } = await renderDelivery({ pushStatus: 'failed' });
  api.handlers[RETRY_ROUTE] = () => new StubError(409, 'push_expired');

  fireEvent.press(await screen.findByRole('button', { name: /^Retry the notification/ }));

  expect(await screen.findByText('It is too late to send this notification.')).toBeOnTheScreen();
});
