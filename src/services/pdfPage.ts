// The interface between the app and the page that is built from pdf-viewer/.
import type { PdfViewProps } from './files';

export type PdfPageMessage =
  | { type: 'loaded' }
  | { type: 'error' }
  | { type: 'page'; pageNumber: number }
  | { type: 'link'; url: string };

export function buildPdfPageUrl(pageUri: string, fileUri: string): string {
  return `${pageUri}#${encodeURIComponent(fileUri)}`;
}

export function dispatchPdfPageMessage(data: string, props: PdfViewProps): void {
  const message: PdfPageMessage = JSON.parse(data);
  switch (message.type) {
    case 'loaded':
      return props.onLoad();
    case 'error':
      return props.onError();
    case 'page':
      return props.onPageChange(message.pageNumber);
    case 'link':
      return props.onOpenLink(message.url);
  }
}
