import { clampTransform, clampZoom, FITTED_TRANSFORM, zoomAtPoint } from './zoom';

const viewport = { width: 400, height: 800 };

test('keeps the zoom between the fitted size and six times that', () => {
  expect([0.5, 2, 9].map((zoom) => clampZoom(zoom, 1))).toEqual([1, 2, 6]);
});

test('keeps the content under the focus in place', () => {
  const transform = zoomAtPoint(FITTED_TRANSFORM, 2, { x: 300, y: 400 }, viewport);

  expect(transform).toEqual({ zoom: 2, x: -100, y: 0 });
});

test('stops at the edge of wide content, and centres it vertically', () => {
  expect(clampTransform({ zoom: 2, x: 900, y: 900 }, 2, viewport)).toEqual({
    zoom: 2,
    x: 200,
    y: 0,
  });
});
