import { clampZoom, getSwipeStep, NO_ZOOM, zoomAroundPoint } from './zoomGeometry';

const FRAME = { width: 400, height: 600, aspectRatio: 4 / 3 };

it('keeps the focused part of the image in position', () => {
  const zoom = zoomAroundPoint(NO_ZOOM, 3, { x: 300, y: 250 }, FRAME);

  expect(zoom).toEqual({ scale: 3, x: -200, y: 100 });
});

it.each([
  [0.2, 1],
  [40, 5],
])('limits a factor of %d to the scale %d', (factor, expected) => {
  expect(zoomAroundPoint(NO_ZOOM, factor, { x: 0, y: 0 }, FRAME).scale).toBe(expected);
});

it('stops a drag at the edges of the image, not of the viewport', () => {
  expect(clampZoom({ scale: 3, x: 999, y: -999 }, FRAME)).toEqual({ scale: 3, x: 400, y: -150 });
});

it.each([
  [-200, 0, 1],
  [200, 0, -1],
  [-40, 0, 0],
  [-40, -900, 1],
  [-200, 900, 0],
])('turns a drag of %i at velocity %i into the step %i', (translationX, velocityX, expected) => {
  expect(getSwipeStep(translationX, velocityX, FRAME.width)).toBe(expected);
});
