// What is wrong with a group, by itself and where it lies. A broken rule costs FAULT.
import { clamp, sum } from 'es-toolkit';

import { SLIDE_WIDTH } from '@/constants/instagram';

import type { Group } from './design';
import { type Framing, framingOf, outlineOf } from './framing';
import {
  areaOf,
  boundsWhenTurned,
  centreOf,
  contains,
  overlapOf,
  rectAround,
  tileWindow,
} from '../../geometry';

export const FAULT = 1000;
/** Less of a photo than this on a slide looks like a mistake. */
export const SLIVER = 100;
/** Of a photo that is no panorama. */
export const MOST_CROPPED = 0.5;
/** Wider than this, width over height. */
export const PANORAMA = 2;
export const LEAST_COVER = 0.25;
const GOOD_COVER = 0.56;
const SMALLEST_SIDE = 260;
/** An edge this near to a seam crowds it. */
const CROWDED = 36;
/** A seam is felt this many reaches from a focus. */
const FELT_WITHIN = 3.5;
/** Rounding to whole pixels moves an edge or a focus by less than this. */
const ROUNDING = 3;

export const lostBetween = (shape: number, other: number) =>
  1 - Math.min(shape / other, other / shape);

/** A group with what the search needs of it worked out. */
export interface Measured {
  group: Group;
  width: number;
  cost: number;
  spans: (Framing & { left: number; right: number; sliver: number })[];
}

export const widthOf = ({ prints }: Group) =>
  Math.max(...prints.map(({ box }) => box.x + box.width));

/** A photo is too small if it shows less than a square of `goodSide` would. */
export function measured(group: Group, isCover: boolean, goodSide: number): Measured {
  let cost = group.cost ?? 0;
  const spans = group.prints.map((print, index) => {
    const { box, subject } = print;
    const framing = framingOf(print, isCover && index === 0);
    const lost = lostBetween(framing.shape, subject.shape);
    const isPanorama = subject.shape > PANORAMA && framing.shape < subject.shape;
    cost += 2 * lost + 8 * lost ** 2 + (lost > MOST_CROPPED - 0.01 && !isPanorama ? FAULT : 0);
    cost += clamp(framing.enlargement - 1.1, 0, 1.5);
    cost += Math.max(0, goodSide - Math.sqrt(areaOf(box))) / 70;
    cost += Math.max(0, SMALLEST_SIDE - Math.min(box.width, box.height)) / 15;
    const around = { width: 5 * framing.reach, height: 5 * framing.reach };
    for (const over of group.prints.slice(index + 1)) {
      const hidden = areaOf(overlapOf(over.box, rectAround(framing.focus, around)));
      cost += (9 * hidden) / areaOf(around) + (contains(over.box, framing.focus) ? FAULT : 0);
    }
    const half = boundsWhenTurned(outlineOf(print), print.angle).width / 2;
    const { width: edge = 0, foot = 0 } = print.border ?? {};
    const sliver = SLIVER + ROUNDING + edge + foot / 6;
    return { ...framing, sliver, left: centreOf(box).x - half, right: centreOf(box).x + half };
  });
  return { group, width: widthOf(group), cost, spans };
}

/** For the seams from `after`, where the group before ended, to the end of this one at `x`. */
export function seamCost({ spans, width }: Measured, x: number, after: number, isLast: boolean) {
  let cost = 0;
  const first = Math.max(1, Math.ceil((Math.min(x, after) - SLIVER) / SLIDE_WIDTH));
  const end = x + width + (isLast ? -SLIVER : SLIVER);
  for (let seam = first * SLIDE_WIDTH; seam < end; seam += SLIDE_WIDTH) {
    const at = seam - x;
    let isCrossed = seam < after || at > width;
    for (const { left, right, focus, reach, sliver } of spans) {
      const depth = Math.min(at - left, right - at);
      if (depth < -CROWDED) continue;
      if (depth < -ROUNDING) {
        cost += 1;
        continue;
      }
      const reaches = (Math.abs(at - focus.x) - ROUNDING) / reach;
      isCrossed = true;
      if (depth < sliver || reaches < 1) cost += FAULT;
      else cost += Math.max(0, FELT_WITHIN - reaches) ** 2 / 2 + (depth < 1.5 * sliver ? 0.3 : 0);
    }
    if (!isCrossed) cost += FAULT;
  }
  return cost;
}

/** The first slide is also the post's tile on the profile. */
export function coverCost({ group, spans: [first] }: Measured, x: number, height: number) {
  const window = tileWindow({ width: SLIDE_WIDTH, height });
  const tile = { ...window, x: window.x - x };
  const shares = group.prints.map(({ box }) => areaOf(overlapOf(box, tile)) / areaOf(tile));
  // Any stretch of a panorama makes a cover.
  const isView = !first || (group.prints[0]?.subject.shape ?? 0) > PANORAMA;
  const offCentre = isView ? 0 : Math.abs(first.focus.x - centreOf(tile).x) / (tile.width / 2);
  const isFault = sum(shares) < LEAST_COVER + 0.01 || offCentre > 0.9;
  return (
    12 * Math.max(0, GOOD_COVER - (shares[0] ?? 0)) + 3 * offCentre ** 2 + (isFault ? FAULT : 0)
  );
}
