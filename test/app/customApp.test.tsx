import { fireEvent, screen } from '@testing-library/react-native';

import type { StaffCustomAppRequest } from '@/api/generated/types.gen';
import { routes } from '@/navigation/routes';
import { buildStaffSession, CHURCH_ID } from '@test/factories/churches';
import { renderApp } from '@test/renderApp';
import { NETWORK_FAILURE } from '@test/stubApi';

const GET_ROUTE = 'GET /staff/churches/*/custom-app';
const PUT_ROUTE = 'PUT /staff/churches/*/custom-app';

function buildRequest(overrides: Partial<StaffCustomAppRequest> = {}): StaffCustomAppRequest {
  return {
    appName: 'St Anne’s',
    message: null,
    email: 'office@example.org',
    status: 'new',
    rejectionReason: null,
    createdAt: '2027-01-10T09:00:00Z',
    ...overrides,
  };
}

function renderCustomApp(initialRequest: StaffCustomAppRequest | null) {
  let request = initialRequest;
  return renderApp(routes.customApp(CHURCH_ID), {
    staffSession: buildStaffSession(),
    handlers: {
      [GET_ROUTE]: () => ({ request }),
      [PUT_ROUTE]: () => {
        request = buildRequest();
        return { request };
      },
    },
  });
}

test('sends a request under the church’s name and shows that it is waiting', async () => {
  const { api } = await renderCustomApp(null);

  fireEvent.changeText(await screen.findByLabelText('Message'), 'By Easter, please.');
  fireEvent.press(screen.getByRole('button', { name: 'Send request' }));

  expect(await screen.findByText('We have your request')).toBeOnTheScreen();
  expect(api.getRequests(PUT_ROUTE).map(({ body }) => body)).toEqual([
    { appName: 'St Anne’s', message: 'By Easter, please.' },
  ]);
});

test.each([
  [' ', 'Enter a name for your app.'],
  ['a'.repeat(31), 'Use 30 characters or fewer.'],
])('refuses the app name "%s"', async (appName, expectedMessage) => {
  const { api } = await renderCustomApp(null);

  fireEvent.changeText(await screen.findByLabelText('App name'), appName);
  fireEvent.press(screen.getByRole('button', { name: 'Send request' }));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(api.getRequests(PUT_ROUTE)).toEqual([]);
});

test('keeps the message when sending fails', async () => {
  const { api } = await renderCustomApp(null);
  api.handlers[PUT_ROUTE] = () => NETWORK_FAILURE;

  fireEvent.changeText(await screen.findByLabelText('Message'), 'By Easter, please.');
  fireEvent.press(screen.getByRole('button', { name: 'Send request' }));

  expect(await screen.findByText(/We couldn’t connect/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('By Easter, please.')).toBeOnTheScreen();
});

test('shows the reason for a rejection and offers to ask again', async () => {
  await renderCustomApp(
    buildRequest({ status: 'rejected', rejectionReason: 'The name is taken.' }),
  );

  expect(await screen.findByText('The name is taken.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Ask again' })).toBeEnabled();
});

test('shows no form once the app is approved', async () => {
  await renderCustomApp(buildRequest({ status: 'approved' }));

  expect(await screen.findByText('Your app is approved')).toBeOnTheScreen();
  expect(screen.queryByLabelText('App name')).not.toBeOnTheScreen();
});
