// Finding, adding and rearranging the layers of a composition.
import { MAX_LAYERS } from '@/constants/limits';

import type { Composition, Edit, Layer, Photo, PhotoLayer } from './composition';

export const photoLayersOf = ({ layers }: Composition) =>
  layers.filter((layer) => layer.kind === 'photo');

export const textLayersOf = ({ layers }: Composition) =>
  layers.filter((layer) => layer.kind === 'text');

/** Shown or waiting. */
export const photosOf = (composition: Composition): Photo[] =>
  photoLayersOf(composition).flatMap(({ photo }) => photo ?? []);

export function freeLayerId(layers: readonly Layer[]) {
  let number = layers.length;
  while (layers.some(({ id }) => id === `${number}`)) number++;
  return `${number}`;
}

/** Puts layers in front. One whose id is taken gets another. */
export const joinLayers = (layers: Layer[], added: Layer[]) =>
  added.reduce<Layer[]>((all, layer) => {
    const isTaken = all.some(({ id }) => id === layer.id);
    return [...all, isTaken ? { ...layer, id: freeLayerId(all) } : layer];
  }, layers);

export function requireLayerRoom({ layers }: Composition, count: number) {
  if (layers.length + count > MAX_LAYERS) {
    throw new Error(`A picture holds up to ${MAX_LAYERS} photos, texts and shapes.`);
  }
}

export function withLayersAdded(composition: Composition, added: Layer[]): Composition {
  requireLayerRoom(composition, added.length);
  return { ...composition, layers: joinLayers(composition.layers, added) };
}

/** Its id is settled when it is added. */
export const photoLayer = (photo?: Photo): PhotoLayer => ({ id: 'photo', kind: 'photo', photo });

/** Edits a layer as it is by then, which may be newer than the one given. */
export const inLayer =
  <Kind extends Layer>({ id }: Kind, edit: Edit<Kind>): Edit<Composition> =>
  (composition) => ({
    ...composition,
    layers: composition.layers.map((layer) => (layer.id === id ? edit(layer as Kind) : layer)),
  });

export const withoutLayer = (composition: Composition, id: string): Composition => ({
  ...composition,
  layers: composition.layers.filter((layer) => layer.id !== id),
});

/** Later layers are drawn over earlier ones. */
export function withLayerAt(composition: Composition, id: string, index: number): Composition {
  const { layers } = withoutLayer(composition, id);
  layers.splice(index, 0, ...composition.layers.filter((layer) => layer.id === id));
  return { ...composition, layers };
}

/** Each photo keeps its crop, and each layer its place and its look. */
export function withPhotosSwapped(composition: Composition, oneId: string, otherId: string) {
  const [one, other] = photoLayersOf(composition).filter(
    ({ id }) => id === oneId || id === otherId,
  );
  if (!one || !other) return composition;
  const given = inLayer(one, (layer) => ({ ...layer, photo: other.photo }))(composition);
  return inLayer(other, (layer) => ({ ...layer, photo: one.photo }))(given);
}

/** Edits every photo, the background's too. */
export const withEveryPhoto = (composition: Composition, edit: Edit<Photo>): Composition => {
  const { background, layers } = composition;
  return {
    ...composition,
    background: background.photo ? { ...background, photo: edit(background.photo) } : background,
    layers: layers.map((layer) =>
      layer.kind === 'photo' && layer.photo ? { ...layer, photo: edit(layer.photo) } : layer,
    ),
  };
};
