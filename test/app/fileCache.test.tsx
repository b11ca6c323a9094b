import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { SyncDelta } from '@/api/generated/types.gen';
import { saveFileIndex } from '@/features/attachments/data/fileIndex.storage';
import { MAX_CACHE_BYTES } from '@/features/attachments/domain/fileCache';
import { deleteChurchCache, syncChurch } from '@/features/sync/data/sync.repository';
import { routes } from '@/navigation/routes';
import { MEGABYTE } from '@/utils/fileSize';
import { buildAttachment, buildPhotoAttachment } from '@test/factories/attachments';
import { buildFollow, buildPost, buildSyncDelta, CHURCH_ID } from '@test/factories/churches';
import { API_URL, createFakeServices } from '@test/fakes/services';
import { renderApp } from '@test/renderApp';
import { NETWORK_FAILURE, type StubHandlers } from '@test/stubApi';

const NEWS_URL = routes.churchHome(CHURCH_ID);
const POST_URL = routes.post(CHURCH_ID, 'post-1');
const VISIBILITY_ROUTE = 'POST /churches/*/attachment-visibility';
const posts = [buildPost({ attachments: [buildAttachment(), buildAttachment({ id: 'rota' })] })];

interface SavedFilesOptions {
  savedIds?: string[];
  sizeBytes?: number;
  delta?: Partial<SyncDelta>;
  handlers?: StubHandlers;
}

/** Launches with the files of `savedIds`, most recently used first, from an earlier launch. */
async function renderWithSavedFiles(url: string, options: SavedFilesOptions = {}) {
  const { savedIds = ['attachment-1'], sizeBytes = 3 * MEGABYTE, delta, handlers } = options;
  const services = createFakeServices();
  const { fileNamesByKey } = services.fileStore;
  const entries = savedIds.map((attachmentId) => ({
    key: `${attachmentId}-original`,
    churchId: CHURCH_ID,
    attachmentId,
    sizeBytes,
  }));
  entries.forEach(({ key }) => fileNamesByKey.set(key, 'Newsletter.pdf'));
  await saveFileIndex(entries);

  const cachedDelta = buildSyncDelta({ posts, ...delta });
  const app = await renderApp(url, { services, follows: [buildFollow()], cachedDelta, handlers });
  const waitForStoredKeys = (keys: string[]) =>
    waitFor(() => expect([...fileNamesByKey.keys()]).toEqual(keys));
  return { ...app, waitForStoredKeys };
}

test('shows a photo in the feed from its reduced copy', async () => {
  const { services } = await renderApp(NEWS_URL, {
    cachedDelta: buildSyncDelta({ posts: [buildPost({ attachments: [buildPhotoAttachment()] })] }),
  });

  await waitFor(() => expect(services.fileStore.download).toHaveBeenCalled());
  expect(services.fileStore.download.mock.calls.map(([{ url }]) => url)).toEqual([
    `${API_URL}/attachments/photo-1/preview`,
  ]);
});

test('marks a PDF as saved once it has been opened', async () => {
  const details = 'Newsletter.pdf, PDF · 4 pages · 3 MB';
  await renderApp(POST_URL, {
    cachedDelta: buildSyncDelta({ posts: [buildPost({ attachments: [buildAttachment()] })] }),
  });

  fireEvent.press(await screen.findByRole('button', { name: `${details}, Not downloaded yet` }));
  await screen.findByLabelText('PDF');
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(
    await screen.findByRole('button', { name: `${details}, Saved for offline` }),
  ).toBeOnTheScreen();
});

test('opens a saved file with no download', async () => {
  const { services } = await renderWithSavedFiles(POST_URL);

  fireEvent.press(await screen.findByRole('button', { name: /Saved for offline$/ }));

  expect(await screen.findByLabelText('PDF')).toBeOnTheScreen();
  expect(services.fileStore.download).not.toHaveBeenCalled();
});

test('evicts a file when a download fills the cache', async () => {
  const url = routes.attachment(CHURCH_ID, 'post-1', 'rota');

  const { waitForStoredKeys } = await renderWithSavedFiles(url, { sizeBytes: MAX_CACHE_BYTES });

  await waitForStoredKeys(['rota-original']);
  expect(await screen.findByLabelText('PDF')).toBeOnTheScreen();
});

test('deletes the file of a post that a sync withdraws', async () => {
  const { api, services } = await renderWithSavedFiles(NEWS_URL);
  await screen.findByText('Saved for offline');

  api.handlers['GET /sync'] = () => buildSyncDelta({ reset: false, removedPostIds: ['post-1'] });
  await act(() => syncChurch(CHURCH_ID));

  await waitFor(() => expect(services.fileStore.fileNamesByKey.size).toBe(0));
});

test('deletes the files of an unfollowed church', async () => {
  const { services } = await renderWithSavedFiles(NEWS_URL);
  await screen.findByText('Saved for offline');

  await act(() => deleteChurchCache(CHURCH_ID));

  await waitFor(() => expect(services.fileStore.fileNamesByKey.size).toBe(0));
});

test('deletes at launch a file that a background sync made unavailable', async () => {
  const { api, waitForStoredKeys } = await renderWithSavedFiles(NEWS_URL, {
    savedIds: ['attachment-1', 'withdrawn'],
  });

  await waitForStoredKeys(['attachment-1-original']);
  expect(api.getRequests(VISIBILITY_ROUTE)).toEqual([]);
});

test('asks the server before deleting the file of a post that is older than the cache', async () => {
  const { api, waitForStoredKeys } = await renderWithSavedFiles(POST_URL, {
    savedIds: ['old', 'withdrawn'],
    delta: { hasOlderPosts: true },
    handlers: { [VISIBILITY_ROUTE]: () => ({ hiddenIds: ['withdrawn'] }) },
  });

  await waitForStoredKeys(['old-original']);
  expect(api.getRequests(VISIBILITY_ROUTE)[0]?.body).toEqual({
    attachmentIds: ['old', 'withdrawn'],
  });
});

test('keeps the file of an older post while the server is unreachable', async () => {
  const { api, services } = await renderWithSavedFiles(POST_URL, {
    savedIds: ['old'],
    delta: { hasOlderPosts: true },
    handlers: { [VISIBILITY_ROUTE]: () => NETWORK_FAILURE },
  });

  await waitFor(() => expect(api.getRequests(VISIBILITY_ROUTE)).toHaveLength(1));
  await screen.findByText('Harvest supper');
  expect(services.fileStore.fileNamesByKey.size).toBe(1);
});

test('shows the used space in Settings, and clears it after a confirmation', async () => {
  const { services } = await renderWithSavedFiles(routes.settings);
  expect(await screen.findByText('3 MB of 200 MB used')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Remove saved files' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Remove' }));

  expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
  await waitFor(() => expect(services.fileStore.fileNamesByKey.size).toBe(0));
});
