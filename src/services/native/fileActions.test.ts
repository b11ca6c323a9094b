import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { contentsByUri } from '@test/fakes/expoFileSystem';

import { nativeFileActions } from './fileActions';

jest.mock('expo-file-system', () => require('@test/fakes/expoFileSystem'));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const pdf = { uri: 'file:///document/Notices.pdf', mimeType: 'application/pdf' };
const photo = { uri: 'file:///document/Flowers.png', mimeType: 'image/png' };
contentsByUri.set(pdf.uri, '%PDF').set(photo.uri, 'PNG');

test('prints a PDF by its address', async () => {
  await nativeFileActions.print(pdf);

  expect(printAsync).toHaveBeenCalledWith({ uri: pdf.uri });
});

test('prints a photo as HTML with a data URI', async () => {
  await nativeFileActions.print(photo);

  expect(printAsync).toHaveBeenCalledWith({
    html: expect.stringContaining('src="data:image/png;base64,UE5H"'),
  });
});

test('resolves when the print dialog is cancelled', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(nativeFileActions.print(pdf)).resolves.toBeUndefined();
});

test('rejects on any other print failure', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce({ code: 'ERR_UNEXPECTED_PRINT' });

  await expect(nativeFileActions.print(pdf)).rejects.toEqual({ code: 'ERR_UNEXPECTED_PRINT' });
});

test('opens no print dialog for a missing file', async () => {
  await expect(nativeFileActions.print({ ...pdf, uri: 'file:///missing.pdf' })).rejects.toThrow();

  expect(printAsync).not.toHaveBeenCalled();
});

test.each([pdf, photo])('shares a file of type $mimeType', async (file) => {
  await nativeFileActions.share(file);

  expect(shareAsync).toHaveBeenCalledWith(file.uri, {
    mimeType: file.mimeType,
    anchor: { x: expect.any(Number), y: expect.any(Number) },
  });
});
