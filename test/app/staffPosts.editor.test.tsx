import { fireEvent, screen } from '@testing-library/react-native';

import { buildStaffList } from '@test/factories/churches';
import { buildStaffPost } from '@test/factories/staffPosts';
import { pressButton, typeInto } from '@test/interactions';
import { NETWORK_FAILURE, StubError } from '@test/stubApi';

import {
  CREATE_ROUTE,
  fillNewPost,
  LISTS_ROUTE,
  renderEditor,
  UPDATE_ROUTE,
} from './staffPosts.support';

test('publishes with a push only after confirming the number of phones', async () => {
  const { listBodies } = await renderEditor();
  await fillNewPost();

  await pressButton('Publish');
  expect(await screen.findByText('Notify 58 phones?')).toBeOnTheScreen();
  expect(listBodies(CREATE_ROUTE)).toEqual([]);
  await pressButton('Publish and notify');

  expect(await screen.findByRole('button', { name: /^Carol service, Published/ })).toBeVisible();
  expect(listBodies(CREATE_ROUTE)).toMatchObject([{ listIds: ['general'], sendPush: true }]);
});

test('shows what an empty post lacks for publishing', async () => {
  await renderEditor();

  await pressButton('Publish');

  expect(await screen.findByText('Give your post a title.')).toBeOnTheScreen();
  expect(screen.getByText('Choose at least one list.')).toBeOnTheScreen();
  expect(screen.getByText('Please check: title, lists.')).toBeOnTheScreen();
});

test('saves a draft with no title or list', async () => {
  await renderEditor();
  await typeInto('Message', 'Some notes');

  await pressButton('Save draft');

  expect(await screen.findByRole('button', { name: /^Untitled post, Draft/ })).toBeVisible();
});

test('keeps a title over the limit, and refuses to save it', async () => {
  await renderEditor();
  await typeInto('Title', 't'.repeat(121));

  await pressButton('Save draft');

  expect(await screen.findByText('Use 120 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByText('121 / 120')).toBeOnTheScreen();
});

test('selects the list of a church that has only one', async () => {
  await renderEditor({ handlers: { [LISTS_ROUTE]: () => ({ items: [buildStaffList()] }) } });

  expect(await screen.findByRole('checkbox', { name: 'General', checked: true })).toBeVisible();
});

test('retries a failed save with the same text and post ID', async () => {
  const { listBodies } = await renderEditor({
    handlers: { [CREATE_ROUTE]: () => NETWORK_FAILURE },
  });
  await fillNewPost();
  await pressButton('Save draft');
  await screen.findByText(/We couldn’t connect/);

  await pressButton('Save draft');

  await screen.findByText(/We couldn’t connect/);
  const [firstBody, secondBody] = listBodies(CREATE_ROUTE);
  expect(firstBody).toMatchObject({ title: 'Carol service', id: expect.any(String) });
  expect(secondBody).toEqual(firstBody);
});

test('shows a schedule in church time, and sends it with no offset', async () => {
  const post = buildStaffPost({ status: 'scheduled', publishAt: '2027-07-02T08:00:00Z' });
  const { listBodies } = await renderEditor({ posts: [post] });

  await pressButton(/^Date/);
  await typeInto('Picker value', '2027-07-09');
  await pressButton('Schedule');

  await screen.findByText('Post scheduled');
  expect(listBodies(UPDATE_ROUTE)).toMatchObject([{ publishAt: '2027-07-09T09:00', version: 1 }]);
});

test('shows a refused time beside its field', async () => {
  const refusal = new StubError(422, 'invalid_input', { fields: { publishAt: 'not_in_future' } });
  await renderEditor({ posts: [buildStaffPost()], handlers: { [UPDATE_ROUTE]: () => refusal } });

  fireEvent.press(await screen.findByRole('radio', { name: 'Later' }));
  await pressButton('Schedule');

  expect(await screen.findByText('That time has passed. Choose a later one.')).toBeOnTheScreen();
});

test('saves a published post with no push switch and no confirmation', async () => {
  await renderEditor({ posts: [buildStaffPost({ status: 'published', sendPush: true })] });

  expect(screen.queryByRole('switch', { name: /Send a notification/ })).not.toBeOnTheScreen();
  await pressButton('Save changes');

  expect(await screen.findByText('Changes saved')).toBeOnTheScreen();
});

test('formats the selection, and previews it with no Markdown', async () => {
  await renderEditor();
  await typeInto('Message', 'Bring a plate');
  const selection = { start: 8, end: 13 };
  fireEvent(screen.getByLabelText('Message'), 'selectionChange', { nativeEvent: { selection } });

  await pressButton('Bold');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Bring a **plate**');
  await pressButton('Preview');

  expect(screen.getByText('Bring a plate')).toBeOnTheScreen();
});

test('inserts a link from a bare web address', async () => {
  await renderEditor();

  await pressButton('Link');
  await typeInto('Web address', 'example.org/rota');
  await typeInto('Words to show', 'The rota');
  await pressButton('Add link');

  expect(await screen.findByDisplayValue('[The rota](https://example.org/rota)')).toBeVisible();
});

describe('when the post changed on the server', () => {
  async function saveStaleEdit(latestPost = buildStaffPost({ body: 'Their text', version: 2 })) {
    const app = await renderEditor({ posts: [buildStaffPost()] });
    app.postsById.set(latestPost.id, latestPost);
    const updatePost = app.api.handlers[UPDATE_ROUTE];
    app.api.handlers[UPDATE_ROUTE] = (request) =>
      (request.body as { version: number }).version === latestPost.version
        ? updatePost?.(request)
        : new StubError(409, 'stale_version');
    await typeInto('Message', 'My text');
    await pressButton('Save draft');
    return { listTexts: () => [...app.postsById.values()].map(({ body }) => body) };
  }

  test.each([
    [[/^Keep both/], ['Their text', 'My text']],
    [[/^Use mine/], ['My text']],
    [[/^Use theirs/, /^Discard changes/], ['Their text']],
  ])('shows their text, and %s leaves %j', async (buttonNames, expectedTexts) => {
    const { listTexts } = await saveStaleEdit();
    await screen.findByText('Their text');

    for (const name of buttonNames) await pressButton(name);

    await screen.findByRole('button', { name: 'Write a post' });
    expect(listTexts()).toEqual(expectedTexts);
  });

  test('saves as a correction if the post was only published', async () => {
    const { listTexts } = await saveStaleEdit(buildStaffPost({ status: 'published', version: 2 }));
    await screen.findByText(/published or withdrawn while you were editing/);

    await pressButton('Save changes');

    await screen.findByText('Changes saved');
    expect(listTexts()).toEqual(['My text']);
  });

  test('saves a deleted draft as a new post', async () => {
    const { listBodies, postsById } = await renderEditor({
      posts: [buildStaffPost()],
      handlers: { [UPDATE_ROUTE]: () => new StubError(404, 'not_found') },
    });
    postsById.clear();
    await pressButton('Save draft');
    await screen.findByText(/Someone has deleted this post/);

    await pressButton('Save draft');

    await screen.findByText('Draft saved');
    expect(listBodies(CREATE_ROUTE)).toMatchObject([{ body: 'All are welcome.' }]);
  });
});
