// What an editor hands over to be saved, and how many slides that makes.
import { countOf } from '@/components/wording';
import { MAX_SLIDES } from '@/constants/instagram';
import { spreadsOf } from '@/lib/canvas/sceneOf';
import type { Composition, Part } from '@/lib/canvas/composition';

/** A composition still has to be drawn; a part already was. */
export type Piece = Composition | Part;

/** The same for two parts that look the same. */
export const pictureKeyOf = ({ slides }: Part) => slides.map(({ sha256 }) => sha256).join();

export const slidesIn = (pieces: readonly Piece[]) =>
  pieces.flatMap<unknown>((piece) =>
    'slides' in piece ? piece.slides : spreadsOf(piece).flatMap(({ windows }) => windows),
  ).length;

export const SLIDE_LIMIT = `A carousel holds up to ${MAX_SLIDES} slides.`;

export const roomLeft = (room: number) =>
  `${SLIDE_LIMIT} This one has room for ${countOf(room, 'slide')} here.`;

export function requireSlideRoom(pieces: readonly Piece[], room: number) {
  const excess = slidesIn(pieces) - room;
  if (excess > 0) throw new Error(`${roomLeft(room)} Make ${excess} fewer.`);
}
