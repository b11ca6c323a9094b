import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { PostAttachment } from '@/api/generated/types.gen';
import { routes } from '@/navigation/routes';
import { MEGABYTE } from '@/utils/fileSize';
import { buildAttachment, buildPhotoAttachment } from '@test/factories/attachments';
import { buildPost, buildSyncDelta, CHURCH_ID } from '@test/factories/churches';
import { API_URL, createFakeServices } from '@test/fakes/services';
import { renderApp } from '@test/renderApp';

const PDF_FILE = {
  uri: 'file:///attachment-1-original/Newsletter.pdf',
  mimeType: 'application/pdf',
};

function renderViewer(
  services = createFakeServices(),
  attachment: PostAttachment = buildAttachment(),
) {
  return renderApp(routes.attachment(CHURCH_ID, 'post-1', attachment.id), {
    services,
    cachedDelta: buildSyncDelta({ posts: [buildPost({ attachments: [attachment] })] }),
  });
}

async function pressButton(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

test('downloads the file with the device’s credentials, and shows the progress', async () => {
  const services = createFakeServices();
  services.fileStore.download.mockImplementation(({ onProgress }) => {
    onProgress(1.5 * MEGABYTE);
    return new Promise(() => {});
  });
  await renderViewer(services);

  expect(await screen.findByText('1.5 MB of 3 MB')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Print' })).toBeDisabled();
  expect(services.fileStore.download.mock.calls[0]?.[0]).toMatchObject({
    url: `${API_URL}/attachments/attachment-1`,
    headers: { 'X-Device-Id': expect.any(String) },
    expectedBytes: 3 * MEGABYTE,
  });
});

test('retries a failed download', async () => {
  const services = createFakeServices();
  services.fileStore.download.mockRejectedValueOnce(new Error('Connection reset'));
  await renderViewer(services);

  await pressButton('Try again');

  expect(await screen.findByLabelText('PDF')).toHaveProp('uri', PDF_FILE.uri);
});

test('downloads an unsaved file when the phone is back online', async () => {
  const services = createFakeServices({ isOnline: false });
  services.fileStore.download.mockRejectedValueOnce(new Error('No network'));
  await renderViewer(services);
  await screen.findByText('This isn’t saved on your phone yet');

  act(() => services.connectivity.setOnline(true));

  expect(await screen.findByLabelText('PDF')).toBeOnTheScreen();
});

test('shows the current page', async () => {
  await renderViewer();
  const view = await screen.findByLabelText('PDF');

  fireEvent(view, 'load');
  fireEvent(view, 'pageChange', 2);

  expect(screen.getByText('Page 2 of 4')).toBeOnTheScreen();
});

test('opens a web link from a PDF, and no link of another kind', async () => {
  const { services } = await renderViewer();
  const view = await screen.findByLabelText('PDF');

  fireEvent(view, 'openLink', 'intent://scan');
  fireEvent(view, 'openLink', 'https://example.org');

  expect(services.externalApps.openUrl.mock.calls).toEqual([['https://example.org']]);
});

test('offers another app for a file that cannot be shown', async () => {
  const { services } = await renderViewer();
  fireEvent(await screen.findByLabelText('PDF'), 'error');

  await pressButton('Open in another app');

  await waitFor(() => expect(services.fileActions.share).toHaveBeenCalledWith(PDF_FILE));
});

test.each([
  ['Print', 'print'],
  ['Share', 'share'],
] as const)('%s passes a photo to the phone under its name', async (label, action) => {
  const { services } = await renderViewer(createFakeServices(), buildPhotoAttachment());

  await pressButton(label);

  await waitFor(() =>
    expect(services.fileActions[action]).toHaveBeenCalledWith({
      uri: 'file:///photo-1-original/Harvest.jpg',
      mimeType: 'image/jpeg',
    }),
  );
});

test('offers Share when printing is unavailable', async () => {
  const { services } = await renderViewer();
  services.fileActions.print.mockRejectedValue(new Error('No print service'));

  await pressButton('Print');
  await pressButton('Share instead');

  await waitFor(() => expect(services.fileActions.share).toHaveBeenCalledWith(PDF_FILE));
});

test('says when sharing fails', async () => {
  const { services } = await renderViewer();
  services.fileActions.share.mockRejectedValue(new Error('No activity'));

  await pressButton('Share');

  expect(await screen.findByText(/We couldn’t share this file/)).toBeOnTheScreen();
});

test('rotates for a reader whose rotation is locked, and returns to portrait on close', async () => {
  const { services } = await renderViewer();

  await pressButton('Full screen');
  expect(services.orientation.setMode).toHaveBeenLastCalledWith('landscape');

  await pressButton('Close');
  await waitFor(() => expect(services.orientation.setMode).toHaveBeenLastCalledWith('portrait'));
});

test('says that a removed file is no longer available', async () => {
  await renderApp(routes.attachment(CHURCH_ID, 'post-1', 'removed'), {
    cachedDelta: buildSyncDelta({ posts: [buildPost()] }),
  });

  expect(await screen.findByText('This file is no longer available')).toBeOnTheScreen();
});
