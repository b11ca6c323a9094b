import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { routes } from '@/navigation/routes';
import { buildStaffSession, CHURCH_ID } from '@test/factories/churches';
import { DASHBOARD_HANDLERS } from '@test/factories/staff';
import type { FakeServicesOptions } from '@test/fakes/services';
import { pressButton, typeInto } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { StubError, type StubHandlers } from '@test/stubApi';

const EMAIL = 'office@example.org';

function renderSignIn(url: string, handlers: StubHandlers = {}, options?: FakeServicesOptions) {
  return renderApp(url, {
    ...options,
    handlers: {
      ...DASHBOARD_HANDLERS,
      'GET /staff/account': () => buildStaffSession().staffUser,
      'POST /auth/sessions': () => buildStaffSession(),
      'POST /auth/magic-links': () => undefined,
      'POST /auth/magic-links/redeem': () => buildStaffSession(),
      'PUT /staff/account/password': () => undefined,
      ...handlers,
    },
  });
}

function findDashboard() {
  return screen.findByRole('button', { name: 'Write a post' });
}

test('signs in with a password, and leaves no sign-in screen to go back to', async () => {
  const { services } = await renderSignIn(routes.staff);

  await typeInto('Email', EMAIL);
  await typeInto('Password', 'ring-the-bells');
  await pressButton('Sign in');

  expect(await findDashboard()).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(false);
  expect(await services.secureStorage.getItem('staffToken')).toBe('session-token');
});

test.each([
  [new StubError(401, 'wrong_credentials'), /don’t match/],
  [new StubError(429, 'rate_limited', { headers: { 'retry-after': '600' } }), /in 10 minutes/],
])('explains a refused password and keeps the email: %#', async (error, expectedMessage) => {
  await renderSignIn(routes.signIn, { 'POST /auth/sessions': () => error });

  await typeInto('Email', EMAIL);
  await typeInto('Password', 'wrong');
  await pressButton('Sign in');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
});

test('asks for an email address before it sends a link', async () => {
  const { api } = await renderSignIn(routes.signIn);

  await pressButton('Email me a link');

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/magic-links')).toEqual([]);
});

test('sends the church of a custom-named app, and signs in with the typed code', async () => {
  const { api } = await renderSignIn(routes.signIn, {}, { config: { fixedChurchId: CHURCH_ID } });

  await typeInto('Email', ` ${EMAIL} `);
  await pressButton('Email me a link');
  await typeInto('Code from the email', 'ABCD 2345');
  await pressButton('Continue');

  expect(await findDashboard()).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/magic-links')[0]?.body).toEqual({
    email: EMAIL,
    purpose: 'sign_in',
    churchId: CHURCH_ID,
  });
  expect(api.getRequests('POST /auth/magic-links/redeem')[0]?.body).toEqual({
    email: EMAIL,
    code: 'ABCD2345',
  });
});

test('redeems a link that opens over the code step only when the button is pressed', async () => {
  const { api } = await renderSignIn(`${routes.signIn}?email=${EMAIL}`);
  await screen.findByText('Check your email');

  act(() => router.navigate(`${routes.signIn}?token=link-token`));
  await screen.findByText('One more tap');
  expect(api.getRequests('POST /auth/magic-links/redeem')).toEqual([]);
  await pressButton('Finish signing in');

  expect(await findDashboard()).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(false);
});

test('offers to start again after an expired link', async () => {
  await renderSignIn(`${routes.signIn}?token=old`, {
    'POST /auth/magic-links/redeem': () => new StubError(401, 'link_expired'),
  });

  await pressButton('Finish signing in');
  await pressButton('Start again');

  expect(await screen.findByRole('button', { name: 'Email me a link' })).toBeOnTheScreen();
});

test('resets a forgotten password from the emailed link', async () => {
  const { api } = await renderSignIn(`${routes.signIn}?token=link-token&purpose=reset_password`);

  await pressButton('Finish signing in');
  await typeInto('New password', 'three plain words');
  await pressButton('Save password');

  expect(await findDashboard()).toBeOnTheScreen();
  expect(api.getRequests('PUT /staff/account/password')[0]?.body).toEqual({
    newPassword: 'three plain words',
  });
});

test('disables signing in while offline', async () => {
  await renderSignIn(routes.signIn, {}, { isOnline: false });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeDisabled();
});
