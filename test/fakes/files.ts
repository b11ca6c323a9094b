import { createElement } from 'react';
import { View } from 'react-native';

import type {
  DownloadRequest,
  FileServices,
  LocalFile,
  PdfViewProps,
  PickedFile,
} from '@/services/files';

const DEFAULT_DOWNLOAD_BYTES = 1024;

/** Labelled "PDF". A test calls its props with `fireEvent(view, 'pageChange', 2)`. */
function FakePdfView(props: PdfViewProps) {
  return createElement(View, { 'aria-label': 'PDF', ...props });
}

function createFakeFileStore() {
  const fileNamesByKey = new Map<string, string>();
  return {
    fileNamesByKey,
    download: jest.fn(async ({ key, fileName, expectedBytes }: DownloadRequest) => {
      fileNamesByKey.set(key, fileName);
      return expectedBytes ?? DEFAULT_DOWNLOAD_BYTES;
    }),
    findUri: async (key: string) =>
      fileNamesByKey.has(key) ? `file:///${key}/${fileNamesByKey.get(key)}` : null,
    async deleteAllExcept(keys: string[]) {
      for (const key of fileNamesByKey.keys()) {
        if (!keys.includes(key)) fileNamesByKey.delete(key);
      }
    },
  };
}

export function createFakeFileServices() {
  return {
    filePicker: {
      pickPhotos: jest.fn(async (_maxCount: number): Promise<PickedFile[]> => []),
      pickDocuments: jest.fn(async (): Promise<PickedFile[]> => []),
    },
    fileStore: createFakeFileStore(),
    fileActions: {
      print: jest.fn(async (_file: LocalFile) => {}),
      share: jest.fn(async (_file: LocalFile) => {}),
    },
    PdfView: FakePdfView,
  } satisfies FileServices;
}
