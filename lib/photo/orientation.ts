import { attempt } from 'es-toolkit';

import type { Size } from '@/lib/canvas/geometry';
import type { Bytes } from '@/lib/device/fileStore';
import { dissect } from '@/protocol/photoFile';
import { orientationIn } from '@/protocol/photoFile/exif';

/** Clockwise, and then mirrored from left to right. */
export interface Turn {
  degrees: number;
  isMirrored: boolean;
}

const TURNS: Record<number, Turn> = {
  2: { degrees: 0, isMirrored: true },
  3: { degrees: 180, isMirrored: false },
  4: { degrees: 180, isMirrored: true },
  5: { degrees: 90, isMirrored: true },
  6: { degrees: 90, isMirrored: false },
  7: { degrees: 270, isMirrored: true },
  8: { degrees: 270, isMirrored: false },
};

export const turnedSize = ({ width, height }: Size, { degrees }: Turn): Size =>
  degrees % 180 ? { width: height, height: width } : { width, height };

/**
 * Only some decoders heed the orientation of a PNG or a WebP. For one that isn't upright, this gives
 * the file without it, which all decode alike, and the turn that is then due.
 */
export function takeOutTurn(file: Bytes) {
  // A stored original that can't be taken apart is left to the decoder.
  const [, anatomy] = attempt(() => dissect(file));
  const turn = anatomy?.unheededExif && TURNS[orientationIn(anatomy.unheededExif)];
  return turn && { turn, bytes: anatomy.bare({ withExif: false }) };
}
