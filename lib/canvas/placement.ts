// Where a composition's layout puts things. None of it is stored, so changing layout loses nothing.
import type { Composition, Layer, Photo, PhotoLayer } from './composition';
import { photoMark, turnedSize, withCrop } from './crop';
import {
  areaOf,
  centreOf,
  contains,
  inWholePixels,
  overlapOf,
  type Rect,
  rectAround,
  rectOf,
  type Size,
} from './geometry';
import { photoLayersOf, photosOf } from './layers';
import { layoutOf } from './layouts';
import { ownShape, slideSize } from './slideSize';

/** The least room under a framed photo that a caption is put in. */
const CAPTION_ROOM = 100;

export const extentOf = (composition: Composition) =>
  layoutOf(composition).extent?.(composition) ?? { columns: 1, rows: 1 };

export function slideCountOf(composition: Composition) {
  const { columns, rows } = extentOf(composition);
  return columns * rows;
}

/** Whether the layout can take more than one slide. */
export const spansSlides = (composition: Composition) => !!layoutOf(composition).extent;

export const placesFreely = (composition: Composition) => !layoutOf(composition).cells;

export const canFollowPhoto = (composition: Composition) =>
  !!layoutOf(composition).followsPhoto && !composition.frame;

export function slideSizeOf(composition: Composition): Size {
  const [photo] = photosOf(composition);
  const isOwn = composition.ratio === 'original' && canFollowPhoto(composition);
  return isOwn && photo ? ownShape(turnedSize(photo)) : slideSize(composition.ratio);
}

export function sizeOf(composition: Composition): Size {
  const { width, height } = slideSizeOf(composition);
  const { columns, rows } = extentOf(composition);
  return { width: width * columns, height: height * rows };
}

/** The slides, as windows onto the canvas, in reading order. */
export function windowsOf(composition: Composition): Rect[] {
  const slide = slideSizeOf(composition);
  const { columns, rows } = extentOf(composition);
  return Array.from({ length: columns * rows }, (_, index) => ({
    x: (index % columns) * slide.width,
    y: Math.floor(index / columns) * slide.height,
    ...slide,
  }));
}

const inset = ({ x, y, width, height }: Rect, margin = 0, foot = 0): Rect => ({
  x: x + margin,
  y: y + margin,
  width: Math.max(1, width - 2 * margin),
  height: Math.max(1, height - 2 * margin - foot),
});

/** What the frame leaves of the canvas. */
export function framedArea(composition: Composition) {
  const { frame } = composition;
  return inset(rectOf(sizeOf(composition)), frame?.paddingPx, frame?.footPx);
}

export const dividersOf = (composition: Composition) =>
  layoutOf(composition).dividers?.(composition, framedArea(composition)) ?? [];

/** A photo layer in its place. Its edges are whole pixels. */
export interface Cell {
  layer: PhotoLayer;
  box: Rect;
  /** What its border leaves of `box`. */
  opening: Rect;
  angle?: number;
  /** The layer's photo, with the fit that it has here. */
  photo?: Photo;
}

function freeCell(layer: PhotoLayer): Cell[] {
  if (!layer.box) return [];
  const side = Math.min(layer.box.width, layer.box.height);
  const square = rectAround(centreOf(layer.box), { width: side, height: side });
  const box = inWholePixels(layer.mask === 'circle' ? square : layer.box);
  const opening = inWholePixels(inset(box, layer.border?.width, layer.border?.foot));
  return [{ layer, box, opening, angle: layer.angle }];
}

function laidCells(composition: Composition, boxes: Rect[]) {
  const layers = photoLayersOf(composition);
  // A lone cell shows the first photo that there is, wherever a grid had it.
  const skipped =
    boxes.length === 1
      ? Math.max(
          0,
          layers.findIndex(({ photo }) => photo),
        )
      : 0;
  return boxes.flatMap((box, index): Cell[] => {
    const layer = layers[index + skipped];
    return layer ? [{ layer, box, opening: box }] : [];
  });
}

export function cellsOf(composition: Composition): Cell[] {
  const layout = layoutOf(composition);
  const boxes = layout.cells?.(composition, framedArea(composition));
  const cells = boxes
    ? laidCells(composition, boxes)
    : photoLayersOf(composition).flatMap(freeCell);
  const fit = layout.fit?.(composition) ?? 'fill';
  return cells.map((cell) => {
    const { photo } = cell.layer;
    return { ...cell, photo: photo && withCrop(photo, { fit: photo.crop.fit ?? fit }) };
  });
}

/** The photos, texts and shapes that this layout has no room for. */
export function waitingLayersOf(composition: Composition): Layer[] {
  const canvas = rectOf(sizeOf(composition));
  const cells = cellsOf(composition);
  const isOutside = (box?: Rect) => !box || areaOf(overlapOf(box, canvas)) === 0;
  return composition.layers.filter((layer) => {
    if (layer.kind === 'text') return !contains(canvas, layer);
    if (layer.kind === 'shape') return isOutside(layer.box);
    return layer.photo && isOutside(cells.find((cell) => cell.layer === layer)?.box);
  });
}

/** The middle of the room under a framed photo, where a caption belongs, if there is enough. */
export function captionLine(composition: Composition) {
  const lowest = composition.frame && !placesFreely(composition) && cellsOf(composition).at(-1);
  if (!lowest) return undefined;
  const shown = lowest.photo ? photoMark(lowest.photo, lowest.box).clip : lowest.box;
  const [top, bottom] = [shown.y + shown.height, sizeOf(composition).height];
  return bottom - top >= CAPTION_ROOM ? (top + bottom) / 2 : undefined;
}
