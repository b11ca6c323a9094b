import { contentsByUri, File } from '@test/fakes/expoFileSystem';

import { nativeFileStore } from './fileStore';

jest.mock('expo-file-system', () => require('@test/fakes/expoFileSystem'));

const STORED_URI = 'file:///document/attachments/a/주보.pdf';
const request = {
  url: 'https://api.belfry.example/attachments/a',
  headers: { 'X-Device-Id': 'device-1' },
  key: 'a',
  fileName: '주보.pdf',
  expectedBytes: 4,
  onProgress: jest.fn(),
};

function stubDownload(content: string, error?: Error): void {
  File.downloadFileAsync.mockImplementation(async (_url, file: File, { onProgress }) => {
    contentsByUri.set(file.uri, content);
    onProgress({ bytesWritten: content.length, totalBytes: 4 });
    if (error) throw error;
    return new File(file.uri);
  });
}

beforeEach(() => contentsByUri.clear());

test('downloads to a partial file, with the credentials, and reports progress', async () => {
  stubDownload('%PDF');

  await nativeFileStore.download(request);

  expect(File.downloadFileAsync).toHaveBeenCalledWith(
    request.url,
    new File('file:///cache/a.part'),
    {
      headers: request.headers,
      idempotent: true,
      onProgress: expect.any(Function),
    },
  );
  expect(request.onProgress).toHaveBeenCalledWith(4);
});

test('keeps a complete download in the document directory, under its own name', async () => {
  stubDownload('%PDF');

  expect(await nativeFileStore.download(request)).toBe(4);
  expect(await nativeFileStore.findUri('a')).toBe(STORED_URI);
  expect([...contentsByUri.keys()]).toEqual([STORED_URI]);
});

test.each([
  ['fails', new Error('Connection reset')],
  ['ends early', undefined],
])('keeps nothing of a download that %s', async (_outcome, error) => {
  stubDownload('%P', error);

  await expect(nativeFileStore.download(request)).rejects.toThrow();
  expect(await nativeFileStore.findUri('a')).toBeNull();
  expect(contentsByUri.size).toBe(0);
});

test('deletes every file but those of the given keys', async () => {
  contentsByUri.set(STORED_URI, '%PDF').set('file:///document/attachments/b/Rota.pdf', '%PDF');

  await nativeFileStore.deleteAllExcept(['a']);

  expect([...contentsByUri.keys()]).toEqual([STORED_URI]);
});
