// The rules of slicing a panorama.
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
} from '@/lib/plan/composition';

import {
  clamp,
  overlapOf,
  photoBoxes,
  placePhoto,
  sharpnessOf,
  slideSize,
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

/** The whole-photo slide takes one of a carousel's places. */
export const mostSlices = ({ wholePhotoSlide }: Pick<SliceComposition, 'wholePhotoSlide'>) =>
  Math.min(SLICE_COUNT.max, MAX_SLIDES - (wholePhotoSlide === 'none' ? 0 : 1));

export const withWholePhoto = (
  slice: SliceComposition,
  wholePhotoSlide: SliceComposition['wholePhotoSlide'],
): SliceComposition => ({
  ...slice,
  wholePhotoSlide,
  sliceCount: Math.min(slice.sliceCount, mostSlices({ wholePhotoSlide })),
});

/** A photo of the same shape keeps the crop and count: it may be the same one, found again. */
export function withPanorama(slice: SliceComposition, panorama: Panorama): SliceComposition {
  const { media, original } = panorama;
  const shapeOf = ({ width, height }: Size) => width / height;
  if (Math.abs(shapeOf(original) / shapeOf(slice.original) - 1) < 0.01) {
    return { ...slice, original, photo: { ...slice.photo, media } };
  }
  const fresh = { ...newSlice(panorama, slice.ratio), photo: centred(media, slice.photo.fit) };
  return withWholePhoto({ ...fresh, bgColor: slice.bgColor }, slice.wholePhotoSlide);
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
