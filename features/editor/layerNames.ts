import { capitalize } from 'es-toolkit';

import type { Composition, Layer } from '@/lib/canvas/composition';
import { photoLayersOf } from '@/lib/canvas/layers';
import { nameOfText } from '@/lib/canvas/text';

export function nameOfLayer(composition: Composition, layer: Layer) {
  if (layer.kind === 'text') return nameOfText(layer);
  if (layer.kind === 'shape') return capitalize(layer.shape);
  return `Photo ${
    photoLayersOf(composition)
      .filter(({ photo }) => photo)
      .indexOf(layer) + 1
  }`;
}
