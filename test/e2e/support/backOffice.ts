import type { Page } from '@playwright/test';

import { API_URL } from './environment';
import { getButton } from './phone';

export const BACK_OFFICE_URL = `${API_URL}/admin`;
/** The operator that the development seed creates. */
const OPERATOR = { email: 'operator@example.org', password: 'ring-the-bells' };

export async function signInAsOperator(page: Page, password = OPERATOR.password): Promise<void> {
  await page.goto(BACK_OFFICE_URL);
  await page.getByLabel('Email').fill(OPERATOR.email);
  await page.getByLabel('Password').fill(password);
  await getButton(page, 'Sign in').click();
}

/** Starts on a request queue. */
export async function openRequest(page: Page, name: string): Promise<void> {
  await page.getByRole('article', { name }).getByRole('link', { name: 'Review' }).click();
}
