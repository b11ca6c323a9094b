import { expect } from '@playwright/test';

import { routes } from '@/navigation/routes';

import { captureContent, captureFallbackStates, captureState } from './capture';
import { LINK_PATTERN, openAppFromSignInPage, waitForEmailMatch } from '../e2e/support/emails';
import { API_URL } from '../e2e/support/environment';
import { test } from '../e2e/support/fixtures';
import { getButton } from '../e2e/support/phone';

test('signing in', async ({ backend, openPhone }) => {
  const church = await backend.createChurch();
  const page = await openPhone(routes.signIn);
  await captureContent(page, 'sign-in', { isLong: true });
  await page.getByLabel('Email', { exact: true }).fill(church.ownerEmail);
  await page.getByLabel('Password', { exact: true }).fill('not this one');
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'sign-in-refused');
  await getButton(page, 'Email me a link').click();
  await page.getByLabel('Code from the email').fill('ABCD2345');
  await getButton(page, 'Continue').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureContent(page, 'sign-in-code');
  await page.context().setOffline(true);
  await captureState(page, 'sign-in-offline');
});

test('opening a link', async ({ backend, openPhone }) => {
  const { ownerEmail } = await backend.createChurch();
  const page = await openPhone(routes.signIn);
  await page.getByLabel('Email', { exact: true }).fill(ownerEmail);
  await getButton(page, 'Forgot your password?').click();
  await page.goto(await waitForEmailMatch(backend, ownerEmail, LINK_PATTERN));
  await page.screenshot({ path: 'screenshots/sign-in-page.light.png' });
  await openAppFromSignInPage(page);
  const appUrl = page.url();
  await captureContent(page, 'sign-in-link');
  await getButton(page, 'Finish signing in').click();
  await expect(getButton(page, 'Save password')).toBeVisible();
  await captureContent(page, 'sign-in-new-password');
  await page.goto(appUrl);
  await getButton(page, 'Finish signing in').click();
  await expect(getButton(page, 'Start again')).toBeVisible();
  await captureState(page, 'sign-in-link-expired');
});

test('dashboard', async ({ backend, openPhone }) => {
  const church = await backend.createChurch({ name: 'St Anne’s', hasContent: true });
  const otherChurch = await backend.createChurch({ name: 'Zion Methodist Chapel' });
  await backend.callAsOwner(otherChurch, 'POST', '/editors', { email: church.ownerEmail });
  const deviceId = await backend.createFollower(church, ['General', 'Youth']);
  const staffSession = await backend.signIn(church);
  const page = await openPhone(routes.churchHome(church.id), { deviceId, staffSession });
  await expect(getButton(page, 'Staff actions')).toBeVisible();
  await captureContent(page, 'staff-action-button');
  await getButton(page, 'Staff actions').click();
  await captureContent(page, 'staff-action-menu');
  await getButton(page, 'Dashboard').click();
  await expect(page.getByText('Who you reach')).toBeVisible();
  await captureContent(page, 'dashboard', { isLong: true });
  await getButton(page, 'Switch church').click();
  await captureContent(page, 'dashboard-switcher');
  await page.getByRole('radio', { name: /^Zion/ }).click();
  await expect(getButton(page, 'Published posts: 0')).toBeVisible();
  await captureState(page, 'dashboard-empty');
  await captureFallbackStates(page, 'dashboard', '/staff/churches/*/dashboard');
});

test('dashboard of a hidden church', async ({ backend, openPhone }) => {
  const church = await backend.createChurch({ name: 'St Anne’s' });
  const staffSession = await backend.signIn(church);
  const { staffUser } = staffSession;
  const churches = staffUser.churches.map((ownChurch) => ({ ...ownChurch, status: 'hidden' }));
  const page = await openPhone(routes.dashboard(church.id), { staffSession });
  await page.route(`${API_URL}/staff/account`, (route) =>
    route.fulfill({ json: { ...staffUser, churches } }),
  );
  await page.reload();
  await expect(page.getByText('Hidden from readers')).toBeVisible();
  await captureState(page, 'dashboard-hidden');
});

test('editors', async ({ backend, openPhone }) => {
  const church = await backend.createChurch({ name: 'St Anne’s' });
  await backend.callAsOwner(church, 'POST', '/editors', { email: 'margaret.okafor@example.org' });
  const staffSession = await backend.signIn(church);
  const page = await openPhone(routes.editors(church.id), { staffSession });
  await expect(getButton(page, /^Youth leader/)).toBeVisible();
  await captureContent(page, 'editors');
  await getButton(page, 'Invite an editor').click();
  await captureContent(page, 'editors-invite');
  await getButton(page, 'Close').click();
  await getButton(page, /^Youth leader/).click();
  await captureContent(page, 'editors-member');
  await captureFallbackStates(page, 'editors', '/staff/churches/*/editors');
});

test('editors of a church with one owner', async ({ backend, openPhone }) => {
  const church = await backend.createChurch();
  const { staffUser } = await backend.signIn(church, church.editorEmail);
  await backend.callAsOwner(church, 'DELETE', `/editors/${staffUser.id}`);
  const staffSession = await backend.signIn(church);
  const page = await openPhone(routes.editors(church.id), { staffSession });
  await expect(page.getByText('Share the work')).toBeVisible();
  await captureState(page, 'editors-empty');
});

test('account', async ({ backend, openPhone }) => {
  const church = await backend.createChurch({ name: 'St Anne’s' });
  const page = await openPhone(routes.staffAccount, { staffSession: await backend.signIn(church) });
  await captureContent(page, 'account', { isLong: true });
  await getButton(page, 'Change name').click();
  await captureState(page, 'account-name');
  await getButton(page, 'Close').click();

  await getButton(page, 'Change password').click();
  await captureContent(page, 'account-password');
  await getButton(page, 'Close').click();
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete account').click();
  await expect(page.getByText('You are the only owner')).toBeVisible();
  await captureState(page, 'account-last-owner');
  await page.context().setOffline(true);
  await captureState(page, 'account-offline');
});

test('staff without access', async ({ backend, openPhone }) => {
  const church = await backend.createChurch({ name: 'St Anne’s' });
  const staffSession = await backend.signIn(church, church.editorEmail);
  const page = await openPhone(routes.editors(church.id), { staffSession });
  await captureState(page, 'editors-not-owner');
  await backend.callAsOwner(church, 'DELETE', `/editors/${staffSession.staffUser.id}`);
  await page.reload();
  await expect(getButton(page, 'Check again')).toBeVisible();
  await captureContent(page, 'staff-no-church');
  const headers = { Authorization: `Bearer ${staffSession.token}` };
  await backend.call('DELETE', '/auth/sessions/current', { headers });
  await getButton(page, 'Check again').click();
  await expect(page.getByText('You’ve been signed out')).toBeVisible();
  await captureState(page, 'sign-in-expired');
});
