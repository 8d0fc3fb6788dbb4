import { clamp } from 'es-toolkit';

import { SLICE_COUNT } from '@/constants/limits';

import type { Composition } from '../composition';
import { turnedSize } from '../crop';
import { photosOf } from '../layers';
import { slideSize } from '../slideSize';
import type { Layout } from './layout';

/** The slide count whose strip is nearest in shape to the photo, and so crops least. */
function bestCount(composition: Composition) {
  const [photo] = photosOf(composition);
  const slide = slideSize(composition.ratio);
  const { width, height } = photo ? turnedSize(photo) : slide;
  const exact = width / height / (slide.width / slide.height);
  const fewer = Math.floor(exact);
  const best = fewer / exact >= exact / (fewer + 1) ? fewer : fewer + 1;
  return clamp(best, SLICE_COUNT.min, SLICE_COUNT.max);
}

export const slice: Layout = {
  label: 'Panorama',
  family: 'slice',
  extent: (composition) => ({
    columns: Math.max(SLICE_COUNT.min, composition.columns ?? bestCount(composition)),
    rows: 1,
  }),
  cells: (_, area) => [area],
};
