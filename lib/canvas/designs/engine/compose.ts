// From a design and some photos to a finished strip.
import { minBy, omit } from 'es-toolkit';

import { SLIDE_WIDTH } from '@/constants/instagram';

import { FAULT } from './costs';
import type { Design, Print, Subject } from './design';
import { flow } from './flow';
import { framingOf } from './framing';
import { randomFrom } from './random';
import type { Composition, PhotoLayer, Ratio } from '../../composition';
import { inWholePixels } from '../../geometry';
import { slideSize } from '../../slideSize';

/** When no way keeps every rule, the search runs again, and then with the photos in other orders. */
const ATTEMPTS = 14;
const ATTEMPTS_IN_ORDER = 3;
/** So few photos may not add up to whole slides, unless they are cropped or given more room. */
const FEW = 4;

export interface Order {
  subjects: Subject[];
  ratio: Ratio;
  /** 0 keeps the photos in their order, as far as the design does. */
  seed: number;
  title: string;
}

export const layerOf = (print: Print, isCover = false): PhotoLayer => ({
  ...omit(print, ['subject']),
  id: print.subject.id,
  kind: 'photo',
  photo: framingOf(print, isCover).photo,
  box: inWholePixels(print.box),
});

function attempt(design: Design, { subjects: given, ratio, seed, title }: Order, number: number) {
  const random = randomFrom(seed * ATTEMPTS + number);
  const isMixed = !design.keepsOrder && (seed > 0 || number >= ATTEMPTS_IN_ORDER);
  const mixed = isMixed ? random.shuffled(given) : given;
  const { height } = slideSize(ratio);
  const subjects = (number < ATTEMPTS / 2 && design.order?.(mixed, height)) || mixed;
  const brief = { subjects, random, title, height };
  const isFew = subjects.length <= FEW;
  return { brief, ...flow(design, brief, number > 0 || isFew, number > 0 && isFew) };
}

export function compose(design: Design, order: Order): Composition {
  let best = attempt(design, order, 0);
  for (let number = 1; number < ATTEMPTS && best.cost >= FAULT; number++) {
    best = minBy([best, attempt(design, order, number)], ({ cost }) => cost);
  }
  const { brief, groups, columns } = best;
  const prints = groups.flatMap((group) => group.prints);
  const strip = { groups, prints, width: columns * SLIDE_WIDTH, height: brief.height };
  return {
    layout: 'free',
    ratio: order.ratio,
    columns,
    background: design.background(brief),
    layers: [
      ...(design.behind?.(strip, brief) ?? []),
      ...prints.map((print, index) => layerOf(print, index === 0)),
      ...(design.inFront?.(strip, brief) ?? []),
    ].map((layer, index) => (layer.id ? layer : { ...layer, id: `design-${index}` })),
  };
}
