import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { router } from 'expo-router';

import { queryClient, STAFF_QUERY_KEY } from '@/api/queryClient';
import { routes } from '@/navigation/routes';
import { buildStaffSession, CHURCH_ID } from '@test/factories/churches';
import { buildAccountSession, DASHBOARD_HANDLERS } from '@test/factories/staff';
import { pressButton, typeInto } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { NETWORK_FAILURE, StubError, type StubHandlers } from '@test/stubApi';

async function renderAccount(handlers: StubHandlers, staffSession = buildStaffSession()) {
  const app = await renderApp(routes.dashboard(CHURCH_ID), {
    staffSession,
    handlers: { ...DASHBOARD_HANDLERS, ...handlers },
  });
  await screen.findByText('41 subscribers');
  await pressButton('Your account');
  return app;
}

function listStaffQueryData(): unknown[] {
  return queryClient
    .getQueriesData({ queryKey: [STAFF_QUERY_KEY] })
    .flatMap(([, data]) => data ?? []);
}

test('signs out, and removes staff data, when the server is unreachable', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
  const { api, services } = await renderAccount({
    'DELETE /auth/sessions/current': () => NETWORK_FAILURE,
  });

  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');

  expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(false);
  expect(await services.secureStorage.getItem('staffToken')).toBeNull();
  expect(listStaffQueryData()).toEqual([]);
  expect(clearDiskCache).toHaveBeenCalled();
  expect(api.getRequests('DELETE /auth/sessions/current')[0]?.headers.Authorization).toBe(
    'Bearer session-token',
  );
});

test('returns to sign-in when the session expires, and keeps other stored data', async () => {
  await AsyncStorage.setItem('draft', 'Harvest supper');

  await renderApp(routes.dashboard(CHURCH_ID), {
    staffSession: buildStaffSession(),
    handlers: {
      ...DASHBOARD_HANDLERS,
      'GET /staff/account': () => new StubError(401, 'unauthorized'),
    },
  });

  expect(await screen.findByText(/You’ve been signed out/)).toBeOnTheScreen();
  expect(listStaffQueryData()).toEqual([]);
  expect(await AsyncStorage.getItem('draft')).toBe('Harvest supper');
});

test('shows a wrong current password beside its field', async () => {
  await renderAccount({
    'PUT /staff/account/password': () =>
      new StubError(422, 'invalid_input', { fields: { currentPassword: 'wrong_password' } }),
  });

  await pressButton('Change password');
  await typeInto('Current password', 'wrong');
  await typeInto('New password', 'three plain words');
  await pressButton('Save password');

  expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen();
});

test('sets a first password without asking for a current one', async () => {
  const { api } = await renderAccount(
    { 'PUT /staff/account/password': () => undefined },
    buildAccountSession({ hasPassword: false }),
  );

  await pressButton(/^Set a password/);
  await typeInto('New password', 'three plain words');
  await pressButton('Save password');

  expect(await screen.findByText('Password saved')).toBeOnTheScreen();
  expect(api.getRequests('PUT /staff/account/password')[0]?.body).toEqual({
    currentPassword: null,
    newPassword: 'three plain words',
  });
});

test('offers an emailed code when a first password needs a fresh sign-in', async () => {
  await renderAccount(
    {
      'PUT /staff/account/password': () => new StubError(422, 'fresh_sign_in_required'),
      'POST /auth/magic-links': () => undefined,
    },
    buildAccountSession({ hasPassword: false }),
  );

  await pressButton(/^Set a password/);
  await typeInto('New password', 'three plain words');
  await pressButton('Save password');
  await pressButton('Email me a code');

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
});

test('resets a forgotten password while signed in, and returns to the account', async () => {
  const { getPathname } = await renderAccount({
    'POST /auth/magic-links': () => undefined,
    'POST /auth/magic-links/redeem': () => ({ ...buildStaffSession(), token: 'fresh-token' }),
    'PUT /staff/account/password': () => undefined,
  });

  await pressButton('Change password');
  await pressButton('Forgot your password?');
  await typeInto('Code from the email', 'ABCD2345');
  await pressButton('Continue');
  await typeInto('New password', 'three plain words');
  await pressButton('Save password');

  await waitFor(() => expect(getPathname()).toBe(routes.staffAccount));
});

test('changes the display name', async () => {
  const { staffUser } = buildAccountSession({ displayName: 'Mary Jones' });
  const { api } = await renderAccount({ 'PUT /staff/account': () => staffUser });

  await pressButton('Change name');
  await typeInto('Your name', 'Mary Jones');
  api.handlers['GET /staff/account'] = () => staffUser;
  await pressButton('Save');

  expect(await screen.findByText('Mary Jones')).toBeOnTheScreen();
});

test.each([
  ['deletes the account', undefined, 'Welcome back'],
  ['keeps the account of a last owner', new StubError(409, 'last_owner'), /You are the only owner/],
])('%s', async (_title, response, expectedText) => {
  await renderAccount({ 'DELETE /staff/account': () => response });

  await pressButton('Delete my account');
  await pressButton('Delete account');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('deleting the account removes only that user’s unsent posts', async () => {
  const ownKey = `unsentPost/${buildStaffSession().staffUser.id}/${CHURCH_ID}/post-1`;
  const otherKey = `unsentPost/staff-2/${CHURCH_ID}/post-2`;
  for (const key of [ownKey, otherKey]) await AsyncStorage.setItem(key, '{}');
  await renderAccount({ 'DELETE /staff/account': () => undefined });

  await pressButton('Delete my account');
  await pressButton('Delete account');

  await screen.findByText('Your account has been deleted');
  expect(await AsyncStorage.getItem(ownKey)).toBeNull();
  expect(await AsyncStorage.getItem(otherKey)).toBe('{}');
});
