// Every outline is a rectangle whose corners are quarters of an ellipse.
import type { NonUniformRRect, SkCanvas } from '@shopify/react-native-skia';

import type { Point, Rect } from '@/lib/canvas/geometry';
import type { Outline } from '@/lib/canvas/scene';
import { type ClipOp, Skia } from '@/lib/device/skia';

import { grownBy, hasArea } from './reach';

/** `top` and `bottom` are the radii of those corners. */
export interface Shape {
  rect: Rect;
  top: Point;
  bottom: Point;
}

export const isCurved = ({ mask = 'rectangle', radius = 0 }: Outline) =>
  mask !== 'rectangle' || radius > 0;

export function shapeOf(rect: Rect, { mask, radius = 0 }: Outline = {}): Shape {
  const half = { x: rect.width / 2, y: rect.height / 2 };
  if (mask === 'ellipse') return { rect, top: half, bottom: half };
  if (mask === 'arch') {
    return { rect, top: { x: half.x, y: Math.min(half.x, rect.height) }, bottom: { x: 0, y: 0 } };
  }
  const fitted = Math.min(radius, half.x, half.y);
  return { rect, top: { x: fitted, y: fitted }, bottom: { x: fitted, y: fitted } };
}

/** What a band along the inside of a shape leaves, if anything. */
export function insideBand({ rect, top, bottom }: Shape, band: number): Shape | null {
  const less = ({ x, y }: Point) => ({ x: Math.max(0, x - band), y: Math.max(0, y - band) });
  const inner = grownBy(rect, -band);
  return hasArea(inner) ? { rect: inner, top: less(top), bottom: less(bottom) } : null;
}

export const skRect = ({ x, y, width, height }: Rect) => Skia.XYWHRect(x, y, width, height);

export const skShape = ({ rect, top, bottom }: Shape): NonUniformRRect => ({
  rect: skRect(rect),
  topLeft: top,
  topRight: top,
  bottomRight: bottom,
  bottomLeft: bottom,
});

/** A level rectangle keeps hard edges, so that neighbours meet without a line. */
export function clipTo(canvas: SkCanvas, shape: Shape, operation: ClipOp, isTurned: boolean) {
  if (shape.top.x > 0) canvas.clipRRect(skShape(shape), operation, true);
  else canvas.clipRect(skRect(shape.rect), operation, isTurned);
}
