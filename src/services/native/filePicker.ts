import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { FilePicker, PickedFile } from '../files';

const IOS_DISMISSAL_MS = 600;
const HEADER_BYTES = 12;
const JPEG_QUALITY = 0.9;
// HEIC and AVIF, WebP, and GIF: images that the phone decodes and the server does not accept.
const CONVERTIBLE_HEADER_PATTERN = /^(.{4}ftyp|RIFF.{4}WEBP|GIF8)/s;

interface PickerAsset {
  uri: string;
  name: string;
  mimeType?: string;
}

function readHeader(uri: string): string {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    return String.fromCharCode(...handle.readBytes(HEADER_BYTES));
  } finally {
    handle.close();
  }
}

async function convertToJpeg({ uri, name }: PickerAsset): Promise<PickerAsset> {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync().finally(() => context.release());
  const result = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
  return { uri: result.uri, name: `${name.replace(/\.\w+$/, '')}.jpg`, mimeType: 'image/jpeg' };
}

/** Judges by content: Android copies HEIC bytes into a `.jpeg` file, and misreports its size. */
async function prepareFile(asset: PickerAsset): Promise<PickedFile> {
  // A file that the phone cannot decode is sent unchanged, and the server names the problem.
  const { uri, name, mimeType } = CONVERTIBLE_HEADER_PATTERN.test(readHeader(asset.uri))
    ? await convertToJpeg(asset).catch(() => asset)
    : asset;
  // Android's HTTP client refuses a part with no type.
  return { uri, name, type: mimeType ?? 'application/octet-stream', size: new File(uri).size };
}

/** One at a time: a cheap phone has memory for only one decoded photo. */
async function prepareFiles(assets: PickerAsset[]): Promise<PickedFile[]> {
  const files: PickedFile[] = [];
  for (const asset of assets) files.push(await prepareFile(asset));
  return files;
}

/** iOS reports the selection before its picker has closed, and drops a `Sheet` opened meanwhile. */
async function waitForDismissal(): Promise<void> {
  if (Platform.OS === 'ios') await new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_MS));
}

export const nativeFilePicker: FilePicker = {
  async pickPhotos(maxCount) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    await waitForDismissal();
    return prepareFiles(
      (assets ?? []).map(({ uri, fileName, mimeType }) => ({
        uri,
        name: fileName ?? 'Photo',
        mimeType,
      })),
    );
  },

  async pickDocuments() {
    const { assets } = await getDocumentAsync({
      type: ['application/pdf', 'image/*'],
      multiple: true,
      copyToCacheDirectory: true,
    });
    return prepareFiles(assets ?? []);
  },
};
