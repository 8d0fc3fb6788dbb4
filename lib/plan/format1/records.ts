// The fields of format 1's records, turned into today's.
import type { Fit, TextStyle } from '@/lib/canvas/composition';
import type { Style } from '@/lib/canvas/look';

import { placeOnTopAt } from '../placeKeys';
import { type OldFrame, type OldGrid, type OldPart, upgradePart } from './compositions';

export const upgradePost = (post: { createdAt: number; parts: OldPart[] }) => ({
  ...post,
  parts: post.parts.flatMap(upgradePart),
  // A post that its profile's order didn't list went on top, newest first.
  place: placeOnTopAt(post.createdAt),
});

interface OldLook {
  frame: OldFrame;
  grid: OldGrid;
  fit?: Fit;
  text?: TextStyle;
}

/** A look held both a frame and a grid, one of them worked out from the other. */
export function upgradeLook({ frame, grid, fit, text, ...look }: OldLook) {
  const { bgColor: color, bgBlur, ...margins } = frame;
  const { bgColor: cellColor, ...gutters } = grid;
  const isFrame = fit || bgBlur || frame.footPx > 0 || frame.paddingPx !== grid.borderPx;
  const edges = isFrame
    ? { background: { color, isBlurred: bgBlur }, frame: { ...margins, fit: fit ?? 'fit' } }
    : { background: { color: cellColor }, gutters };
  return { ...look, style: { ...edges, texts: text ? [text] : [] } satisfies Style };
}
