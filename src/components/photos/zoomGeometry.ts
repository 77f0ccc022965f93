export interface Size {
  width: number;
  height: number;
}

interface Point {
  x: number;
  y: number;
}

/** `x` and `y` are the offset of the image's center from the viewport's. */
export interface Zoom extends Point {
  scale: number;
}

export interface ZoomFrame extends Size {
  /** Width over height of the image, which is fitted into the viewport. */
  aspectRatio: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 5;
/** A release counts as if the drag had continued for this long. */
const FLING_DURATION_S = 0.2;

export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Limits the offset so that no edge of the image moves into the viewport. */
export function clampZoom({ scale, x, y }: Zoom, { width, height, aspectRatio }: ZoomFrame): Zoom {
  'worklet';
  const imageWidth = Math.min(width, height * aspectRatio) * scale;
  const maxX = Math.max(imageWidth - width, 0) / 2;
  const maxY = Math.max(imageWidth / aspectRatio - height, 0) / 2;
  return { scale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY) };
}

/** Keeps the part of the image under `focus`, a point in the viewport, where it is. */
export function zoomAroundPoint(zoom: Zoom, factor: number, focus: Point, frame: ZoomFrame): Zoom {
  'worklet';
  const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE);
  const focusX = focus.x - frame.width / 2;
  const focusY = focus.y - frame.height / 2;
  const x = focusX - ((focusX - zoom.x) * scale) / zoom.scale;
  const y = focusY - ((focusY - zoom.y) * scale) / zoom.scale;
  return clampZoom({ scale, x, y }, frame);
}

/** 1 for the next page, -1 for the previous one, 0 to stay. */
export function getSwipeStep(translationX: number, velocityX: number, pageWidth: number): number {
  'worklet';
  const distance = translationX + velocityX * FLING_DURATION_S;
  return Math.abs(distance) < pageWidth / 3 ? 0 : -Math.sign(distance);
}
