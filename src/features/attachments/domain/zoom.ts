// Zoom is relative to the fitted size. The functions are worklets: gestures run on the UI thread.

const MAX_ZOOM = 6;
const DOUBLE_TAP_ZOOM = 2.5;

export interface Size {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the offset of the content's centre from the viewport's centre. */
type ZoomTransform = Record<'zoom' | 'x' | 'y', number>;

export const FITTED_TRANSFORM: ZoomTransform = { zoom: 1, x: 0, y: 0 };

export function clampZoom(zoom: number, minZoom: number): number {
  'worklet';
  return Math.min(Math.max(zoom, minZoom), MAX_ZOOM);
}

export function getDoubleTapZoom(zoom: number): number {
  'worklet';
  return zoom === 1 ? DOUBLE_TAP_ZOOM : 1;
}

/** Changes the zoom, and keeps the content under `focus`, a point in the viewport, in place. */
export function zoomAtPoint(
  transform: ZoomTransform,
  newZoom: number,
  focus: Point,
  viewport: Size,
): ZoomTransform {
  'worklet';
  const zoom = clampZoom(newZoom, 1);
  const ratio = zoom / transform.zoom;
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  return {
    zoom,
    x: focusX - (focusX - transform.x) * ratio,
    y: focusY - (focusY - transform.y) * ratio,
  };
}

function clampOffset(offset: number, contentLength: number, viewportLength: number): number {
  'worklet';
  const maxOffset = Math.max(contentLength - viewportLength, 0) / 2;
  return Math.min(Math.max(offset, -maxOffset), maxOffset);
}

/** Centres content that is smaller than the viewport, and keeps larger content covering it. */
export function clampTransform(
  { zoom, x, y }: ZoomTransform,
  aspectRatio: number,
  viewport: Size,
): ZoomTransform {
  'worklet';
  const width = Math.min(viewport.width, viewport.height * aspectRatio) * zoom;
  return {
    zoom,
    x: clampOffset(x, width, viewport.width),
    y: clampOffset(y, width / aspectRatio, viewport.height),
  };
}
