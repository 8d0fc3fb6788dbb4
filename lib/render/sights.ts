// Where each photo's subject is, and its main colour, from a tiny picture of it.
import pLimit from 'p-limit';

import { type Photo, photoOf, WHITE } from '@/lib/canvas/composition';
import { photoMark, turnedSize, withCrop } from '@/lib/canvas/crop';
import type { Sight } from '@/lib/canvas/designs/engine/design';
import { focusOf, SIGHT_EDGE, UNSEEN } from '@/lib/canvas/designs/engine/sight';
import { longEdgeOf, rectOf, shrunkBy } from '@/lib/canvas/geometry';
import { paletteOfSample } from '@/lib/photo/sampleColors';

import { renderScene } from './render';

const inTurn = pLimit(3);
const seen = new Map<string, Sight>();

export const sightKeyOf = ({ media, crop }: Photo) =>
  `${media.sha256} ${crop.quarterTurns} ${crop.flipped}`;

async function look(photo: Photo) {
  if (seen.has(sightKeyOf(photo))) return;
  const { quarterTurns, flipped } = photo.crop;
  const whole = withCrop(photoOf({ media: photo.media }), { quarterTurns, flipped });
  const size = shrunkBy(turnedSize(whole), SIGHT_EDGE / longEdgeOf(whole.media));
  const marks = [photoMark(whole, rectOf(size))];
  const rgba = await renderScene({ ...size, background: WHITE, marks }, 'rgba');
  const [color = UNSEEN.color] = paletteOfSample(rgba);
  seen.set(sightKeyOf(photo), { focus: focusOf(rgba, size), color });
}

/** A photo that can't be read is arranged all the same. Whatever draws it says what is wrong. */
export async function lookAt(photos: Photo[], onProgress?: (fraction: number) => void) {
  let done = 0;
  await Promise.allSettled(
    photos.map((photo) => inTurn(look, photo).finally(() => onProgress?.(++done / photos.length))),
  );
}

/** What `lookAt` found. */
export const sightOf = (photo: Photo) => seen.get(sightKeyOf(photo)) ?? UNSEEN;
