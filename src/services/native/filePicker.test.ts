import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { contentsByUri } from '@test/fakes/expoFileSystem';

import { nativeFilePicker } from './filePicker';

const PICKED_URI = 'file:///cache/picked';
const CONVERTED_URI = 'file:///cache/converted.jpg';
const JPEG_CONTENT = '\xff\xd8\xff\xe0';
const HEIC_CONTENT = '\0\0\0\x18ftypheic';

const mockSaveImage = jest.fn(async () => ({ uri: CONVERTED_URI }));

jest.mock('expo-file-system', () => require('@test/fakes/expoFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker/src/ImagePicker.types'),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ...jest.requireActual('expo-image-manipulator/src/ImageManipulator.types'),
  ImageManipulator: {
    manipulate: jest.fn(() => ({
      renderAsync: async () => ({ saveAsync: mockSaveImage, release: () => {} }),
      release: () => {},
    })),
  },
}));

function stubPickedPhoto(fileName: string, content: string): void {
  contentsByUri.set(PICKED_URI, content).set(CONVERTED_URI, JPEG_CONTENT);
  const asset = { uri: PICKED_URI, fileName, mimeType: 'image/jpeg', fileSize: 999 };
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ canceled: false, assets: [{ ...asset, width: 4, height: 3 }] });
}

async function pickPhotos(maxCount: number) {
  const files = nativeFilePicker.pickPhotos(maxCount);
  await jest.runAllTimersAsync();
  return files;
}

jest.useFakeTimers();

test('asks the photo library for compatible images, up to the given count', async () => {
  stubPickedPhoto('photo.jpg', JPEG_CONTENT);

  await pickPhotos(3);

  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    selectionLimit: 3,
    preferredAssetRepresentationMode: 'compatible',
  });
});

test('waits for the picker to close only on iOS', async () => {
  stubPickedPhoto('photo.jpg', JPEG_CONTENT);
  const onPicked = jest.fn();

  void nativeFilePicker.pickPhotos(1).then(onPicked);
  await jest.advanceTimersByTimeAsync(500);

  expect(onPicked).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
});

test('returns a JPEG unchanged, with its size on disk', async () => {
  stubPickedPhoto('photo.jpg', JPEG_CONTENT);

  expect(await pickPhotos(1)).toEqual([
    { uri: PICKED_URI, name: 'photo.jpg', type: 'image/jpeg', size: 4 },
  ]);
});

test.each(['photo.jpg', 'photo.HEIC'])('converts HEIC bytes named %s to JPEG', async (name) => {
  stubPickedPhoto(name, HEIC_CONTENT);

  const files = await pickPhotos(1);

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(PICKED_URI);
  expect(mockSaveImage).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.9 });
  expect(files).toEqual([{ uri: CONVERTED_URI, name: 'photo.jpg', type: 'image/jpeg', size: 4 }]);
});

test('returns the original of a photo that cannot be converted', async () => {
  stubPickedPhoto('photo.heic', HEIC_CONTENT);
  mockSaveImage.mockRejectedValueOnce(new Error('Out of memory'));

  expect(await pickPhotos(1)).toMatchObject([{ uri: PICKED_URI }]);
});

test('keeps the name of a document, and gives it a type if it has none', async () => {
  contentsByUri.set(PICKED_URI, '%PDF-1.7');
  const assets = [{ uri: PICKED_URI, name: '주보.pdf', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

  const files = await nativeFilePicker.pickDocuments();

  expect(getDocumentAsync).toHaveBeenCalledWith({
    type: ['application/pdf', 'image/*'],
    multiple: true,
    copyToCacheDirectory: true,
  });
  expect(files).toEqual([
    { uri: PICKED_URI, name: '주보.pdf', type: 'application/octet-stream', size: 8 },
  ]);
});

test('returns no files when a picker is cancelled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhotos(1)).toEqual([]);
  expect(await nativeFilePicker.pickDocuments()).toEqual([]);
});
