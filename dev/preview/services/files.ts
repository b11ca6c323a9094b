import type { FileServices } from '@/services/files';

import { previewFilePicker } from './filePicker';

export const previewFileServices: FileServices = { filePicker: previewFilePicker };
