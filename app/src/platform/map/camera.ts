import { boundsOf, cornersOf, flatten, unflatten } from '@porchlight/domain';
import type { FlatPoint, Point } from '@porchlight/domain';
import { MARKER_SIZE } from './types';

/** The width of the world at zoom 0, in points. */
const WORLD_SIZE = 512;
const CLOSEST_FIT_ZOOM = 16;

export const ZOOM_RANGE = { min: 0, max: 19 };
/** How far the buttons in the map's top corners reach in from its edges. */
const BUTTON_REACH = 56;
const ZOOM_BUTTONS_HEIGHT = 88;

export interface Size {
  width: number;
  height: number;
}

export interface Camera {
  center: Point;
  zoom: number;
}

export const clampZoom = (zoom: number) => Math.max(ZOOM_RANGE.min, Math.min(ZOOM_RANGE.max, zoom));

export function projection({ center, zoom }: Camera, { width, height }: Size) {
  const scale = WORLD_SIZE * 2 ** zoom;
  const middle = flatten(center);
  return {
    toScreen(point: Point): FlatPoint {
      const { x, y } = flatten(point);
      return { x: (x - middle.x) * scale + width / 2, y: (y - middle.y) * scale + height / 2 };
    },
    toPoint: ({ x, y }: FlatPoint): Point =>
      unflatten({ x: middle.x + (x - width / 2) / scale, y: middle.y + (y - height / 2) / scale }),
  };
}

export function isInside({ x, y }: FlatPoint, { width, height }: Size, margin = 0): boolean {
  return x >= margin && y >= margin && x <= width - margin && y <= height - margin;
}

export const hasRoomForZoomButtons = ({ height }: Size) => height >= 300;

/** Whether a marker there would be wholly in view and under no button. */
export function isInTheOpen(spot: FlatPoint, size: Size): boolean {
  const reach = BUTTON_REACH + MARKER_SIZE / 2;
  const rightDepth = reach + (hasRoomForZoomButtons(size) ? ZOOM_BUTTONS_HEIGHT : 0);
  const isUnderButton =
    (spot.x < reach && spot.y < reach) || (spot.x > size.width - reach && spot.y < rightDepth);
  return isInside(spot, size, MARKER_SIZE / 2) && !isUnderButton;
}

/** A low map keeps between its corner buttons, and a tall one below them. */
const framePadding = (size: Size) =>
  hasRoomForZoomButtons(size)
    ? { top: 80, right: 80, bottom: 48, left: 32 }
    : { top: 26, right: 80, bottom: 36, left: 80 };

export function fitCamera(points: Point[], size: Size): Camera {
  const { top, right, bottom, left } = framePadding(size);
  const [northWest, southEast] = cornersOf(boundsOf(points));
  const [from, to] = [flatten(northWest), flatten(southEast)];
  const scale = Math.min(
    Math.max(1, size.width - left - right) / Math.abs(to.x - from.x),
    Math.max(1, size.height - top - bottom) / Math.abs(to.y - from.y),
  );
  const zoom = clampZoom(Math.min(CLOSEST_FIT_ZOOM, Math.log2(scale / WORLD_SIZE)));
  const middle = unflatten({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 });
  // A lone point needs no padding.
  if (scale === Infinity) return { center: middle, zoom };
  const center = projection({ center: middle, zoom }, size).toPoint({
    x: (size.width + right - left) / 2,
    y: (size.height + bottom - top) / 2,
  });
  return { center, zoom };
}
