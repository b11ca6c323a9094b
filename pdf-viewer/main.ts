// The page that shows a PDF in Android's WebView. Its fragment is the file's encoded address.
// The viewer module reads the library from a global, so the library must be imported first.
import { AnnotationMode, getDocument, GlobalWorkerOptions } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { EventBus, PDFLinkService, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

import type { PdfPageMessage } from '@/services/pdfPage';

import { createWorker, EmbeddedDataFactory } from './resources';
import { enableZoom } from './zoom';

// Beyond this size, the viewer keeps text sharp with a second canvas for the visible area only.
const MAX_CANVAS_PIXELS = 2 ** 22;

function sendMessage(message: PdfPageMessage): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

/** `fetch` cannot read a file: address. */
function readFile(uri: string): Promise<ArrayBuffer> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('GET', uri);
    request.responseType = 'arraybuffer';
    request.onload = () => resolve(request.response);
    request.onerror = () => reject(new Error(`Cannot read uri=${uri}`));
    request.send();
  });
}

/** This page may read local files, so it must never navigate to a link's target. */
function forwardLinkClick(event: MouseEvent): void {
  const link = event.target instanceof Element ? event.target.closest('a') : null;
  if (!link || link.protocol === location.protocol) return;
  event.preventDefault();
  sendMessage({ type: 'link', url: link.href });
}

function createViewer(container: HTMLDivElement, linkService: PDFLinkService): PDFViewer {
  const { eventBus } = linkService;
  const viewer = new PDFViewer({
    container,
    eventBus,
    linkService,
    annotationMode: AnnotationMode.ENABLE,
    maxCanvasPixels: MAX_CANVAS_PIXELS,
    removePageBorders: true,
  });
  linkService.setViewer(viewer);
  const sendPageNumber = () => sendMessage({ type: 'page', pageNumber: viewer.currentPageNumber });
  eventBus.on('pagesinit', () => enableZoom(viewer));
  eventBus.on('pagesinit', sendPageNumber);
  eventBus.on('pagechanging', sendPageNumber);
  eventBus.on('pagerendered', () => sendMessage({ type: 'loaded' }), { once: true });
  return viewer;
}

async function showDocument(): Promise<void> {
  // pdf.js sizes its pages with this function. Without it, the app offers to open another app.
  if (!CSS.supports('width', 'round(1px, 1px)')) throw new Error('The WebView lacks CSS round()');

  GlobalWorkerOptions.workerPort = createWorker();
  const data = await readFile(decodeURIComponent(location.hash.slice(1)));
  const pdf = await getDocument({ data, BinaryDataFactory: EmbeddedDataFactory }).promise;

  const container = document.getElementById('container') as HTMLDivElement;
  container.addEventListener('click', forwardLinkClick);
  const linkService = new PDFLinkService({ eventBus: new EventBus(), ignoreDestinationZoom: true });
  const viewer = createViewer(container, linkService);
  linkService.setDocument(pdf);
  viewer.setDocument(pdf);
  await viewer.firstPagePromise;
}

window.addEventListener('load', () => showDocument().catch(() => sendMessage({ type: 'error' })));
