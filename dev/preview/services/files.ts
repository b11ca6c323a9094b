import type { FileServices } from '@/services/files';

export const previewFileServices: FileServices = {};
