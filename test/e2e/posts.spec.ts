import { expect, type Page } from '@playwright/test';
import { addMinutes } from 'date-fns/addMinutes';

import type { PageStaffPost } from '@/api/generated/types.gen';
import { routes } from '@/navigation/routes';
import { convertToWallClock } from '@/utils/dates';

import type { TestChurch } from './support/backend';
import { API_URL } from './support/environment';
import { test as baseTest } from './support/fixtures';
import { getButton } from './support/phone';
import { pickValue } from './support/pickers';
import { chooseFile, getTextbox, publishWithPush, writePost } from './support/postEditor';
import { listNotifications, NOTIFICATIONS_GRANTED, waitForPushAudience } from './support/push';

interface Fixtures {
  church: TestChurch;
  /** The owner's phone, on the staff post list. */
  editor: Page;
  openReader: (listNames: ('General' | 'Youth' | 'Choir')[]) => Promise<Page>;
}

const test = baseTest.extend<Fixtures>({
  church: async ({ backend }, provide) => provide(await backend.createChurch()),
  editor: async ({ backend, church, openPhone }, provide) => {
    const staffSession = await backend.signIn(church);
    await provide(await openPhone(routes.staffPosts(church.id), { staffSession }));
  },
  openReader: async ({ backend, church, openPhone }, provide) => {
    let readerCount = 0;
    await provide(async (listNames) => {
      const deviceId = await backend.createFollower(church, listNames);
      const options = { deviceId, ...NOTIFICATIONS_GRANTED };
      const page = await openPhone(routes.churchHome(church.id), options);
      readerCount += 1;
      await waitForPushAudience(backend, church, readerCount);
      return page;
    });
  },
});

async function expectNotifications(reader: Page, expectedTexts: string[]): Promise<void> {
  await expect
    .poll(async () => (await listNotifications(reader)).map(({ body }) => body))
    .toEqual(expectedTexts);
}

// A test of absence sends a later push to the same phone: once that arrives, none is pending.

test('acceptance check 3: a post and its push reach only its list’s subscribers', async ({
  backend,
  church,
  editor,
  openReader,
}) => {
  const youthReader = await openReader(['Youth']);
  const choirReader = await openReader(['Choir']);

  await writePost(editor, 'Bowling on Friday', 'Youth');
  await publishWithPush(editor);

  await expectNotifications(youthReader, ['Bowling on Friday']);
  await expect(getButton(youthReader, /Bowling on Friday/)).toBeVisible();
  await expect(editor.getByText('Reached 1 of 1 phone')).toBeVisible();
  const listIds = [church.listIds.Choir];
  await backend.publishPost(church, { title: 'Rehearsal', listIds, sendPush: true });
  await expect(getButton(choirReader, /Rehearsal/)).toBeVisible();
  await expect(choirReader.getByText('Bowling on Friday')).toHaveCount(0);
  await expectNotifications(choirReader, ['Rehearsal']);
});

test('acceptance check 4: with a list’s push off, its next post arrives with no push', async ({
  backend,
  church,
  editor,
  openReader,
}) => {
  const reader = await openReader(['General', 'Youth']);
  await reader.goto(routes.listChoices(church.id));
  await reader.getByRole('switch', { name: 'Notifications for Youth' }).click();
  await getButton(reader, 'Save').click();
  await expect(reader.getByText('No news yet')).toBeVisible();

  await writePost(editor, 'Bowling on Friday', 'Youth');
  await getButton(editor, 'Publish').click();
  await getButton(editor, 'Publish anyway').click();

  await expect(getButton(reader, /Bowling on Friday/)).toBeVisible();
  await backend.publishPost(church, { title: 'Harvest supper', sendPush: true });
  await expectNotifications(reader, ['Harvest supper']);
});

test('acceptance check 5: a post scheduled 10 minutes ahead waits, then shows and pushes', async ({
  backend,
  church,
  editor,
  openReader,
}) => {
  const advanceSchedule = (minutes: number) =>
    backend.call('POST', `/dev/churches/${church.id}/advance-schedule?minutes=${minutes}`);
  const reader = await openReader(['General']);
  const { staffUser } = await backend.signIn(church);
  const timeZone = staffUser.churches[0]?.timeZone ?? '';
  const [date = '', time = ''] = convertToWallClock(addMinutes(new Date(), 10), timeZone).split(
    'T',
  );

  await writePost(editor, 'Evensong tonight', 'General');
  await editor.getByRole('radio', { name: 'Later' }).click();
  await pickValue(editor, 'Date', date);
  await pickValue(editor, 'Time', time);
  await getButton(editor, 'Schedule').click();
  await getButton(editor, 'Schedule and notify').click();
  await expect(getButton(editor, /^Evensong tonight, Scheduled/)).toBeVisible();

  await advanceSchedule(7);
  await backend.publishPost(church, { title: 'Harvest supper', sendPush: true });
  await expect(getButton(reader, /Harvest supper/)).toBeVisible();
  await expect(reader.getByText('Evensong tonight')).toHaveCount(0);
  await expectNotifications(reader, ['Harvest supper']);

  await advanceSchedule(3);
  await expect(getButton(reader, /Evensong tonight/)).toBeVisible();
  await expectNotifications(reader, ['Harvest supper', 'Evensong tonight']);
});

test('acceptance check 7: a 25 MB file is refused with a size error', async ({ editor }) => {
  const writeUrls: string[] = [];
  await writePost(editor, 'Newsletter', 'General');
  editor.on('request', (request) => request.method() === 'POST' && writeUrls.push(request.url()));

  await chooseFile(editor, 'Newsletter.pdf', Buffer.alloc(25 * 1024 * 1024));

  await expect(editor.getByText('This file is 25 MB. The limit is 20 MB.')).toBeVisible();
  expect(writeUrls).toEqual([]);
});

test('a second tap on Publish after a lost response makes one post and one push', async ({
  backend,
  church,
  editor,
  openReader,
}) => {
  const reader = await openReader(['General']);
  await writePost(editor, 'Harvst supper', 'General');
  await editor.route(
    `${API_URL}/staff/churches/*/posts`,
    (route) => route.fetch().then(() => route.abort('timedout')),
    { times: 1 },
  );
  await getButton(editor, 'Publish').click();
  await getButton(editor, 'Publish and notify').click();
  await expect(editor.getByText(/Check your signal/)).toBeVisible();
  await expectNotifications(reader, ['Harvst supper']);

  await getTextbox(editor, 'Title').fill('Harvest supper');
  await publishWithPush(editor);

  const posts = await backend.callAsOwner<PageStaffPost>(church, 'GET', '/posts');
  expect(posts.items).toMatchObject([{ title: 'Harvest supper' }]);
  await backend.publishPost(church, { title: 'Rehearsal', sendPush: true });
  await expectNotifications(reader, ['Harvst supper', 'Rehearsal']);
});

test('text and a photo survive a restart, and publish as one post', async ({
  backend,
  church,
  editor,
}) => {
  await writePost(editor, 'Flower festival', 'General');
  await getTextbox(editor, 'Message').pressSequentially('Come ');
  await getButton(editor, 'Bold').click();
  await editor.keyboard.type('early');
  await chooseFile(editor, 'Poster.png', await editor.screenshot());
  await expect(editor.getByText(/^Photo · /)).toBeVisible();

  await editor.reload();
  await expect(getTextbox(editor, 'Message')).toHaveValue('Come **early**');
  await getButton(editor, 'Publish').click();
  await getButton(editor, 'Publish anyway').click();

  await expect(editor.getByText('Post published')).toBeVisible();
  const posts = await backend.callAsOwner<PageStaffPost>(church, 'GET', '/posts');
  expect(posts.items).toMatchObject([{ attachments: [{ fileName: 'Poster.png' }] }]);
});
