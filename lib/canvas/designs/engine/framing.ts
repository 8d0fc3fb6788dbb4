// Cropping a photo about its focus.
import { clamp } from 'es-toolkit';

import type { Print, Sight, Subject } from './design';
import type { Photo } from '../../composition';
import { placePhoto, turnedSize, withCrop } from '../../crop';
import { centreOf, type Point, type Rect, rectAround, turnedAbout } from '../../geometry';

/** A photo's busiest part reaches this far from its focus, in lengths of its shorter side. */
export const FOCUS_REACH = 0.13;
const SHAPES = { tallest: 0.5, widest: 4 };
/** On a cover the focus is drawn to here, short of the first seam. */
const COVER_AIM = 560;

export function subjectOf(id: string, photo: Photo, sight: Sight): Subject {
  const { width, height } = turnedSize(photo);
  return { ...sight, id, photo, shape: clamp(width / height, SHAPES.tallest, SHAPES.widest) };
}

export function outlineOf({ box, mask }: Print): Rect {
  const side = Math.min(box.width, box.height);
  return mask === 'circle' ? rectAround(centreOf(box), { width: side, height: side }) : box;
}

function openingOf(print: Print): Rect {
  const outer = outlineOf(print);
  const { width: edge = 0, foot = 0 } = print.border ?? {};
  return {
    x: outer.x + edge,
    y: outer.y + edge,
    width: outer.width - 2 * edge,
    height: outer.height - 2 * edge - foot,
  };
}

export interface Framing {
  photo: Photo;
  /** Where the focus lands, and how far the busiest part reaches from there. */
  focus: Point;
  reach: number;
  /** Of the box's opening, width over height. */
  shape: number;
  enlargement: number;
}

/** Fills the print's box, with the focus as near to its middle as the photo allows. */
export function framingOf(print: Print, isCover = false): Framing {
  const { photo, focus } = print.subject;
  const opening = openingOf(print);
  const filled = withCrop(photo, { zoom: 1, fit: undefined });
  const { width, height } = placePhoto(filled, opening);
  const share = (aim: number, play: number) => (play < -1 ? clamp(aim / play, 0, 1) : 0.5);
  const aim = Math.min(opening.width / 2, isCover ? COVER_AIM : Infinity);
  const x = share(aim - focus.x * width, opening.width - width);
  const y = share(opening.height / 2 - focus.y * height, opening.height - height);
  const upright = {
    x: opening.x + (opening.width - width) * x + focus.x * width,
    y: opening.y + (opening.height - height) * y + focus.y * height,
  };
  return {
    photo: withCrop(filled, { x, y }),
    focus: turnedAbout(centreOf(print.box), upright, print.angle),
    reach: FOCUS_REACH * Math.min(width, height),
    shape: opening.width / opening.height,
    enlargement: width / turnedSize(photo).width,
  };
}
