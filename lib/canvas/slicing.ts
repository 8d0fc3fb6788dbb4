// The rules of slicing a panorama.
import { clamp } from 'es-toolkit';

import { MAX_SLIDES, SLIDE_WIDTH } from '@/constants/instagram';
import { SLICE_COUNT } from '@/constants/limits';
import {
  centred,
  WHITE,
  type Media,
  type Original,
  type PlacedPhoto,
  type Ratio,
  type SliceComposition,
} from './composition';

import {
  overlapOf,
  photoBoxes,
  placePhoto,
  sharpnessOf,
  slideSize,
  turnedSize,
  type Size,
} from './geometry';

/** Under this many of the original's pixels across each slide, the slides look blurry. */
const LEAST_SLIDE_PIXELS = SLIDE_WIDTH / 2;

export interface Panorama {
  media: Media;
  original: Original;
}

/** The slide count whose strip is nearest in shape to the photo, and so crops least. */
export function bestCount({ width, height }: Size, ratio: Ratio) {
  const slide = slideSize(ratio);
  const exact = width / height / (slide.width / slide.height);
  const fewer = Math.floor(exact);
  const best = fewer / exact >= exact / (fewer + 1) ? fewer : fewer + 1;
  return clamp(best, SLICE_COUNT.min, SLICE_COUNT.max);
}

export const newSlice = ({ media, original }: Panorama, ratio: Ratio): SliceComposition => ({
  layout: 'slice',
  ratio,
  photo: centred(media),
  original,
  sliceCount: bestCount(original, ratio),
  wholePhotoSlide: 'none',
  bgColor: WHITE,
});

/** A photo that came from another type of post has no original, and stands in for its own. */
export const ownOriginal = ({ sha256, width, height }: Media): Original => ({
  sha256,
  width,
  height,
});

export const isCutFromCopy = ({ photo, original }: SliceComposition) =>
  original.sha256 === photo.media.sha256;

/** The whole-photo slide takes one of the places that there is `room` for. */
export const mostSlices = ({ wholePhotoSlide }: SliceComposition, room: number) =>
  Math.min(SLICE_COUNT.max, room - (wholePhotoSlide === 'none' ? 0 : 1));

/** Gives up slices to fit, and the whole-photo slide only when too few would be left. */
export function withinRoom(slice: SliceComposition, room = MAX_SLIDES): SliceComposition {
  const most = mostSlices(slice, room);
  if (slice.sliceCount <= most) return slice;
  return most < SLICE_COUNT.min
    ? { ...slice, sliceCount: SLICE_COUNT.min, wholePhotoSlide: 'none' }
    : { ...slice, sliceCount: most };
}

/** A quarter turn gives the photo another shape, so the count that crops least is found again. */
export function withPhoto(slice: SliceComposition, photo: PlacedPhoto): SliceComposition {
  const placed = { ...slice, photo };
  if ((photo.quarterTurns - slice.photo.quarterTurns) % 2 === 0) return placed;
  const sliceCount = bestCount(turnedSize(atOriginalSize(placed)), slice.ratio);
  return withinRoom({ ...placed, sliceCount });
}

/** A photo of the same shape keeps the crop and count: it may be the same one, found again. */
export function withPanorama(slice: SliceComposition, panorama: Panorama): SliceComposition {
  const { media, original } = panorama;
  const shapeOf = ({ width, height }: Size) => width / height;
  if (Math.abs(shapeOf(original) / shapeOf(slice.original) - 1) < 0.01) {
    return { ...slice, original, photo: { ...slice.photo, media } };
  }
  const fresh = { ...newSlice(panorama, slice.ratio), photo: centred(media, slice.photo.fit) };
  return withinRoom({ ...fresh, bgColor: slice.bgColor, wholePhotoSlide: slice.wholePhotoSlide });
}

/** The photo with the original's size, from which its slices are measured. */
export function atOriginalSize({ photo, original }: SliceComposition): PlacedPhoto {
  return { ...photo, media: { ...photo.media, width: original.width, height: original.height } };
}

export function cropFacts(slice: SliceComposition) {
  const photo = atOriginalSize(slice);
  const [strip] = photoBoxes(slice);
  const whole = placePhoto(photo, strip);
  const shown = overlapOf(whole, strip);
  const sharpness = sharpnessOf(photo, strip);
  /** In the original's pixels. */
  const width = Math.round(strip.width * sharpness);
  const widthNeeded = LEAST_SLIDE_PIXELS * slice.sliceCount;
  return {
    croppedShare: 1 - (shown.width * shown.height) / (whole.width * whole.height),
    enlargement: 1 / sharpness,
    width,
    widthNeeded,
    isNarrow: width < widthNeeded,
  };
}
