// The viewer zooms by drawing pages again. The WebView's own zoom would only enlarge their pixels.
import { TouchManager } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';

import { clampZoom, getDoubleTapZoom } from '@/features/attachments/domain/zoom';

// During a pinch, pages are stretched; they are drawn again once it pauses for this long.
const DRAWING_DELAY_MS = 300;
// Small enough to show the whole width of a landscape sheet among portrait ones.
const MIN_ZOOM = 0.7;

/** Fits the pages to the screen's width, also after a rotation, and handles the zoom gestures. */
export function enableZoom(viewer: PDFViewer): void {
  const { container } = viewer;
  let fittedScale = 1;
  let fittedWidth = 0;
  // Tracked here because the viewer rounds its scale, which would stall a slow pinch.
  let zoom = 1;

  function fitToWidth(): void {
    if (container.clientWidth === fittedWidth || container.clientWidth === 0) return;
    fittedWidth = container.clientWidth;
    viewer.currentScaleValue = 'page-width';
    fittedScale = viewer.currentScale;
    zoom = 1;
  }

  function setZoom(newZoom: number, origin: number[], pan?: number[]): void {
    zoom = clampZoom(newZoom, MIN_ZOOM);
    // Rounded down as the viewer would round it, so that a fitted page never overflows.
    const scale = Math.floor(fittedScale * zoom * 100) / 100;
    const scaleFactor = scale / viewer.currentScale;
    viewer.updateScale({ scaleFactor, origin, pan, drawingDelay: DRAWING_DELAY_MS });
  }

  fitToWidth();
  new ResizeObserver(fitToWidth).observe(container);
  container.addEventListener('dblclick', ({ clientX, clientY }) =>
    setZoom(getDoubleTapZoom(zoom), [clientX, clientY]),
  );
  new TouchManager({
    container,
    signal: new AbortController().signal,
    onPinching: (origin: number[], previousDistance: number, distance: number, ...pan: number[]) =>
      setZoom((zoom * distance) / previousDistance, origin, pan),
    onPanning: (deltaX: number, deltaY: number) => viewer.panBy(deltaX, deltaY),
  });
}
