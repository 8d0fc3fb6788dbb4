// The stage: a draft's parts side by side, in pixels of the export.
import { sumBy } from 'es-toolkit';

import type { Point, Size } from '@/lib/canvas/geometry';
import { sizeOf } from '@/lib/canvas/placement';
import type { Draft, DraftPart } from '@/lib/plan/draft';

/** A part, and where on the stage it lies. */
export type StagedPart = DraftPart & Size & { x: number };

export function stagedPartsOf({ parts }: Draft): StagedPart[] {
  const sized = parts.map((part) => ({ ...part, ...sizeOf(part.composition) }));
  return sized.map((part, index) => ({
    ...part,
    x: sumBy(sized.slice(0, index), ({ width }) => width),
  }));
}

export const along = <Place extends Point>(place: Place, by: number): Place => ({
  ...place,
  x: place.x + by,
});

export const stageSizeOf = (parts: StagedPart[]): Size => ({
  width: sumBy(parts, ({ width }) => width),
  height: Math.max(1, ...parts.map(({ height }) => height)),
});
