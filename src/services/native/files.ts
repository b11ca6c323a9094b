import type { FileServices } from '../files';
import { nativeFileActions } from './fileActions';
import { nativeFilePicker } from './filePicker';
import { nativeFileStore } from './fileStore';
import { NativePdfView } from './NativePdfView';

export const nativeFileServices: FileServices = {
  filePicker: nativeFilePicker,
  fileStore: nativeFileStore,
  fileActions: nativeFileActions,
  PdfView: NativePdfView,
};
