// A photo in a box, and what a person does to it there.
import { clamp } from 'es-toolkit';

import { inEffect } from './adjust';
import { type Crop, type Edit, type Fit, type Photo, UNCROPPED } from './composition';
import {
  boundsWhenTurned,
  centreOf,
  inWholePixels,
  overlapOf,
  type Point,
  type Rect,
  rectAround,
  type Size,
} from './geometry';
import type { PhotoMark } from './scene';

export const MAX_ZOOM = 8;
/** Free play under half a pixel is a rounding error, and can't be panned. */
const LEAST_PLAY = 0.5;

export const withCrop = (photo: Photo, crop: Partial<Crop>): Photo => ({
  ...photo,
  crop: { ...photo.crop, ...crop },
});

/** In the pixels of its largest file. */
export function turnedSize({ media, original, crop }: Photo): Size {
  const { width, height } = original ?? media;
  return crop.quarterTurns % 2 ? { width: height, height: width } : { width, height };
}

/** Where the whole photo lands, including what its box hides. */
export function placePhoto(photo: Photo, box: Rect): Rect {
  const { crop } = photo;
  const size = turnedSize(photo);
  const choose = crop.fit === 'fit' ? Math.min : Math.max;
  const scale = choose(box.width / size.width, box.height / size.height) * crop.zoom;
  const width = size.width * scale;
  const height = size.height * scale;
  return {
    x: box.x + (box.width - width) * crop.x,
    y: box.y + (box.height - height) * crop.y,
    width,
    height,
  };
}

/** Grows a photo about the middle of what shows, until no corner is bare once it is straightened. */
function grownToCover(rect: Rect, shown: Rect, degrees: number): Rect {
  const { x, y } = centreOf(shown);
  const needed = boundsWhenTurned(shown, degrees);
  const growth = Math.max(
    1,
    (needed.width / 2 + 1) / Math.min(x - rect.x, rect.x + rect.width - x),
    (needed.height / 2 + 1) / Math.min(y - rect.y, rect.y + rect.height - y),
  );
  return inWholePixels({
    x: x + (rect.x - x) * growth,
    y: y + (rect.y - y) * growth,
    width: rect.width * growth,
    height: rect.height * growth,
  });
}

/** The photo as the painter draws it, from its small copy. */
export function photoMark(photo: Photo, box: Rect): PhotoMark {
  const { quarterTurns, flipped, straighten } = photo.crop;
  const upright = inWholePixels(placePhoto(photo, box));
  const clip = overlapOf(upright, box);
  const rect = straighten ? grownToCover(upright, clip, straighten) : upright;
  const [file, adjust] = [photo.media, inEffect(photo.adjust)];
  return { kind: 'photo', file, rect, clip, quarterTurns, flipped, straighten, adjust };
}

/** Puts the photo's top left corner as near to `corner` as its free play allows. */
function moveTo(photo: Photo, box: Rect, corner: Point) {
  const { width, height } = placePhoto(photo, box);
  const share = (offset: number, play: number, current: number) =>
    Math.abs(play) < LEAST_PLAY ? current : clamp(offset / play, 0, 1);
  return withCrop(photo, {
    x: share(corner.x - box.x, box.width - width, photo.crop.x),
    y: share(corner.y - box.y, box.height - height, photo.crop.y),
  });
}

export function panBy(photo: Photo, box: Rect, dx: number, dy: number) {
  const { x, y } = placePhoto(photo, box);
  return moveTo(photo, box, { x: x + dx, y: y + dy });
}

/** Enlarges the photo by `growth`, and puts its middle as near to `centre` as it can go. */
export function zoomedAbout(photo: Photo, box: Rect, growth: number, centre: Point) {
  const zoomed = withCrop(photo, { zoom: clamp(photo.crop.zoom * growth, 1, MAX_ZOOM) });
  return moveTo(zoomed, box, rectAround(centre, placePhoto(zoomed, box)));
}

export const recentred: Edit<Photo> = (photo) => {
  const { x, y, zoom } = UNCROPPED;
  return withCrop(photo, { x, y, zoom });
};

export const refitted = (photo: Photo, fit: Fit | undefined) => withCrop(recentred(photo), { fit });

/** Clockwise as it is seen, which for a mirrored photo is the other way. The crop turns with it. */
export const turned: Edit<Photo> = (photo) => {
  const { x, y, quarterTurns, flipped } = photo.crop;
  return withCrop(photo, { quarterTurns: (quarterTurns + (flipped ? 3 : 1)) % 4, x: 1 - y, y: x });
};

export const mirrored: Edit<Photo> = (photo) => {
  const { x, flipped, straighten } = photo.crop;
  return withCrop(photo, { flipped: !flipped, x: 1 - x, straighten: straighten && -straighten });
};
