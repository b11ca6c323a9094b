import { screen, waitFor } from '@testing-library/react-native';

import type { PickedFile } from '@/services/files';
import { buildAttachment, buildPickedFile } from '@test/factories/attachments';
import { buildStaffPost } from '@test/factories/staffPosts';
import { pressButton, typeInto } from '@test/interactions';
import { NETWORK_FAILURE, StubError } from '@test/stubApi';

import { CREATE_ROUTE, DELETE_ROUTE, renderEditor } from './staffPosts.support';

const UPLOAD_ROUTE = 'POST /attachments';
const DETACH_ROUTE = 'DELETE /staff/churches/*/attachments/*';
const ATTACHMENT_DESCRIPTION = /^PDF · 4 pages/;

type App = Awaited<ReturnType<typeof renderEditor>>;

async function pickFiles(app: App, files: PickedFile[] = [buildPickedFile()]): Promise<void> {
  app.services.filePicker.pickDocuments.mockResolvedValue(files);
  await pressButton('Add a PDF or photo');
  await pressButton('Choose from files');
}

function acceptUploads({ api, postsById }: App): void {
  api.handlers[UPLOAD_ROUTE] = () => {
    const attachment = buildAttachment();
    postsById.forEach((post) => postsById.set(post.id, { ...post, attachments: [attachment] }));
    return attachment;
  };
}

test('a new post that has an upload is saved as one post', async () => {
  const app = await renderEditor();
  acceptUploads(app);
  await pickFiles(app);
  await screen.findByText(ATTACHMENT_DESCRIPTION);
  await typeInto('Title', 'Newsletter');

  await pressButton('Save draft');

  await screen.findByText('Draft saved');
  expect([...app.postsById.values()]).toMatchObject([{ title: 'Newsletter' }]);
});

test('discarding a new post deletes the draft that its upload made', async () => {
  const app = await renderEditor();
  acceptUploads(app);
  await pickFiles(app);
  await screen.findByText(ATTACHMENT_DESCRIPTION);

  await pressButton('Close');
  await pressButton('Discard changes');

  await waitFor(() => expect(app.api.getRequests(DELETE_ROUTE)).toHaveLength(1));
  expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
});

test('Publish waits until a pending upload is removed', async () => {
  const app = await renderEditor({
    handlers: { [UPLOAD_ROUTE]: () => new Promise(() => {}), [DETACH_ROUTE]: () => undefined },
  });
  await pickFiles(app);
  await screen.findByRole('progressbar', { name: 'Uploading Newsletter.pdf' });
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();

  await pressButton('Remove Newsletter.pdf');

  expect(screen.getByRole('button', { name: 'Publish' })).toBeEnabled();
});

test('a failed upload keeps the text, and can be retried', async () => {
  const app = await renderEditor({ handlers: { [UPLOAD_ROUTE]: () => NETWORK_FAILURE } });
  await typeInto('Title', 'Newsletter');
  await pickFiles(app);
  await screen.findByText(/We couldn’t connect/);
  acceptUploads(app);

  await pressButton('Try Newsletter.pdf again');

  expect(await screen.findByText(ATTACHMENT_DESCRIPTION)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Newsletter');
});

test('a refused file names the cause, and offers no retry', async () => {
  const refusal = new StubError(422, 'password_protected');
  await pickFiles(await renderEditor({ handlers: { [UPLOAD_ROUTE]: () => refusal } }));

  expect(await screen.findByText(/This PDF needs a password/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /again$/ })).not.toBeOnTheScreen();
});

test('an oversized file is refused before any request', async () => {
  const app = await renderEditor();

  await pickFiles(app, [buildPickedFile({ size: 20 * 1024 * 1024 + 1 })]);

  expect(await screen.findByText(/The limit is 20 MB/)).toBeOnTheScreen();
  expect(app.api.getRequests(CREATE_ROUTE)).toEqual([]);
});

test('takes only five of six chosen files', async () => {
  const app = await renderEditor({ handlers: { [UPLOAD_ROUTE]: () => new Promise(() => {}) } });

  await pickFiles(app, Array(6).fill(buildPickedFile()));

  expect(await screen.findByText(/some were left out/)).toBeOnTheScreen();
  expect(screen.getAllByRole('progressbar', { name: /^Uploading/ })).toHaveLength(5);
});

test('removing a published post’s file warns that it takes effect at once', async () => {
  const post = buildStaffPost({ status: 'published', attachments: [buildAttachment()] });
  const { api, postsById } = await renderEditor({ posts: [post] });
  api.handlers[DETACH_ROUTE] = () => void postsById.set(post.id, { ...post, attachments: [] });

  await pressButton('Remove Newsletter.pdf');
  await screen.findByText('Readers will lose it at once.');
  await pressButton('Remove');

  expect(await screen.findByText('0 / 5')).toBeOnTheScreen();
});
