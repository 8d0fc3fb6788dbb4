// A template is a carousel without its photos. It is repeated or cut short to take any number.
import { omit, sortBy } from 'es-toolkit';

import { MAX_SLIDES } from '@/constants/instagram';
import { MAX_LAYERS, TITLE_PT } from '@/constants/limits';

import type { Composition, Layer, TextLayer } from '../composition';
import { rectOf } from '../geometry';
import { photoLayer, textLayersOf } from '../layers';
import { sizeOf, slideCountOf, waitingLayersOf } from '../placement';
import { isOwn, photosToArrange, replacing, subjectsOf, type Take, titleFor } from './arrange';
import { layerOf } from './engine/compose';
import type { Subject } from './engine/design';
import { randomFrom } from './engine/random';
import { fittedTo, isSlot, type Slot } from './engine/slots';
import { TITLE_ID } from './engine/trimmings';

function emptied(layer: Layer): Layer[] {
  if (layer.kind === 'text') {
    // A design's title is the month, which each refill writes anew. The person's words stay.
    const id = isOwn(layer) ? `own-${layer.id}` : layer.id;
    return [{ ...layer, id, suggested: layer.text }];
  }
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

/** The first photo stays the cover. The others go by their shapes, which crops them least. */
function matched([cover, ...slots]: Slot[], [first, ...subjects]: Subject[]) {
  const byShape = sortBy(subjects, ['shape']);
  const places = sortBy(slots, [({ box }) => box.width / box.height]);
  return new Map([[cover, first], ...places.map((slot, index) => [slot, byShape[index]] as const)]);
}

function retitled(layer: TextLayer, text: string): TextLayer {
  const shrink = Math.min(1, layer.text.length / Math.max(1, text.length));
  return { ...layer, text, sizePt: Math.max(TITLE_PT.min, Math.round(layer.sizePt * shrink)) };
}

/** `before`'s photos in the template's places. Throws if they would run past a post's limits. */
export function refilled(before: Composition, template: Composition, take: Take<string>) {
  const { seed, sights } = take;
  const given = subjectsOf(photosToArrange(before), sights);
  const subjects = seed > 0 ? randomFrom(seed).shuffled(given) : given;
  const { columns, layers } = fittedTo(template, subjects.length);
  const used = sortBy(layers.filter(isSlot), [({ box }) => box.x]);
  if (columns > MAX_SLIDES || layers.length > MAX_LAYERS) {
    throw new Error(`This template has no room for ${subjects.length} photos.`);
  }
  const subjectIn = matched(used, subjects);
  const own = textLayersOf(before).filter(isOwn);
  const filled = layers.flatMap((layer, index): Layer[] => {
    const subject = isSlot(layer) && subjectIn.get(layer);
    if (subject) return [layerOf({ ...layer, subject }, layer === used[0])];
    if (layer.kind === 'text' && layer.id === TITLE_ID)
      return [retitled(layer, titleFor(before, take))];
    const isSaid = layer.kind === 'text' && own.some(({ text }) => text === layer.text);
    return isSaid ? [] : [{ ...layer, id: `design-${index}` }];
  });
  return replacing(before, { ...template, columns, layers: filled }, take);
}
