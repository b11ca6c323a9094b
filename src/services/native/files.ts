import type { FileServices } from '../files';

export const nativeFileServices: FileServices = {};
