import { expect } from '@playwright/test';

import { routes } from '@/navigation/routes';

import { captureContent, captureFallbackStates, captureState } from './capture';
import { BACK_OFFICE_URL, signInAsOperator } from '../e2e/support/backOffice';
import { test } from '../e2e/support/fixtures';
import { getButton } from '../e2e/support/phone';

test('asking for a custom app', async ({ backend, openPhone, page: backOffice }) => {
  const church = await backend.createChurch({ name: 'St Luke’s', hasContent: true });
  const staffSession = await backend.signIn(church);
  const phone = await openPhone(routes.customApp(church.id), { staffSession });
  const reviewUrl = `${BACK_OFFICE_URL}/custom-apps/${church.id}`;
  await expect(getButton(phone, 'Send request')).toBeVisible();
  await captureContent(phone, 'custom-app', { isLong: true });

  await phone.getByLabel('App name').clear();
  await getButton(phone, 'Send request').click();
  await captureState(phone, 'custom-app-invalid');

  await phone.getByLabel('App name').fill('St Luke’s');
  await phone.getByLabel('Message').fill('We would like it ready for Easter.');
  await getButton(phone, 'Send request').click();
  await expect(phone.getByText('We have your request')).toBeVisible();
  await captureContent(phone, 'custom-app-waiting');

  await signInAsOperator(backOffice);
  await backOffice.goto(reviewUrl);
  await backOffice.getByLabel('Reason').fill('Another app has this name. Could you add your town?');
  await getButton(backOffice, 'Reject').click();
  await phone.reload();
  await expect(getButton(phone, 'Ask again')).toBeVisible();
  await captureState(phone, 'custom-app-rejected');

  await getButton(phone, 'Ask again').click();
  await expect(phone.getByText('We have your request')).toBeVisible();
  await backOffice.goto(reviewUrl);
  await backOffice.getByLabel('Link scheme').fill('stlukes');
  await getButton(backOffice, 'Approve').click();
  await phone.reload();
  await expect(phone.getByText('Your app is approved')).toBeVisible();
  await captureState(phone, 'custom-app-approved');

  await captureFallbackStates(phone, 'custom-app', '/staff/churches/*/custom-app');
});
