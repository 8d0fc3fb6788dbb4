// Moving a panorama's seams off its subjects.
import { SLIDE_WIDTH } from '@/constants/instagram';

import type { Composition } from './composition';
import { panBy, photoMark, placePhoto } from './crop';
import { inCell } from './edits';
import { overlapOf, rectOf } from './geometry';
import type { Scene } from './scene';
import { blankSlideCount, type slicedPhotoOf } from './sharpness';

type Sliced = NonNullable<ReturnType<typeof slicedPhotoOf>>;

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

/** The stretch of the photo that a seam can reach, in columns of the sample from the strip's left. */
function stretchOf({ photo, cell, columns }: Sliced) {
  const { x, width } = placePhoto(photo, cell.box);
  const from = Math.max(0, Math.ceil(x / STEP));
  const to = Math.min(columns * SLIDE_COLUMNS, Math.floor((x + width) / STEP));
  return { from, width: Math.max(1, to - from) };
}

/** That stretch, drawn small. It has none of the background, which would pass for detail. */
export function seamSample(sliced: Sliced): Scene {
  const { box } = sliced.cell;
  const { clip } = photoMark(sliced.photo, box);
  const { from, width } = stretchOf(sliced);
  const size = { width, height: Math.max(1, Math.floor(clip.height / STEP)) };
  const mark = photoMark(sliced.photo, {
    x: box.x / STEP - from,
    y: (box.y - clip.y) / STEP,
    width: box.width / STEP,
    height: box.height / STEP,
  });
  return {
    ...size,
    background: '#808080',
    marks: [{ ...mark, clip: overlapOf(mark.rect, rectOf(size)) }],
  };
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
export function nudgeRange({ photo, cell: { box } }: Sliced) {
  const { x, width } = placePhoto(photo, box);
  const ends = [box.x - x, box.x + box.width - width - x].map((move) => Math.trunc(move / STEP));
  return { min: Math.max(-REACH, Math.min(...ends)), max: Math.min(REACH, Math.max(...ends)) };
}

/** Shifts the crop so that the seams cross the least detail. `sample` is `seamSample`'s pixels. */
export function withQuietSeams(composition: Composition, sliced: Sliced, sample: Uint8Array) {
  const { from, width } = stretchOf(sliced);
  const detail = detailByColumn(sample, width);
  const moved = (move: number) =>
    inCell(sliced.cell, (photo) => panBy(photo, sliced.cell.box, move * STEP, 0))(composition);
  function costOf(move: number) {
    let cost = 0;
    for (let seam = 1; seam < sliced.columns; seam++) {
      const column = seam * SLIDE_COLUMNS - move - from;
      for (let side = -CLEARANCE; side <= CLEARANCE; side++) {
        cost += (detail[column + side] ?? 0) * (CLEARANCE + 1 - Math.abs(side));
      }
    }
    return cost * (1 + (GAIN_WORTH_A_MOVE * Math.abs(move)) / REACH);
  }

  const { min, max } = nudgeRange(sliced);
  const blanks = blankSlideCount(composition);
  let best = 0;
  for (let move = min; move <= max; move++) {
    // A seam beside a fitted photo crosses nothing, but leaves a slide with nothing on it.
    if (costOf(move) < costOf(best) && blankSlideCount(moved(move)) <= blanks) best = move;
  }
  return best === 0 ? composition : moved(best);
}
