// A look is the style of a picture without its contents, to give to other pictures.
import { z } from 'zod';

import { BORDER_PX } from '@/constants/limits';

import {
  adjustmentsSchema,
  backgroundSchema,
  type Composition,
  frameSchema,
  guttersSchema,
  ratioSchema,
  textStyleSchema,
} from './composition';
import { withRatio } from './edits';
import { textLayersOf, withEveryPhoto } from './layers';
import { familyOf } from './layouts';
import { guttersOf } from './layouts/grid';
import { cellsOf } from './placement';
import { textSizesIn } from './pose';

export const styleSchema = z.object({
  ratio: ratioSchema.optional(),
  background: backgroundSchema.omit({ photo: true }),
  frame: frameSchema.optional(),
  /** Only in a look that was kept from a grid post. */
  gutters: guttersSchema.optional(),
  /** For the first text, the second, and so on. */
  texts: z.array(textStyleSchema),
  adjust: adjustmentsSchema.optional(),
});
export type Style = z.infer<typeof styleSchema>;

const hasGutters = (composition: Composition) => familyOf(composition) === 'grid';

export function styleOf(composition: Composition): Style {
  const { ratio, frame } = composition;
  const photo = cellsOf(composition).find((cell) => cell.photo)?.photo;
  return styleSchema.parse({
    ratio: ratio === 'original' || ratio === '9:16' ? undefined : ratio,
    background: composition.background,
    frame: frame && { ...frame, fit: photo?.crop.fit ?? frame.fit },
    gutters: hasGutters(composition) ? guttersOf(composition) : undefined,
    texts: textLayersOf(composition),
    adjust: photo?.adjust,
  });
}

/** A frame's padding stands for a grid's border, so a look from either suits the other. */
function edgesFor(composition: Composition, { background, frame, gutters }: Style) {
  if (gutters && !hasGutters(composition) && !frame) {
    const { borderPx: paddingPx, radiusPx, borderColor: color } = gutters;
    return {
      background: { color },
      frame: { paddingPx, footPx: 0, radiusPx, fit: 'fill' as const },
    };
  }
  if (frame && hasGutters(composition) && !gutters) {
    const borderPx = Math.min(frame.paddingPx, BORDER_PX.max);
    const edges = { borderPx, borderColor: background.color, radiusPx: frame.radiusPx };
    return { background, frame: undefined, gutters: edges };
  }
  return { background, frame, gutters: gutters ?? composition.gutters };
}

/** A banner and a reel cover keep theirs. */
export const withRatioOf = (composition: Composition, { ratio }: Style) =>
  ratio && composition.ratio !== '9:16' && familyOf(composition) !== 'banner'
    ? withRatio(composition, ratio)
    : composition;

/** All but the ratio, which belongs to the whole post. */
export function withStyle(composition: Composition, style: Style): Composition {
  const { background, ...edges } = edgesFor(composition, style);
  const texts = textLayersOf(composition);
  const layers = composition.layers.map((layer) => {
    const text = layer.kind === 'text' && style.texts[texts.indexOf(layer)];
    if (!text) return layer;
    const sizePt = Math.min(text.sizePt, textSizesIn(composition).max);
    return { ...layer, ...text, sizePt, isAutoColor: text.isAutoColor };
  });
  const { photo } = composition.background;
  const styled = { ...composition, ...edges, background: { ...background, photo }, layers };
  const { adjust } = style;
  return adjust ? withEveryPhoto(styled, (each) => ({ ...each, adjust })) : styled;
}
