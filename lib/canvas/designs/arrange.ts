// Giving a composition a design. The photos and whatever the person added to it stay.
import { clamp, omit, pick, sortBy } from 'es-toolkit';

import { DESIGN_PHOTOS } from '@/constants/limits';

import { type DesignName, DESIGNS } from '.';
import type { Composition, Layer, Photo } from '../composition';
import { joinLayers, photoLayer, photoLayersOf, textLayersOf, withLayersAdded } from '../layers';
import { placesFreely, slideCountOf } from '../placement';
import { shifted, slideUnder } from '../regroup';
import { isDesigned } from '../shelf';
import { compose } from './engine/compose';
import type { Sight } from './engine/design';
import { subjectOf } from './engine/framing';
import { TITLE_ID } from './engine/trimmings';

export type Sights = (photo: Photo) => Sight;

/** In the order that they came in, however they are stacked now. The background's is the last. */
export function photosToArrange(composition: Composition): Photo[] {
  // A design numbers its photos. Any that were added since have higher numbers, or none.
  const placeOf = ({ id }: Layer) =>
    composition.design && /^\d+$/.test(id) ? Number(id) : Infinity;
  const layers = sortBy(photoLayersOf(composition), [placeOf]);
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

export const isOwn = (layer: Layer) => layer.kind !== 'photo' && !isDesigned(layer);

export interface Take<Name = DesignName> {
  name: Name;
  seed: number;
  sights: Sights;
  /** For a design that has a title, unless the person has written one. */
  title: string;
}

const titleOf = (composition: Composition) =>
  textLayersOf(composition).find(({ id }) => id === TITLE_ID);

export function titleFor(before: Composition, { title }: Take<string>) {
  const written = titleOf(before);
  return written && isOwn(written) ? written.text : title;
}

/** `fresh` with the person's own layers from `before`, each on a slide that is still there. */
export function replacing(
  before: Composition,
  fresh: Composition,
  { name, seed, title }: Take<string>,
) {
  const [written, newTitle] = [titleOf(before), titleOf(fresh)];
  const look = before.design?.name === name && written && pick(written, ['font', 'bold', 'color']);
  const layers = fresh.layers.map((layer) =>
    layer === newTitle ? { ...newTitle, ...look, suggested: title } : layer,
  );
  const last = slideCountOf(fresh) - 1;
  const own = before.layers
    .filter((layer) => isOwn(layer) && !(newTitle && layer === written))
    .map((layer): Layer => {
      const kept = shifted(layer, clamp(slideUnder(layer), 0, last) - slideUnder(layer));
      // Its colour was the last design's choice, and may not read on this one.
      return kept.kind === 'text' && kept.suggested ? { ...kept, isAutoColor: true } : kept;
    });
  return withLayersAdded({ ...before, ...fresh, layers, design: { name, seed } }, own);
}

/** Photos past the most that a design takes wait off the slides. */
export function arranged(before: Composition, take: Take): Composition {
  const subjects = subjectsOf(photosToArrange(before), take.sights);
  const fresh = compose(DESIGNS[take.name], {
    subjects: subjects.slice(0, DESIGN_PHOTOS.max),
    ratio: before.ratio,
    seed: take.seed,
    title: titleFor(before, take),
  });
  const waiting = subjects
    .slice(DESIGN_PHOTOS.max)
    .map(({ id, photo }) => ({ ...photoLayer(photo), id }));
  return replacing(before, { ...fresh, layers: [...fresh.layers, ...waiting] }, take);
}
