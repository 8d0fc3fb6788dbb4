// How much of a photo shows in its cell, and whether it has the pixels for that.
import { SLIDE_WIDTH } from '@/constants/instagram';
import { IMPORT_LONG_EDGE } from '@/constants/limits';

import type { Composition, Photo } from './composition';
import { photoMark, turnedSize } from './crop';
import { areaOf, contains, longEdgeOf, overlapOf, type Rect } from './geometry';
import { textLayersOf } from './layers';
import { cellsOf, extentOf, placesFreely, windowsOf } from './placement';

/** Under this many of the photo's pixels across each slide, the slides look blurry. */
const LEAST_SLIDE_PIXELS = SLIDE_WIDTH / 2;
/** An enlargement of a few per cent can't be seen. */
const MOST_UNSEEN_ENLARGEMENT = 1.05;

export function cropFacts(photo: Photo, box: Rect) {
  const { rect, clip } = photoMark(photo, box);
  const enlargement = rect.width / turnedSize(photo).width;
  return {
    croppedPercent: Math.round(100 - (100 * areaOf(clip)) / areaOf(rect)),
    enlargement,
    isSoft: enlargement > MOST_UNSEEN_ENLARGEMENT,
    /** Of what shows, in the photo's own pixels. */
    width: Math.round(clip.width / enlargement),
  };
}

/** The picked file was larger, but only its small copy was kept. */
export const isShrunkCopy = ({ media, original }: Photo) =>
  !original && longEdgeOf(media) === IMPORT_LONG_EDGE;

/** The one photo that a layout spreads over several slides. */
export function slicedPhotoOf(composition: Composition) {
  const { columns } = extentOf(composition);
  const [cell] = columns > 1 && !placesFreely(composition) ? cellsOf(composition) : [];
  if (!cell?.photo) return undefined;
  const facts = cropFacts(cell.photo, cell.box);
  const widthNeeded = LEAST_SLIDE_PIXELS * columns;
  return {
    ...facts,
    cell,
    photo: cell.photo,
    columns,
    widthNeeded,
    isNarrow: facts.width < widthNeeded,
  };
}

/** How many slides of a sliced photo have neither some of it nor a text. */
export function blankSlideCount(composition: Composition) {
  const sliced = slicedPhotoOf(composition);
  if (!sliced) return 0;
  const { clip } = photoMark(sliced.photo, sliced.cell.box);
  const hasText = (window: Rect) =>
    textLayersOf(composition).some((text) => contains(window, text));
  return windowsOf(composition).filter(
    (window) => areaOf(overlapOf(clip, window)) === 0 && !hasText(window),
  ).length;
}
