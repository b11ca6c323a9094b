import type { FileServices } from '@/services/files';

export function createFakeFileServices() {
  return {} satisfies FileServices;
}
