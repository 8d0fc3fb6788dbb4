import { z } from 'zod';

import { BORDER_PX } from '@/constants/limits';

import {
  type FrameComposition,
  frameSchema,
  frameStyleSchema,
  type GridComposition,
  gridStyleSchema,
  textStyleSchema,
} from '@/lib/canvas/composition';

/** A style saved for one profile, to apply to later frames and grid posts. */
export const lookSchema = z.object({
  id: z.string(),
  profileId: z.string(),
  name: z.string().min(1),
  frame: frameStyleSchema,
  grid: gridStyleSchema,
  /** How a frame holds its photo. Absent in a look kept from a grid post. */
  fit: frameSchema.shape.photo.shape.fit.optional(),
  /** Absent if the picture had no text. */
  text: textStyleSchema.optional(),
  createdAt: z.int(),
  updatedAt: z.int(),
});
export type Look = z.infer<typeof lookSchema>;
type LookStyle = Pick<Look, 'frame' | 'grid' | 'fit' | 'text'>;

/** A picture that has a style of its own, and text. */
export type Styled = GridComposition | FrameComposition;

/** A frame's padding stands for a grid's border, so a look from either editor suits the other. */
export function styleOf(picture: Styled): LookStyle {
  const { radiusPx, bgColor } = picture;
  const topLayer = picture.textLayers.at(-1);
  const text = topLayer && textStyleSchema.parse(topLayer);
  if (picture.layout === 'frame') {
    const borderPx = Math.min(picture.paddingPx, BORDER_PX.max);
    const grid = { borderPx, borderColor: bgColor, radiusPx, bgColor };
    return { frame: frameStyleSchema.parse(picture), grid, fit: picture.photo.fit, text };
  }
  const { borderPx, borderColor } = picture;
  const frame = { paddingPx: borderPx, footPx: 0, radiusPx, bgColor: borderColor, bgBlur: false };
  return { frame, grid: gridStyleSchema.parse(picture), text };
}

export const withLook = <Picture extends Styled>(picture: Picture, look: LookStyle): Picture => ({
  ...picture,
  ...(picture.layout === 'frame' ? look.frame : look.grid),
  ...(picture.layout === 'frame' && {
    photo: { ...picture.photo, fit: look.fit ?? picture.photo.fit },
  }),
  textLayers: picture.textLayers.map((layer) => ({ ...layer, ...look.text })),
});
