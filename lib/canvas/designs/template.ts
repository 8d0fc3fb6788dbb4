// A template is a carousel without its photos. It is repeated or cut short to take any number.
import { omit, range, sortBy } from 'es-toolkit';

import { MAX_SLIDES, SLIDE_WIDTH } from '@/constants/instagram';
import { MAX_LAYERS } from '@/constants/limits';

import type { Composition, Layer, PhotoLayer } from '../composition';
import { overlapOf, type Rect, rectOf } from '../geometry';
import { photoLayer, textLayersOf } from '../layers';
import { sizeOf, slideCountOf, waitingLayersOf } from '../placement';
import { shifted, slideUnder } from '../regroup';
import { isOwn, photosToArrange, type Sights, subjectsOf, withOwnLayers } from './arrange';
import { layerOf } from './engine/compose';
import { SLIVER } from './engine/costs';
import type { Subject } from './engine/design';
import { randomFrom } from './engine/random';

type Slot = PhotoLayer & { box: Rect };
const isSlot = (layer: Layer): layer is Slot => layer.kind === 'photo' && !!layer.box;

function emptied(layer: Layer): Layer[] {
  if (layer.kind === 'text') return [{ ...layer, suggested: layer.text }];
  if (layer.kind === 'shape') return [{ ...layer, isDesigned: true }];
  return layer.photo ? [omit(layer, ['photo'])] : [];
}

/** A sharp background photo becomes a place for a photo, behind everything. */
export function templateOf(composition: Composition): Composition {
  const { photo, ...background } = composition.background;
  const waiting = waitingLayersOf(composition);
  const backdrop = { ...photoLayer(photo), id: 'backdrop', box: rectOf(sizeOf(composition)) };
  const layers = [...(background.isBlurred ? [] : [backdrop]), ...composition.layers]
    .filter((layer) => !waiting.includes(layer))
    .flatMap(emptied);
  const columns = slideCountOf(composition);
  return { layout: 'free', ratio: composition.ratio, columns, background, layers };
}

export const slotCountOf = ({ layers }: Composition) => layers.filter(isSlot).length;

/** The template again and again, with its words said once, as far as `count` photos reach. */
function fittedTo(template: Composition, count: number) {
  const width = slideCountOf(template);
  const repeated = range(Math.ceil(count / slotCountOf(template))).flatMap((round) =>
    template.layers
      .filter(({ kind }) => round === 0 || kind !== 'text')
      .map((layer) => shifted(layer, round * width)),
  );
  const slots = sortBy(repeated.filter(isSlot), [({ box }) => box.x]);
  const [used, unused] = [slots.slice(0, count), slots.slice(count)];
  const reach = Math.max(
    ...used.map(({ box }) => box.x + Math.max(box.width / 2, box.width - 3 * SLIVER)),
  );
  const columns =
    unused.length > 0
      ? Math.max(1, Math.ceil(reach / SLIDE_WIDTH))
      : (width * count) / slotCountOf(template);
  const canvas = rectOf(sizeOf({ ...template, columns }));
  // A frame or a piece of tape goes with the photo that it was for.
  const isStray = (layer: Layer) =>
    layer.kind === 'shape' && unused.some(({ box }) => isTrimmingOf(box, layer.box));
  const layers = repeated.flatMap((layer): Layer[] => {
    if (isSlot(layer)) return used.includes(layer) ? [layer] : [];
    if (layer.kind === 'shape') return layer.box.x < canvas.width && !isStray(layer) ? [layer] : [];
    return slideUnder(layer) < columns ? [layer] : [];
  });
  return { columns, layers, used };
}

function isTrimmingOf(slot: Rect, shape: Rect) {
  const shared = overlapOf(slot, shape);
  return shared.width > shape.width * 0.8 && shared.height > 0;
}

/** The first photo stays the cover. The others go by their shapes, which crops them least. */
function matched([cover, ...slots]: Slot[], [first, ...subjects]: Subject[]) {
  const byShape = sortBy(subjects, ['shape']);
  const places = sortBy(slots, [({ box }) => box.width / box.height]);
  return new Map([[cover, first], ...places.map((slot, index) => [slot, byShape[index]] as const)]);
}

export interface Refill {
  name: string;
  template: Composition;
  seed: number;
  sights: Sights;
}

/** `before`'s photos in the template's places. Throws if they would run past a post's limits. */
export function refilled(before: Composition, { name, template, seed, sights }: Refill) {
  const given = subjectsOf(photosToArrange(before), sights);
  const subjects = seed > 0 ? randomFrom(seed).shuffled(given) : given;
  const { columns, layers, used } = fittedTo(template, subjects.length);
  if (columns > MAX_SLIDES || layers.length > MAX_LAYERS) {
    throw new Error(`This template has no room for ${subjects.length} photos.`);
  }
  const subjectIn = matched(used, subjects);
  const own = textLayersOf(before).filter(isOwn);
  const filled = layers.flatMap((layer, index): Layer[] => {
    const subject = isSlot(layer) && subjectIn.get(layer);
    if (subject) return [layerOf({ ...layer, subject }, layer === used[0])];
    const isSaid = layer.kind === 'text' && own.some(({ text }) => text === layer.text);
    return isSaid ? [] : [{ ...layer, id: `design-${index}` }];
  });
  return withOwnLayers(before, { ...template, columns, layers: filled, design: { name, seed } });
}
