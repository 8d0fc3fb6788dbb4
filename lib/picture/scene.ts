// A scene is a plain list of things to draw, back to front. The preview and the export share it.
import {
  centred,
  WHITE,
  type Composition,
  type FrameComposition,
  type GridComposition,
  type Media,
  type Original,
  type PlacedPhoto,
  type SliceComposition,
  type TextLayer,
  type TextStyle,
} from '@/lib/plan/composition';

import {
  overlapOf,
  photoBoxes,
  placePhoto,
  rectOf,
  sizeOf,
  slideSize,
  type Point,
  type Rect,
  type Size,
} from './geometry';
import { atOriginalSize, isCutFromCopy } from './slicing';

/** Text wraps at the picture's width less this much on each side. */
export const TEXT_MARGIN = 54;

export type PhotoFile = Media | Original;

export interface PhotoItem {
  kind: 'photo';
  file: PhotoFile;
  /** Where the whole photo lands, in whole pixels. */
  rect: Rect;
  /** The part of `rect` that shows. */
  clip: Rect;
  quarterTurns: number;
  flipped: boolean;
  radius?: number;
  isBlurred?: boolean;
}

export interface TextItem extends TextStyle {
  kind: 'text';
  text: string;
  maxWidth: number;
  at: Point;
  /** The point of the text's block that sits `at`: 0, 0 is its top left and 1, 1 its bottom right. */
  anchor: Point;
}

interface ColorItem {
  /** `corners` paints what rounding takes off the rectangle, and `fill` what it leaves. */
  kind: 'fill' | 'corners';
  rect: Rect;
  color: string;
  radius?: number;
}

export type Item = PhotoItem | TextItem | ColorItem;

export interface Scene extends Size {
  background: string;
  items: Item[];
}

/** A photo in a box. Whole-pixel edges keep an unscaled photo exact, and can't open a gap. */
export function photoItem(placed: PlacedPhoto, box: Rect): PhotoItem {
  const exact = placePhoto(placed, box);
  const x = Math.round(exact.x);
  const y = Math.round(exact.y);
  const rect = {
    x,
    y,
    width: Math.max(1, Math.round(exact.x + exact.width) - x),
    height: Math.max(1, Math.round(exact.y + exact.height) - y),
  };
  const { media: file, quarterTurns, flipped } = placed;
  return { kind: 'photo', file, rect, clip: overlapOf(rect, box), quarterTurns, flipped };
}

export function textItem({ id: _, x, y, ...layer }: TextLayer, picture: Size): TextItem {
  return {
    ...layer,
    kind: 'text',
    maxWidth: picture.width - 2 * TEXT_MARGIN,
    at: { x: x * picture.width, y: y * picture.height },
    anchor: { x: 0.5, y: 0.5 },
  };
}

// Rounding a cell last, over everything in it, leaves no fringe of its background along the curve.
const gridItems = (grid: GridComposition) =>
  photoBoxes(grid).flatMap((rect, index): Item[] => {
    const cell = grid.cells[index];
    return [
      { kind: 'fill', rect, color: grid.bgColor },
      ...(cell ? [photoItem(cell, rect)] : []),
      { kind: 'corners', rect, radius: grid.radiusPx, color: grid.borderColor },
    ];
  });

function frameItems(frame: FrameComposition): Item[] {
  const { media, quarterTurns, flipped } = frame.photo;
  const backdrop = photoItem({ ...centred(media), quarterTurns, flipped }, rectOf(sizeOf(frame)));
  return [
    ...(frame.bgBlur ? [{ ...backdrop, isBlurred: true }] : []),
    { ...photoItem(frame.photo, photoBoxes(frame)[0]), radius: frame.radiusPx },
  ];
}

const sliceItem = (slice: SliceComposition, file: PhotoFile): PhotoItem => ({
  ...photoItem(atOriginalSize(slice), photoBoxes(slice)[0]),
  file,
});

/** A panorama's scene is its whole strip, drawn from the small copy. */
export function sceneOf(composition: Composition): Scene {
  const size = sizeOf(composition);
  const scene = (background: string, items: Item[], text: TextLayer[] = []) => ({
    ...size,
    background,
    items: [...items, ...text.map((layer) => textItem(layer, size))],
  });
  switch (composition.layout) {
    case 'photo':
      return scene(composition.bgColor, [photoItem(composition.photo, rectOf(size))]);
    case 'slice':
      return scene(composition.bgColor, [sliceItem(composition, composition.photo.media)]);
    case 'frame':
      return scene(composition.bgColor, frameItems(composition), composition.textLayers);
    default:
      return scene(composition.borderColor, gridItems(composition), composition.textLayers);
  }
}

/** A scene and the windows onto it that become slides. */
export interface Sheet {
  scene: Scene;
  windows: Rect[];
}

export const wholeSheet = (scene: Scene): Sheet => ({ scene, windows: [rectOf(scene)] });

export function wholePhotoScene({ ratio, photo, bgColor }: SliceComposition) {
  const { media, quarterTurns, flipped } = photo;
  const uncropped = { ...centred(media, 'fit'), quarterTurns, flipped };
  return sceneOf({ layout: 'photo', ratio, photo: uncropped, bgColor });
}

function sliceSheets(slice: SliceComposition): Sheet[] {
  const { ratio, photo, wholePhotoSlide } = slice;
  const slide = slideSize(ratio);
  const original = sliceItem(slice, isCutFromCopy(slice) ? photo.media : slice.original);
  // An original may be transparent, and lands on white as its small copy did.
  const items: Item[] = [{ kind: 'fill', rect: original.clip, color: WHITE }, original];
  const strip = {
    scene: { ...sceneOf(slice), items },
    windows: Array.from({ length: slice.sliceCount }, (_, index) => ({
      ...rectOf(slide),
      x: index * slide.width,
    })),
  };
  if (wholePhotoSlide === 'none') return [strip];

  const whole = wholeSheet(wholePhotoScene(slice));
  return wholePhotoSlide === 'first' ? [whole, strip] : [strip, whole];
}

/** What to paint for a composition's slides, in their order. */
export const sheetsOf = (composition: Composition): Sheet[] =>
  composition.layout === 'slice' ? sliceSheets(composition) : [wholeSheet(sceneOf(composition))];
