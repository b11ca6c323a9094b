import { File } from 'expo-file-system';
import { printAsync, type PrintOptions } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Dimensions } from 'react-native';

import type { FileActions, LocalFile } from '../files';

const IOS_CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';
// On an iPad the share sheet is a popover; this points it at the viewer's top right buttons.
const SHARE_ANCHOR_INSET = 60;
const IMAGE_STYLE = 'display: block; margin: auto; max-width: 100%; max-height: 95vh';

async function buildPrintOptions({ uri, mimeType }: LocalFile): Promise<PrintOptions> {
  const file = new File(uri);
  // Android reads the file after the dialog opens, when a failure can no longer be reported.
  if (!file.exists) throw new Error(`No file at uri=${uri}`);
  if (mimeType === 'application/pdf') return { uri };

  // `uri` prints only a PDF, and on iOS the HTML cannot refer to a local file.
  const dataUri = `data:${mimeType};base64,${await file.base64()}`;
  return { html: `<!doctype html><img style="${IMAGE_STYLE}" src="${dataUri}">` };
}

export const nativeFileActions: FileActions = {
  async print(file) {
    await printAsync(await buildPrintOptions(file)).catch((error: { code?: string }) => {
      if (error.code !== IOS_CANCELLATION_CODE) throw error;
    });
  },

  share({ uri, mimeType }) {
    const x = Dimensions.get('window').width - SHARE_ANCHOR_INSET;
    return shareAsync(uri, { mimeType, anchor: { x, y: SHARE_ANCHOR_INSET } });
  },
};
