// A design's frames, tape and titles belong to its arrangement, and would hide another layout's photos.
import type { Composition, Layer } from './composition';
import { freeLayerId } from './layers';

export const isDesigned = (layer: Layer) =>
  layer.kind === 'text'
    ? layer.text === layer.suggested
    : layer.kind === 'shape' && !!layer.isDesigned;

export function withDesignShelved(composition: Composition): Composition {
  const { layers: all, ratio } = composition;
  const layers = all.filter((layer) => layer.kind !== 'photo').filter(isDesigned);
  if (layers.length === 0) return composition;
  const places = layers.map((layer) => all.indexOf(layer));
  return {
    ...composition,
    layers: all.filter((layer) => !isDesigned(layer)),
    shelf: { ratio, places, layers },
  };
}

/** `fitted` carries layers from the ratio that they were shelved in to today's. */
export function withDesignRestored(
  { shelf, ...composition }: Composition,
  fitted: (shelved: Composition) => Composition,
): Composition {
  if (!shelf) return composition;
  const layers = [...composition.layers];
  const { layers: restored } = fitted({ ...composition, ratio: shelf.ratio, layers: shelf.layers });
  restored.forEach((layer, index) => {
    const id = layers.some((other) => other.id === layer.id) ? freeLayerId(layers) : layer.id;
    layers.splice(shelf.places[index] ?? layers.length, 0, { ...layer, id });
  });
  return { ...composition, layers };
}
