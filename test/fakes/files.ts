import type { FileServices, PickedFile } from '@/services/files';

export function createFakeFileServices() {
  return {
    filePicker: {
      pickPhotos: jest.fn(async (_maxCount: number): Promise<PickedFile[]> => []),
      pickDocuments: jest.fn(async (): Promise<PickedFile[]> => []),
    },
  } satisfies FileServices;
}
