// Giving a composition a design. The photos and whatever the person added to it stay.
import { clamp, omit, pick, sortBy } from 'es-toolkit';

import { DESIGN_PHOTOS } from '@/constants/limits';

import type { Composition, Layer, Photo, TextLayer } from '../composition';
import { joinLayers, photoLayer, photoLayersOf, textLayersOf, withLayersAdded } from '../layers';
import { placesFreely, slideCountOf } from '../placement';
import { shifted, slideUnder } from '../regroup';
import { type DesignName, DESIGNS } from '.';
import { compose } from './engine/compose';
import type { Sight } from './engine/design';
import { subjectOf } from './engine/framing';
import { TITLE_ID } from './engine/trimmings';

export type Sights = (photo: Photo) => Sight;

/** In the order that they came in, however they are stacked now. The background's is the last. */
export function photosToArrange(composition: Composition): Photo[] {
  const layers = sortBy(photoLayersOf(composition), [({ id }) => Number(id) || 0]);
  const photos = layers.flatMap(({ photo }) => photo ?? []);
  const { photo: behind } = composition.background;
  const isNew = behind && !photos.some(({ media }) => media.sha256 === behind.media.sha256);
  return isNew ? [...photos, behind] : photos;
}

/** These photos, with no places yet, instead of all that it had. */
export const withOnlyPhotos = (composition: Composition, photos: Photo[]): Composition => ({
  ...composition,
  background: omit(composition.background, ['photo']),
  layers: joinLayers(
    photos.map((photo, index) => ({ ...photoLayer(photo), id: `${index}` })),
    composition.layers.filter(({ kind }) => kind !== 'photo'),
  ),
});

export const subjectsOf = (photos: Photo[], sights: Sights) =>
  photos.map((photo, index) => subjectOf(`${index}`, photo, sights(photo)));

/** Whether photos have come from another layout, and have no place yet. */
export function needsArranging(composition: Composition) {
  const layers = photoLayersOf(composition).filter(({ photo }) => photo);
  const { length: placed } = layers.filter(({ box }) => box);
  const wanted = Math.min(layers.length, DESIGN_PHOTOS.max);
  return placesFreely(composition) && wanted >= DESIGN_PHOTOS.min && placed < wanted;
}

export const isOwn = (layer: Layer) =>
  layer.kind === 'text'
    ? layer.text !== layer.suggested
    : layer.kind === 'shape' && !layer.isDesigned;

/** `fresh` with the person's own layers from `before`, each on a slide that is still there. */
export function withOwnLayers(before: Composition, fresh: Composition): Composition {
  const last = slideCountOf(fresh) - 1;
  const own = before.layers.filter(isOwn).map((layer): Layer => {
    const kept = shifted(layer, clamp(slideUnder(layer), 0, last) - slideUnder(layer));
    // Its colour was the last design's choice, and may not read on this one.
    return kept.kind === 'text' && kept.suggested ? { ...kept, isAutoColor: true } : kept;
  });
  return withLayersAdded({ ...before, ...fresh }, own);
}

export interface Take {
  name: DesignName;
  seed: number;
  sights: Sights;
  /** For a design that has a title, unless the person has written one. */
  title: string;
}

const titleOf = (composition: Composition) =>
  textLayersOf(composition).find(({ id }) => id === TITLE_ID);

/** Photos past the most that a design takes wait off the slides. */
export function arranged(before: Composition, { name, seed, sights, title }: Take): Composition {
  const subjects = subjectsOf(photosToArrange(before), sights);
  const written = titleOf(before);
  const fresh = compose(DESIGNS[name], {
    subjects: subjects.slice(0, DESIGN_PHOTOS.max),
    ratio: before.ratio,
    seed,
    title: written && isOwn(written) ? written.text : title,
  });
  const look = before.design?.name === name && written && pick(written, ['font', 'bold', 'color']);
  const newTitle = titleOf(fresh);
  const retitled = (text: TextLayer) => ({ ...text, ...look, suggested: title });
  const layers = [
    ...fresh.layers.map((layer) => (layer === newTitle ? retitled(newTitle) : layer)),
    ...subjects.slice(DESIGN_PHOTOS.max).map(({ id, photo }) => ({ ...photoLayer(photo), id })),
  ];
  const others = before.layers.filter((layer) => !newTitle || layer !== written);
  return withOwnLayers({ ...before, layers: others }, { ...fresh, layers, design: { name, seed } });
}
