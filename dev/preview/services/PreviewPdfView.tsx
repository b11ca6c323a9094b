import { Asset } from 'expo-asset';
import type { SyntheticEvent } from 'react';

import type { PdfViewProps } from '@/services/files';
import { buildPdfPageUrl, dispatchPdfPageMessage } from '@/services/pdfPage';
import pdfPageAsset from '@assets/generated/pdfViewer.html';

/** Shows the page that Android shows, and gives it the bridge that the WebView would. */
export function PreviewPdfView(props: PdfViewProps) {
  function installBridge({ currentTarget }: SyntheticEvent<HTMLIFrameElement>): void {
    const postMessage = (data: string) => dispatchPdfPageMessage(data, props);
    Object.assign(currentTarget.contentWindow ?? {}, { ReactNativeWebView: { postMessage } });
  }

  return (
    <iframe
      title="PDF"
      src={buildPdfPageUrl(Asset.fromModule(pdfPageAsset).uri, props.uri)}
      onLoad={installBridge}
      style={{ flex: 1, minHeight: 0, border: 0 }}
    />
  );
}
