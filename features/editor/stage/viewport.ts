// How the stage lies in the room that the screen has for it.
import { SLIDE_WIDTH } from '@/constants/instagram';
import type { Point, Rect, Size } from '@/lib/canvas/geometry';

/** In points. */
const MARGIN = { x: 8, y: 5 };

export interface Viewport {
  /** Points for each pixel of the export. */
  scale: number;
  /** The room, in pixels of the export. */
  width: number;
  height: number;
  top: number;
  /** How far the middle of the view may scroll. */
  least: number;
  most: number;
}

export function viewportOf(stage: Size, room: Size, slidesInView: number): Viewport {
  const across = Math.min(stage.width, slidesInView * SLIDE_WIDTH);
  const scale = Math.min(
    (room.width - 2 * MARGIN.x) / across,
    (room.height - 2 * MARGIN.y) / stage.height,
  );
  const [width, height] = [room.width / scale, room.height / scale];
  const least = across / 2;
  return {
    scale,
    width,
    height,
    top: (stage.height - height) / 2,
    least,
    most: stage.width - least,
  };
}

export const windowAt = ({ width, height, top }: Viewport, middle: number): Rect => ({
  x: middle - width / 2,
  y: top,
  width,
  height,
});

export function onStage({ scale, width, top }: Viewport, middle: number, { x, y }: Point): Point {
  'worklet';
  return { x: middle - width / 2 + x / scale, y: top + y / scale };
}

/** The style that lays a view over a box of the stage. */
export const over = ({ x, y, width, height }: Rect, scale: number) =>
  ({
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
  }) as const;
