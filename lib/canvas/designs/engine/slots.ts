// Repeating a template, or cutting it short, so that it has a place for each photo and a neat end.
import { clamp, minBy, range, sortBy } from 'es-toolkit';

import { SLIDE_WIDTH } from '@/constants/instagram';

import type { Composition, Layer, PhotoLayer } from '../../composition';
import {
  centreOf,
  contains,
  inWholePixels,
  overlapOf,
  type Rect,
  rectAround,
} from '../../geometry';
import { slideCountOf } from '../../placement';
import { shifted } from '../../regroup';

/** A place for a photo. */
export type Slot = PhotoLayer & { box: Rect };
export const isSlot = (layer: Layer): layer is Slot => layer.kind === 'photo' && !!layer.box;

/** A label lies this near to its photo. */
const LABEL_REACH = 70;
/** The last photos are made wider or narrower by no more than this, to end a slide. */
const MOST_STRETCH = 1.35;
const WIDEST_END_MARGIN = 160;

const rightOf = ({ box }: Slot) => box.x + box.width;

/** A frame, a piece of tape or a label goes where its photo goes. */
function ownerOf(layer: Layer, slots: Slot[]) {
  if (layer.kind === 'photo') return slots.find((slot) => slot === layer);
  const middle = layer.kind === 'text' ? { x: layer.x + 1, y: layer.y } : centreOf(layer.box);
  const isBeside = ({ box }: Slot) => {
    if (layer.kind === 'text') {
      const height = box.height + 2 * LABEL_REACH;
      return contains(rectAround(centreOf(box), { ...box, height }), middle);
    }
    const shared = overlapOf(box, layer.box);
    return shared.width > layer.box.width * 0.8 && shared.height > 0;
  };
  const gapTo = ({ box }: Slot) => Math.abs(centreOf(box).y - middle.y) - box.height / 2;
  return minBy(slots.filter(isBeside), gapTo);
}

/** Words are said once, and so is an ornament that belongs to no photo. */
function repeated(template: Composition, rounds: number) {
  const slots = template.layers.filter(isSlot);
  const again = template.layers.filter((layer) =>
    layer.kind === 'shape'
      ? layer.box.width > SLIDE_WIDTH / 4 || ownerOf(layer, slots)
      : layer.kind === 'photo',
  );
  return range(rounds).flatMap((round) =>
    (round ? again : template.layers).map((layer) =>
      shifted(layer, round * slideCountOf(template)),
    ),
  );
}

/** A bare photo takes in the places that are left empty under it, and beside it short of `reach`. */
function grown({ box }: Slot, used: Slot[], empty: Slot[], reach: number): Rect {
  const isNear = (one: number, other: number) => Math.abs(one - other) < 3;
  const isUnder = (other: Slot) => isNear(other.box.x, box.x) && other.box.y > box.y;
  const isBeside = (other: Slot) =>
    isNear(other.box.y, box.y) && isNear(other.box.height, box.height) && other.box.x > box.x;
  const under = used.some(isUnder) ? [] : empty.filter(isUnder);
  const beside = used.some(isBeside) ? [] : empty.filter(isBeside);
  const bottoms = under.map((other) => other.box.y + other.box.height - box.y);
  const rights = beside.map(rightOf).filter((right) => right < reach + 3);
  return {
    ...box,
    width: Math.max(box.x + box.width, ...rights) - box.x,
    height: Math.max(box.height, ...bottoms),
  };
}

/** The nearest end of a slide, and the fewest photos that can be stretched to it. */
function endingOf(used: Slot[], reach: number, margin: number) {
  const columns = Math.max(1, Math.round((reach + margin) / SLIDE_WIDTH));
  const stretchFrom = (x: number) => (columns * SLIDE_WIDTH - margin - x) / (reach - x);
  const isMild = (stretch: number) => stretch > 1 / MOST_STRETCH && stretch < MOST_STRETCH;
  const from = used.findLast(({ box }) => isMild(stretchFrom(box.x)))?.box.x ?? 0;
  return { columns, moved: (x: number) => x + Math.max(0, x - from) * (stretchFrom(from) - 1) };
}

export function fittedTo(template: Composition, count: number) {
  const own = template.layers.filter(isSlot);
  const rounds = Math.ceil(count / own.length);
  const layers = repeated(template, rounds);
  const slots = sortBy(layers.filter(isSlot), [({ box }) => box.x]);
  const [used, empty] = [slots.slice(0, count), slots.slice(count)];
  if (empty.length === 0) return { columns: rounds * slideCountOf(template), layers };

  const spare = slideCountOf(template) * SLIDE_WIDTH - Math.max(...own.map(rightOf));
  const reach = Math.max(...used.map(rightOf));
  const { columns, moved } = endingOf(used, reach, clamp(spare, 0, WIDEST_END_MARGIN));
  const stretched = (box: Rect) =>
    inWholePixels({ ...box, x: moved(box.x), width: moved(box.x + box.width) - moved(box.x) });
  const owners = layers.map((layer) => ownerOf(layer, slots));
  const isBare = (slot: Slot) => owners.filter((owner) => owner === slot).length === 1;

  const kept = layers.flatMap((layer, index): Layer[] => {
    const owner = owners[index];
    if (owner && !used.includes(owner)) return [];
    if (layer.kind === 'text') {
      const x = owner ? moved(layer.x) : layer.x;
      return x < columns * SLIDE_WIDTH ? [{ ...layer, x }] : [];
    }
    if (!layer.box) return [];
    if (!owner) return layer.box.x < columns * SLIDE_WIDTH ? [layer] : [];
    const box = layer === owner && isBare(owner) ? grown(owner, used, empty, reach) : layer.box;
    return [{ ...layer, box: stretched(box) }];
  });
  return { columns, layers: kept };
}
