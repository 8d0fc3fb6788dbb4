// Moving a panorama's seams off its subjects.
import { SLIDE_WIDTH } from '@/constants/instagram';
import type { SliceComposition } from './composition';

import { overlapOf, panBy, photoBoxes, placePhoto, rectOf } from './geometry';
import { type Scene } from './scene';
import { photoMark } from './sceneOf';
import { atOriginalSize } from './slicing';

/** Export pixels for each pixel of the sample. */
const STEP = 6;
const SLIDE_COLUMNS = SLIDE_WIDTH / STEP;
/** Seams repeat every slide, so a longer move finds nothing new. */
const REACH = SLIDE_COLUMNS / 2;
/** Columns on each side of a seam that count too, so that it keeps clear of a subject. */
const CLEARANCE = 8;
/** A plain subject has no edges inside it, but it differs from the rest of its row. */
const CONTRAST_WEIGHT = 0.5;
/** The longest move has to gain this share of the cost to be worth making. */
const GAIN_WORTH_A_MOVE = 0.05;

/** The strip and what lies within reach on each side, drawn small. */
export function seamSample(slice: SliceComposition): Scene {
  const [strip] = photoBoxes(slice);
  const box = { x: REACH, y: 0, width: strip.width / STEP, height: strip.height / STEP };
  const size = { width: box.width + 2 * REACH, height: box.height };
  const mark = photoMark(slice.photo, box);
  const clip = overlapOf(mark.rect, rectOf(size));
  return { ...size, background: slice.bgColor, marks: [{ ...mark, clip }] };
}

/** How much is going on in each column of RGBA pixels. Squares let a small subject outweigh grass. */
function detailByColumn(rgba: Uint8Array, width: number) {
  const detail = new Float64Array(width);
  const rowBytes = width * 4;
  for (let row = rowBytes; row < rgba.length; row += rowBytes) {
    for (let channel = row; channel < row + 3; channel++) {
      let mean = 0;
      for (let x = 0; x < width; x++) mean += rgba[channel + x * 4]! / width;
      for (let x = 1; x < width; x++) {
        const at = channel + x * 4;
        const value = rgba[at]!;
        const contrast = (value - mean) * CONTRAST_WEIGHT;
        detail[x]! +=
          (value - rgba[at - 4]!) ** 2 + (value - rgba[at - rowBytes]!) ** 2 + contrast ** 2;
      }
    }
  }
  return detail;
}

/** The shortest and longest moves to the right that the crop's free play allows, in columns. */
export function nudgeRange(slice: SliceComposition) {
  const [strip] = photoBoxes(slice);
  const { x, width } = placePhoto(atOriginalSize(slice), strip);
  const ends = [-x, strip.width - width - x].map((move) => Math.trunc(move / STEP));
  return { min: Math.max(-REACH, Math.min(...ends)), max: Math.min(REACH, Math.max(...ends)) };
}

/** Shifts the crop so that the seams cross the least detail. `sample` is `seamSample`'s pixels. */
export function withQuietSeams(slice: SliceComposition, sample: Uint8Array): SliceComposition {
  const detail = detailByColumn(sample, seamSample(slice).width);
  function costOf(move: number) {
    let cost = 0;
    for (let seam = 1; seam < slice.sliceCount; seam++) {
      const column = REACH + seam * SLIDE_COLUMNS - move;
      for (let side = -CLEARANCE; side <= CLEARANCE; side++) {
        cost += (detail[column + side] ?? 0) * (CLEARANCE + 1 - Math.abs(side));
      }
    }
    return cost * (1 + (GAIN_WORTH_A_MOVE * Math.abs(move)) / REACH);
  }

  const { min, max } = nudgeRange(slice);
  let best = 0;
  for (let move = min; move <= max; move++) if (costOf(move) < costOf(best)) best = move;
  if (best === 0) return slice;
  const { cropX } = panBy(atOriginalSize(slice), photoBoxes(slice)[0], best * STEP, 0);
  return { ...slice, photo: { ...slice.photo, cropX } };
}
