// Points and rectangles. In a picture, every length is in pixels of the export.
import { TILE_ASPECT } from '@/constants/instagram';

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type Rect = Point & Size;

export const rectOf = ({ width, height }: Size): Rect => ({ x: 0, y: 0, width, height });

export const longEdgeOf = ({ width, height }: Size) => Math.max(width, height);

/** In whole pixels, and never larger. */
export const shrunkBy = ({ width, height }: Size, scale: number): Size => ({
  width: Math.max(1, Math.round(width * Math.min(1, scale))),
  height: Math.max(1, Math.round(height * Math.min(1, scale))),
});

/** The part that two rectangles share. It has no area if they don't meet. */
export function overlapOf(a: Rect, b: Rect): Rect {
  const x = Math.max(a.x, b.x);
  const y = Math.max(a.y, b.y);
  return {
    x,
    y,
    width: Math.max(0, Math.min(a.x + a.width, b.x + b.width) - x),
    height: Math.max(0, Math.min(a.y + a.height, b.y + b.height) - y),
  };
}

export const areaOf = ({ width, height }: Size) => width * height;

// The worklets here and in `snapping.ts` also serve the editor's gestures, on a phone's UI thread.

export function contains({ x, y, width, height }: Rect, point: Point) {
  'worklet';
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

export function centreOf({ x, y, width, height }: Rect): Point {
  'worklet';
  return { x: x + width / 2, y: y + height / 2 };
}

export function rectAround({ x, y }: Point, { width, height }: Size): Rect {
  'worklet';
  return { x: x - width / 2, y: y - height / 2, width, height };
}

/** Whole-pixel edges keep an unscaled photo exact, and can't open a gap between neighbours. */
export function inWholePixels(exact: Rect): Rect {
  const x = Math.round(exact.x);
  const y = Math.round(exact.y);
  return {
    x,
    y,
    width: Math.max(1, Math.round(exact.x + exact.width) - x),
    height: Math.max(1, Math.round(exact.y + exact.height) - y),
  };
}

export const ORIGIN: Point = { x: 0, y: 0 };

/** Clockwise. */
export function turnedAbout(about: Point, point: Point, degrees = 0): Point {
  'worklet';
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  const [x, y] = [point.x - about.x, point.y - about.y];
  return { x: about.x + x * cos - y * sin, y: about.y + x * sin + y * cos };
}

/** The upright size that just holds a turned rectangle. */
export function boundsWhenTurned({ width, height }: Size, degrees = 0): Size {
  'worklet';
  const { x, y } = turnedAbout(ORIGIN, { x: 1, y: 0 }, degrees);
  const [cos, sin] = [Math.abs(x), Math.abs(y)];
  return { width: width * cos + height * sin, height: width * sin + height * cos };
}

/** The middle of a slide, which is all that its tile on the profile shows. */
export function tileWindow(size: Size): Rect {
  const width = Math.min(size.width, size.height * TILE_ASPECT);
  const height = width / TILE_ASPECT;
  return { x: (size.width - width) / 2, y: (size.height - height) / 2, width, height };
}
