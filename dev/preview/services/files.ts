import type { FileActions, FileServices } from '@/services/files';

import { previewFilePicker } from './filePicker';
import { previewFileStore } from './fileStore';
import { PreviewPdfView } from './PreviewPdfView';
import { getPreviewOptions, recordDeviceCall } from '../controls';

const fileActions: FileActions = {
  async print(file) {
    if (getPreviewOptions().missingFeatures?.includes('print')) {
      throw new Error('The simulated phone cannot print');
    }
    recordDeviceCall('printFile', file);
  },
  share: async (file) => recordDeviceCall('shareFile', file),
};

export const previewFileServices: FileServices = {
  filePicker: previewFilePicker,
  fileStore: previewFileStore,
  fileActions,
  PdfView: PreviewPdfView,
};
