import { fireEvent, screen } from '@testing-library/react-native';

import { buildAttachment } from '@test/factories/attachments';
import { buildStaffPost } from '@test/factories/staffPosts';
import { pressButton } from '@test/interactions';
import { StubError } from '@test/stubApi';

import {
  CREATE_ROUTE,
  DELETE_ROUTE,
  LIST_ROUTE,
  renderPostList,
  UPDATE_ROUTE,
} from './staffPosts.support';

const publishAt = '2027-01-10T09:00:00Z';

test('filters by status, with a count on each chip', async () => {
  const published = buildStaffPost({ id: 'post-2', title: 'Carols', status: 'published' });
  await renderPostList({ posts: [buildStaffPost(), published] });

  fireEvent.press(await screen.findByRole('radio', { name: 'Published (1)' }));

  expect(await screen.findByText('Carols')).toBeOnTheScreen();
  expect(screen.queryByText('Harvest supper')).not.toBeOnTheScreen();
});

test.each([
  ['scheduled', 'Nothing scheduled'],
  ['unknown', 'No posts yet'],
])('opens with ?status=%s on "%s"', async (status, expectedTitle) => {
  await renderPostList({ queryString: `?status=${status}` });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('loads the next page', async () => {
  const olderPost = buildStaffPost({ id: 'post-0', title: 'Carols' });

  await renderPostList({
    handlers: {
      [LIST_ROUTE]: ({ query }) =>
        query.cursor
          ? { items: [olderPost], nextCursor: null }
          : { items: [buildStaffPost()], nextCursor: 'cursor-1' },
    },
  });

  expect(await screen.findByText('Carols')).toBeOnTheScreen();
});

test.each([
  ['published', 'Withdraw', 'Withdrawn'],
  ['scheduled', 'Unschedule', 'Draft'],
  ['withdrawn', 'Republish', 'Published'],
] as const)('a %s post offers %s, after a confirmation', async (status, action, expectedBadge) => {
  await renderPostList({ posts: [buildStaffPost({ status, publishAt })] });

  await pressButton(`${action} Harvest supper`);
  await pressButton(action);

  expect(await screen.findByText(expectedBadge)).toBeOnTheScreen();
});

test('deletes the version of a draft that is on screen', async () => {
  const { api } = await renderPostList({ posts: [buildStaffPost({ version: 3 })] });

  await pressButton('Delete Harvest supper');
  await pressButton('Delete');

  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
  expect(api.getRequests(DELETE_ROUTE)[0]?.query).toEqual({ version: '3' });
});

test('reports an action on a post that has changed', async () => {
  await renderPostList({
    posts: [buildStaffPost({ status: 'scheduled', publishAt })],
    handlers: { [UPDATE_ROUTE]: () => new StubError(409, 'stale_version') },
  });

  await pressButton('Unschedule Harvest supper');
  await pressButton('Unschedule');

  expect(await screen.findByText(/This post has just changed/)).toBeOnTheScreen();
});

test('duplicates a sent post as an unpinned draft with no attachments', async () => {
  const attachments = [buildAttachment()];
  const post = buildStaffPost({ status: 'published', pinned: true, publishAt, attachments });
  const { listBodies } = await renderPostList({ posts: [post] });

  await pressButton('Duplicate Harvest supper');

  expect(await screen.findByText(/Attachments are not copied/)).toBeOnTheScreen();
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('All are welcome.');
  expect(listBodies(CREATE_ROUTE)).toMatchObject([{ status: 'draft', pinned: false }]);
});
