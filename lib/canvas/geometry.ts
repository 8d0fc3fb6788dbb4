// Where things go in a picture. Every length is in pixels of the export.
import { clamp } from 'es-toolkit';

import {
  SLIDE_HEIGHTS,
  SLIDE_WIDTH,
  TALLEST_POST,
  TILE_ASPECT,
  WIDEST_POST,
} from '@/constants/instagram';
import type { Composition, GridComposition, GridLayout, PlacedPhoto, Ratio } from './composition';

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type Rect = Point & Size;

const MAX_ZOOM = 8;
/** Free play under half a pixel is a rounding error, and can't be panned. */
const LEAST_PLAY = 0.5;

export const GRID_SHAPES: Record<GridLayout, { columns: number; rows: number }> = {
  '2h': { columns: 2, rows: 1 },
  '2v': { columns: 1, rows: 2 },
  '3': { columns: 3, rows: 1 },
  '4': { columns: 2, rows: 2 },
  '6': { columns: 3, rows: 2 },
  '9': { columns: 3, rows: 3 },
};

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

export const slideSize = (ratio: Ratio): Size => ({
  width: SLIDE_WIDTH,
  height: SLIDE_HEIGHTS[ratio],
});

export const turnedSize = ({ media: { width, height }, quarterTurns }: PlacedPhoto): Size =>
  quarterTurns % 2 ? { width: height, height: width } : { width, height };

/** A photo's own shape at the export's width, kept within what Instagram accepts. */
function ownShape({ width, height }: Size): Size {
  const shortest = Math.ceil(SLIDE_WIDTH / WIDEST_POST);
  return {
    width: SLIDE_WIDTH,
    height: clamp(Math.round((SLIDE_WIDTH * height) / width), shortest, SLIDE_WIDTH / TALLEST_POST),
  };
}

/** For a panorama, the whole strip of slices. */
export function sizeOf(composition: Composition): Size {
  if (composition.layout === 'photo') {
    const { ratio, photo } = composition;
    return ratio === 'original' ? ownShape(turnedSize(photo)) : slideSize(ratio);
  }
  const { width, height } = slideSize(composition.ratio);
  return { width: composition.layout === 'slice' ? width * composition.sliceCount : width, height };
}

/** Only the cells' share is rounded, so every gutter is exact and cells differ by at most 1 px. */
function spans(length: number, count: number, gutter: number) {
  const cell = (length - (count + 1) * gutter) / count;
  return Array.from({ length: count }, (_, index) => ({
    start: (index + 1) * gutter + Math.round(index * cell),
    length: Math.round((index + 1) * cell) - Math.round(index * cell),
  }));
}

function cellsOf({ layout, ratio, borderPx }: GridComposition): Rect[] {
  const { width, height } = slideSize(ratio);
  const { columns, rows } = GRID_SHAPES[layout];
  return spans(height, rows, borderPx).flatMap((row) =>
    spans(width, columns, borderPx).map((column) => ({
      x: column.start,
      y: row.start,
      width: column.length,
      height: row.length,
    })),
  );
}

/** The boxes that hold photos, in reading order. Their edges are whole pixels. */
export function photoBoxes(composition: Composition): [Rect, ...Rect[]] {
  if ('cells' in composition) return cellsOf(composition) as [Rect, ...Rect[]];
  const { width, height } = sizeOf(composition);
  if (composition.layout !== 'frame') return [{ x: 0, y: 0, width, height }];
  const { paddingPx, footPx } = composition;
  return [
    {
      x: paddingPx,
      y: paddingPx,
      width: width - 2 * paddingPx,
      height: height - 2 * paddingPx - footPx,
    },
  ];
}

/** Where the whole photo lands, including what its box hides. */
export function placePhoto(placed: PlacedPhoto, box: Rect): Rect {
  const size = turnedSize(placed);
  const choose = placed.fit === 'fill' ? Math.max : Math.min;
  const scale = choose(box.width / size.width, box.height / size.height) * placed.cropScale;
  const width = size.width * scale;
  const height = size.height * scale;
  return {
    x: box.x + (box.width - width) * placed.cropX,
    y: box.y + (box.height - height) * placed.cropY,
    width,
    height,
  };
}

/** Puts the photo's top left corner as near to `corner` as its free play allows. */
function moveTo(placed: PlacedPhoto, box: Rect, corner: Point): PlacedPhoto {
  const { width, height } = placePhoto(placed, box);
  const share = (offset: number, play: number, current: number) =>
    Math.abs(play) < LEAST_PLAY ? current : clamp(offset / play, 0, 1);
  return {
    ...placed,
    cropX: share(corner.x - box.x, box.width - width, placed.cropX),
    cropY: share(corner.y - box.y, box.height - height, placed.cropY),
  };
}

export function panBy(placed: PlacedPhoto, box: Rect, dx: number, dy: number): PlacedPhoto {
  const { x, y } = placePhoto(placed, box);
  return moveTo(placed, box, { x: x + dx, y: y + dy });
}

/** Zooms so that whatever is under `focal`, a point of the picture, stays there. */
export function zoomAt(placed: PlacedPhoto, box: Rect, factor: number, focal: Point): PlacedPhoto {
  const { x, y } = placePhoto(placed, box);
  const cropScale = clamp(placed.cropScale * factor, 1, MAX_ZOOM);
  const growth = cropScale / placed.cropScale;
  return moveTo({ ...placed, cropScale }, box, {
    x: focal.x + (x - focal.x) * growth,
    y: focal.y + (y - focal.y) * growth,
  });
}

/** The photo's pixels for each pixel of the export. Under 1, the photo is being enlarged. */
export const sharpnessOf = (placed: PlacedPhoto, box: Rect) =>
  turnedSize(placed).width / placePhoto(placed, box).width;

/** The middle of a slide, which is all that its tile on the profile shows. */
export function tileWindow(size: Size): Rect {
  const width = Math.min(size.width, size.height * TILE_ASPECT);
  const height = width / TILE_ASPECT;
  return { x: (size.width - width) / 2, y: (size.height - height) / 2, width, height };
}
