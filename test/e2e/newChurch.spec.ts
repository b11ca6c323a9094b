import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { openRequest, signInAsOperator } from './support/backOffice';
import { LINK_PATTERN, openAppFromSignInPage, waitForEmailMatch } from './support/emails';
import { test } from './support/fixtures';
import { getButton } from './support/phone';
import { NOTIFICATIONS_GRANTED } from './support/push';

const INVITATION_LINK_PATTERN = /http\S+churchId=\S+/;

test('a requested church is added, its owner publishes, and a reader reads the post', async ({
  backend,
  openPhone,
  page: backOffice,
}) => {
  const suffix = randomUUID().slice(0, 8);
  const churchName = `Ebenezer ${suffix}`;
  const email = `minister-${suffix}@example.org`;
  const reader = await openPhone('/', NOTIFICATIONS_GRANTED);

  await test.step('a reader requests the church', async () => {
    await reader.getByRole('textbox', { name: 'Search for a church' }).fill(churchName);
    await getButton(reader, 'Can’t find your church?').click();
    await reader.getByRole('textbox', { name: 'Church name' }).fill(churchName);
    await reader.getByRole('textbox', { name: 'Town' }).fill('Brecon');
    await reader.getByRole('textbox', { name: 'Your email' }).fill(email);
    await getButton(reader, 'Send request').click();
    await expect(reader.getByText(/^Request sent/)).toBeVisible();
  });

  await test.step('the operator adds it and invites the requester', async () => {
    await signInAsOperator(backOffice);
    await openRequest(backOffice, churchName);
    await backOffice.getByLabel('Invite the requester as its owner').check();
    await getButton(backOffice, 'Add').click();
    await expect(backOffice.getByRole('status')).toContainText('The church is listed');
  });

  await test.step('the owner signs in from the invitation and publishes', async () => {
    const owner = await openPhone();
    await owner.goto(await waitForEmailMatch(backend, email, INVITATION_LINK_PATTERN));
    await openAppFromSignInPage(owner);
    await owner.getByRole('textbox', { name: 'Email' }).fill(email);
    await getButton(owner, 'Email me a link').click();
    await owner.goto(await waitForEmailMatch(backend, email, LINK_PATTERN));
    await openAppFromSignInPage(owner);
    await getButton(owner, 'Finish signing in').click();

    await getButton(owner, 'Write a post').click();
    await owner.getByRole('textbox', { name: 'Title' }).fill('Welcome to our page');
    await owner.getByRole('textbox', { name: 'Message' }).fill('We meet on Sundays at ten.');
    await getButton(owner, 'Publish').click();
    await getButton(owner, 'Publish anyway').click();
    await expect(getButton(owner, 'Write a post')).toBeVisible();
  });

  await test.step('the reader finds the church and reads the post', async () => {
    await reader.getByRole('textbox', { name: 'Search for a church' }).fill(`${churchName} Brecon`);
    await getButton(reader, new RegExp(`^${churchName}`)).click();
    await getButton(reader, 'Follow').click();
    await getButton(reader, 'Save').click();
    await getButton(reader, /Welcome to our page/).click();
    await expect(reader.getByRole('heading', { name: 'Welcome to our page' }).last()).toBeVisible();
    await expect(reader.getByText('We meet on Sundays at ten.').last()).toBeVisible();
  });
});
