import {
  centred,
  WHITE,
  type Composition,
  type FrameComposition,
  type GridComposition,
  type PlacedPhoto,
  type SliceComposition,
  type TextLayer,
} from './composition';

import {
  overlapOf,
  photoBoxes,
  placePhoto,
  rectOf,
  sizeOf,
  slideSize,
  type Rect,
  type Size,
} from './geometry';
import {
  type Mark,
  type PhotoFile,
  type PhotoMark,
  type Scene,
  type Spread,
  type TextMark,
  wholeSpread,
} from './scene';
import { atOriginalSize, isCutFromCopy } from './slicing';

/** Text wraps at the picture's width less this much on each side. */
export const TEXT_MARGIN = 54;

/** A photo in a box. Whole-pixel edges keep an unscaled photo exact, and can't open a gap. */
export function photoMark(placed: PlacedPhoto, box: Rect): PhotoMark {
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

export function textMark({ id: _, x, y, ...layer }: TextLayer, picture: Size): TextMark {
  return {
    ...layer,
    kind: 'text',
    maxWidth: picture.width - 2 * TEXT_MARGIN,
    at: { x: x * picture.width, y: y * picture.height },
    anchor: { x: 0.5, y: 0.5 },
  };
}

// Rounding a cell last, over everything in it, leaves no fringe of its background along the curve.
const gridMarks = (grid: GridComposition) =>
  photoBoxes(grid).flatMap((rect, index): Mark[] => {
    const cell = grid.cells[index];
    return [
      { kind: 'fill', rect, color: grid.bgColor },
      ...(cell ? [photoMark(cell, rect)] : []),
      { kind: 'corners', rect, radius: grid.radiusPx, color: grid.borderColor },
    ];
  });

function frameMarks(frame: FrameComposition): Mark[] {
  const { media, quarterTurns, flipped } = frame.photo;
  const backdrop = photoMark({ ...centred(media), quarterTurns, flipped }, rectOf(sizeOf(frame)));
  return [
    ...(frame.bgBlur ? [{ ...backdrop, isBlurred: true }] : []),
    { ...photoMark(frame.photo, photoBoxes(frame)[0]), radius: frame.radiusPx },
  ];
}

const sliceMark = (slice: SliceComposition, file: PhotoFile): PhotoMark => ({
  ...photoMark(atOriginalSize(slice), photoBoxes(slice)[0]),
  file,
});

/** A panorama's scene is its whole strip, drawn from the small copy. */
export function sceneOf(composition: Composition): Scene {
  const size = sizeOf(composition);
  const scene = (background: string, marks: Mark[], text: TextLayer[] = []) => ({
    ...size,
    background,
    marks: [...marks, ...text.map((layer) => textMark(layer, size))],
  });
  switch (composition.layout) {
    case 'photo':
      return scene(composition.bgColor, [photoMark(composition.photo, rectOf(size))]);
    case 'slice':
      return scene(composition.bgColor, [sliceMark(composition, composition.photo.media)]);
    case 'frame':
      return scene(composition.bgColor, frameMarks(composition), composition.textLayers);
    default:
      return scene(composition.borderColor, gridMarks(composition), composition.textLayers);
  }
}

export function wholePhotoScene({ ratio, photo, bgColor }: SliceComposition) {
  const { media, quarterTurns, flipped } = photo;
  const uncropped = { ...centred(media, 'fit'), quarterTurns, flipped };
  return sceneOf({ layout: 'photo', ratio, photo: uncropped, bgColor });
}

function sliceSpreads(slice: SliceComposition): Spread[] {
  const { ratio, photo, wholePhotoSlide } = slice;
  const slide = slideSize(ratio);
  const original = sliceMark(slice, isCutFromCopy(slice) ? photo.media : slice.original);
  // An original may be transparent, and lands on white as its small copy did.
  const marks: Mark[] = [{ kind: 'fill', rect: original.clip, color: WHITE }, original];
  const strip = {
    scene: { ...sceneOf(slice), marks },
    windows: Array.from({ length: slice.sliceCount }, (_, index) => ({
      ...rectOf(slide),
      x: index * slide.width,
    })),
  };
  if (wholePhotoSlide === 'none') return [strip];

  const whole = wholeSpread(wholePhotoScene(slice));
  return wholePhotoSlide === 'first' ? [whole, strip] : [strip, whole];
}

/** What to paint for a composition's slides, in their order. */
export const spreadsOf = (composition: Composition): Spread[] =>
  composition.layout === 'slice' ? sliceSpreads(composition) : [wholeSpread(sceneOf(composition))];
