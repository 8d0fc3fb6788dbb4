import { type Composition, type Part, photoPart } from '@/lib/canvas/composition';
import { photosOf } from '@/lib/canvas/layers';
import { spreadOf } from '@/lib/canvas/sceneOf';

import { isSame } from './isSame';

export type Drawn = Part & { composition: Composition };

export const looksTheSame = (one: Composition, other: Composition) =>
  isSame(spreadOf(one), spreadOf(other));

/** A composition with the slides of a part that looks the same. An untouched photo is its own slide. */
export function alreadyDrawn(composition: Composition, drawn: Drawn[] = []): Part | undefined {
  const plain = photosOf(composition).map(({ media }) => photoPart(media));
  const twin = [...drawn, ...plain.slice(0, 1)].find((part) =>
    looksTheSame(part.composition, composition),
  );
  return twin && { ...twin, composition };
}
