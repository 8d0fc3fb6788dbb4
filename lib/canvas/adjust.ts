// Edits of a photo's colour.
import { pickBy } from 'es-toolkit';

import type { Adjustments, Edit, Photo } from './composition';

export type Preset = NonNullable<Adjustments['preset']>;

function withoutZeros(adjust: Adjustments = {}): Adjustments | undefined {
  const set = pickBy(adjust, (value) => !!value);
  return Object.keys(set).length > 0 ? set : undefined;
}

/** Undefined for adjustments that change nothing, so that the photo keeps its exact pixels. */
export const inEffect = (adjust: Adjustments | undefined) =>
  withoutZeros(adjust?.preset?.strength ? adjust : { ...adjust, preset: undefined });

/** Replaces all of a photo's adjustments. */
export const adjustedAs =
  (adjust: Adjustments | undefined): Edit<Photo> =>
  (photo) => ({ ...photo, adjust: withoutZeros(adjust) });

/** Changes some, and keeps the others. */
export const adjustedBy =
  (some: Adjustments): Edit<Photo> =>
  (photo) =>
    adjustedAs({ ...photo.adjust, ...some })(photo);
