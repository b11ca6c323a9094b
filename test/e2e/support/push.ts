import { expect, type Page } from '@playwright/test';

import type { PushAudience } from '@/api/generated/types.gen';
import type { LocalNotification } from '@/services/notifications';

import type { Backend, TestChurch } from './backend';
import { listDeviceCalls } from './phone';

/** Spread into the options of `openPhone` for a reader who has allowed notifications. */
export const NOTIFICATIONS_GRANTED = { grantedPermissions: ['notifications'] };

export async function listNotifications(page: Page): Promise<LocalNotification[]> {
  return (await listDeviceCalls(page, 'showNotification')) as LocalNotification[];
}

/** A phone sends its push token after it launches, and gets no push that was sent before that. */
export async function waitForPushAudience(
  backend: Backend,
  church: TestChurch,
  recipientCount: number,
  listIds = Object.values(church.listIds),
): Promise<void> {
  const path = `/push-audience?${listIds.map((listId) => `listIds=${listId}`).join('&')}`;
  await expect
    .poll(() => backend.callAsOwner<PushAudience>(church, 'GET', path))
    .toEqual({ recipientCount });
}
