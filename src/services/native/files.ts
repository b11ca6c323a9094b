import type { FileServices } from '../files';
import { nativeFilePicker } from './filePicker';

export const nativeFileServices: FileServices = { filePicker: nativeFilePicker };
