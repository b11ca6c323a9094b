import { expect } from '@playwright/test';

import { routes } from '@/navigation/routes';

import { LINK_PATTERN, openAppFromSignInPage, waitForEmailMatch } from './support/emails';
import { test } from './support/fixtures';
import { getButton } from './support/phone';

test('an invited editor signs in by link, and is later removed', async ({ backend, openPhone }) => {
  const church = await backend.createChurch();
  const email = `new-${church.editorEmail}`;
  const staffSession = await backend.signIn(church);
  const ownerPhone = await openPhone(routes.editors(church.id), { staffSession });
  await getButton(ownerPhone, 'Invite an editor').click();
  await ownerPhone.getByLabel('Their email').fill(email.toUpperCase());
  await getButton(ownerPhone, 'Send invitation').click();
  await expect(ownerPhone.getByText('Invitation sent')).toBeVisible();

  const phone = await openPhone(routes.staff);
  await phone.getByLabel('Email', { exact: true }).fill(email);
  await getButton(phone, 'Email me a link').click();
  await phone.goto(await waitForEmailMatch(backend, email, LINK_PATTERN));
  await openAppFromSignInPage(phone);
  await getButton(phone, 'Finish signing in').click();
  await expect(phone.getByRole('heading', { name: church.name })).toBeVisible();

  await getButton(ownerPhone, /^new-/).click();
  await getButton(ownerPhone, 'Remove from staff').click();
  await getButton(ownerPhone, 'Remove').click();
  await expect(ownerPhone.getByText('Removed from the staff')).toBeVisible();
  await phone.reload();
  await expect(phone.getByText('You’re not on a church’s staff')).toBeVisible();
});

test('a password reset by code signs out the other phone', async ({ backend, openPhone }) => {
  const church = await backend.createChurch();
  const staffSession = await backend.signIn(church);
  const phone = await openPhone(routes.signIn);
  await phone.getByLabel('Email', { exact: true }).fill(church.ownerEmail);
  await getButton(phone, 'Forgot your password?').click();
  const code = await waitForEmailMatch(backend, church.ownerEmail, /^\w{8}$/m);
  await phone.getByLabel('Code from the email').fill(code.toLowerCase());
  await getButton(phone, 'Continue').click();
  await phone.getByLabel('New password', { exact: true }).fill('three plain words');
  await getButton(phone, 'Save password').click();
  await expect(getButton(phone, 'Write a post')).toBeVisible();

  const otherPhone = await openPhone(routes.dashboard(church.id), { staffSession });
  await expect(otherPhone.getByText('You’ve been signed out')).toBeVisible();
  await otherPhone.getByLabel('Email', { exact: true }).fill(church.ownerEmail);
  await otherPhone.getByLabel('Password', { exact: true }).fill('three plain words');
  await getButton(otherPhone, 'Sign in').click();
  await expect(getButton(otherPhone, 'Write a post')).toBeVisible();
});
