// The stage: a draft's parts side by side, in pixels of the export.
import { sumBy } from 'es-toolkit';

import type { Size } from '@/lib/canvas/geometry';
import { sizeOf } from '@/lib/canvas/placement';
import type { Draft, DraftPart } from '@/lib/plan/draft';

/** A part, and where on the stage it lies. */
export type Sheet = DraftPart & Size & { x: number };

export function sheetsOf({ parts }: Draft): Sheet[] {
  const sized = parts.map((part) => ({ ...part, ...sizeOf(part.composition) }));
  return sized.map((sheet, index) => ({
    ...sheet,
    x: sumBy(sized.slice(0, index), ({ width }) => width),
  }));
}

export const stageSizeOf = (sheets: Sheet[]): Size => ({
  width: sumBy(sheets, ({ width }) => width),
  height: Math.max(1, ...sheets.map(({ height }) => height)),
});
